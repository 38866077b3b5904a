import { CENTS, CROWNS, DOLLARS, FRANCS, PESOS, POUNDS, RUPEES } from './common';
import { enumerateTerms, type Vocabulary } from './vocabulary';

export function buildSpanishVocabulary(): Vocabulary {
  const hundreds = `cien, ciento; doscientos, doscientas; trescientos, trescientas; cuatrocientos, cuatrocientas;
    quinientos, quinientas; seiscientos, seiscientas; setecientos, setecientas; ochocientos, ochocientas;
    novecientos, novecientas`;
  return {
    terms: {
      cardinal: {
        0: 'cero',
        ...enumerateTerms(`un, uno, una; dos; tres; cuatro; cinco; seis; siete; ocho; nueve; diez; once; doce; trece;
          catorce; quince; dieciséis; diecisiete; dieciocho; diecinueve; veinte; veintiuno, veintiún, veintiuna;
          veintidós; veintitrés; veinticuatro; veinticinco; veintiséis; veintisiete; veintiocho; veintinueve`),
        ...enumerateTerms('treinta; cuarenta; cincuenta; sesenta; setenta; ochenta; noventa', 30, 10),
        ...enumerateTerms(hundreds, 100, 100),
      },
      ordinal: { 1: 'primero' },
      ordinalSuffix: 'º, ro',
      scale: { 1e3: 'mil', 1e6: 'millón, millones' },
      indefiniteArticle: 'un, una',
      numberConnector: 'y',
      minorConnector: 'con, y',
      decimalPoint: 'coma, punto',
      fraction: { 0.5: 'medio' },
      plusHalf: 'y medio',

      currencyName: {
        [DOLLARS]: 'dólar, dólares',
        [POUNDS]: 'libra, libras',
        [CROWNS]: 'coronas',
        [FRANCS]: 'francos',
        [RUPEES]: 'rupias',
        ARS: 'pesos argentinos',
        BRL: 'reales',
        CHF: 'francos suizos',
        CLP: 'pesos chilenos',
        COP: 'pesos colombianos',
        EUR: 'pavos',
        GBP: 'libras esterlinas',
        MXN: 'pesos mexicanos',
        USD: 'dólares americanos, dólares estadounidenses',
      },
      minorUnit: { 'EUR PEN CRC': 'céntimo, céntimos', [`${CENTS} ${PESOS}`]: 'centavo, centavos' },
      measure: 'x, veces, kg, kilos, g, l, litros, km, personas, noches, días, meses',
      totalMarker: 'total, en total',
      unitPriceMarker: 'cada uno, cada una',

      relativeDay: enumerateTerms(
        `anteayer, antier, antes de ayer, anteanoche; ayer, anoche; hoy, esta mañana, esta tarde, esta noche;
        mañana; pasado mañana`,
        -2,
      ),
      weekday: enumerateTerms('lunes; martes; miércoles; jueves; viernes; sábado; domingo'),
      month: enumerateTerms(`enero, ene; febrero, feb; marzo, mar; abril, abr; mayo, may; junio, jun; julio, jul;
        agosto, ago; septiembre, setiembre, sep, sept; octubre, oct; noviembre, nov; diciembre, dic`),
      dayUnit: { 0: 'minutos, hora, horas', 1: 'día, días', 7: 'semana, semanas' },
      monthUnit: { 1: 'mes, meses', 12: 'año, años' },
      dateModifier: enumerateTerms('pasado, pasada; este, esta; próximo, próxima, que viene', -1),
      ago: 'hace',
      datePreposition: 'el, la, del, el día, día',
      dayMarker: 'el, el día',
      dateConnector: 'de, del, de la',
      dayPeriod: 'por la mañana, por la tarde, por la noche, de la mañana, de la tarde, de la noche, mediodía',
      timePreposition: 'a, al',
      hourMarker: 'a las, a la, sobre las',
      timeSuffix: 'h, am, pm',

      venuePreposition: 'en, @',
      recipientPreposition: 'a, al',
      genitivePreposition: 'de, del, de parte de',
      itemPreposition: 'por, para',
      detailPreposition: 'con',

      expenseCue: 'gasté, gastado, gastamos, gasto, pagué, pagado, compré, comprado, costó, envié, di, me cobraron',
      incomeCue: 'recibí, recibido, cobré, cobrado, gané, vendí, me pagó, me pagaron, me dio, me envió, me ingresaron',
      incomeNoun: 'ingreso, sueldo, salario, nómina, intereses, dividendos, pensión, aguinaldo',
      refundCue: 'reembolso, reembolsado, devolución, devolví, devuelto, me devolvió, me devolvieron, me reembolsaron',
      paymentMethod: 'efectivo, tarjeta, tarjeta de crédito, tarjeta de débito',
      article: 'el, la, los, las, un, una, unos, unas, mi',
      stopWord: 'yo, he, hemos, me, y, fue, fueron, son',
      purpose: 'desayuno, almuerzo, comida, cena, compra, gasolina, alquiler, renta, factura, suscripción, entradas',
      product: 'café, cafés, cerveza, cervezas, pan, pizza, taxi, ropa, luz, regalo',
      properName: 'santo domingo',
    },
  };
}
