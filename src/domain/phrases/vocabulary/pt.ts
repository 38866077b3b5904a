import { CENTS, CROWNS, DOLLARS, FRANCS, POUNDS, RUPEES } from './common';
import { enumerateTerms, type Vocabulary } from './vocabulary';

export function buildPortugueseVocabulary(): Vocabulary {
  const hundreds = `cem, cento; duzentos, duzentas; trezentos, trezentas; quatrocentos, quatrocentas;
    quinhentos, quinhentas; seiscentos, seiscentas; setecentos, setecentas; oitocentos, oitocentas;
    novecentos, novecentas`;
  return {
    terms: {
      cardinal: {
        0: 'zero',
        ...enumerateTerms(`um, uma; dois, duas; três; quatro; cinco; seis; sete; oito; nove; dez; onze; doze; treze;
          catorze, quatorze; quinze; dezesseis, dezasseis; dezessete, dezassete; dezoito; dezenove, dezanove`),
        ...enumerateTerms('vinte; trinta; quarenta; cinquenta; sessenta; setenta; oitenta; noventa', 20, 10),
        ...enumerateTerms(hundreds, 100, 100),
      },
      ordinal: { 1: 'primeiro' },
      ordinalSuffix: 'º',
      scale: { 1e3: 'mil', 1e6: 'milhão, milhões' },
      indefiniteArticle: 'um, uma',
      numberConnector: 'e',
      minorConnector: 'e, com',
      decimalPoint: 'vírgula',
      fraction: { 0.5: 'meio' },
      plusHalf: 'e meio',

      currencyName: {
        [DOLLARS]: 'dólar, dólares',
        [POUNDS]: 'libra, libras',
        [CROWNS]: 'coroas',
        [FRANCS]: 'francos',
        [RUPEES]: 'rupias',
        'BRL EUR': 'conto, contos, pila, paus',
        AOA: 'kwanzas',
        BRL: 'real',
        CHF: 'francos suíços',
        JPY: 'ienes',
        MZN: 'meticais',
        USD: 'dólares americanos',
      },
      minorUnit: { [`BRL ${CENTS}`]: 'centavo, centavos', EUR: 'cêntimo, cêntimos' },
      measure: 'x, vezes, kg, quilos, g, l, litros, km, pessoas, noites, dias, meses',
      totalMarker: 'total, no total, ao todo',
      unitPriceMarker: 'cada, cada um, cada uma',

      relativeDay: enumerateTerms(
        'anteontem, antes de ontem; ontem; hoje, esta manhã, esta tarde, esta noite; amanhã; depois de amanhã',
        -2,
      ),
      weekday: enumerateTerms(`segunda, segunda-feira; terça, terça-feira; quarta, quarta-feira; quinta, quinta-feira;
        sexta, sexta-feira; sábado; domingo`),
      month: enumerateTerms(`janeiro, jan; fevereiro, fev; março, mar; abril, abr; maio, mai; junho, jun; julho, jul;
        agosto, ago; setembro, set; outubro, out; novembro, nov; dezembro, dez`),
      dayUnit: { 0: 'minutos, hora, horas', 1: 'dia, dias', 7: 'semana, semanas' },
      monthUnit: { 1: 'mês, meses', 12: 'ano, anos' },
      dateModifier: enumerateTerms('passado, passada, último, última; este, esta, neste, nesta; próximo, próxima', -1),
      ago: 'há, faz, atrás',
      datePreposition: 'em, no, na, a, dia, no dia',
      dayMarker: 'dia, no dia',
      dateConnector: 'de, do, da',
      dayPeriod: 'de manhã, à tarde, de tarde, à noite, de noite, da manhã, da tarde, da noite, meio-dia',
      timePreposition: 'ao',
      hourMarker: 'às, pelas',
      timeSuffix: 'h, horas',

      venuePreposition: 'em, no, na, nos, nas, @',
      recipientPreposition: 'para, pra, pro, a, ao',
      genitivePreposition: 'de, do, da, dos, das',
      itemPreposition: 'por',
      detailPreposition: 'com, pelo, pela, via',

      expenseCue: 'gastei, gastamos, gasto, paguei, pago, comprei, custou, enviei, mandei, dei',
      incomeCue: 'recebi, recebido, ganhei, vendi, me pagou, pagou-me, me deu, me mandou, me enviou',
      incomeNoun: 'salário, ordenado, receita, rendimento, bônus, juros, dividendos',
      refundCue: 'reembolso, reembolsado, estorno, estornado, devolução, devolvi, devolvido, me devolveu',
      paymentMethod: 'dinheiro, cartão, cartão de crédito, cartão de débito, crédito, débito, pix',
      article: 'o, a, os, as, um, uma, meu, minha',
      stopWord: 'eu, e, foi, foram, uns',
      purpose: 'café da manhã, almoço, jantar, lanche, compras, gasolina, aluguel, renda, conta, assinatura',
      product: 'café, cafés, cerveja, pão, pizza, táxi, roupa, luz, presente',
    },
  };
}
