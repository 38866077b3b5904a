import { CENTS, CROWNS, POUNDS, RUPEES } from './common';
import { enumerateTerms, type Vocabulary } from './vocabulary';

export function buildGermanVocabulary(): Vocabulary {
  const units = 'ein; zwei; drei; vier; fünf; sechs; sieben; acht; neun';
  const teens = 'zehn; elf; zwölf; dreizehn; vierzehn; fünfzehn; sechzehn; siebzehn; achtzehn; neunzehn';
  const twentyToNinetyNine = 'zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig'
    .split(' ')
    .flatMap((ten) => [ten, ...units.split('; ').map((unit) => `${unit}und${ten}`)]);
  const ordinals = [
    'ersten; zweiten; dritten; vierten; fünften; sechsten; siebten; achten; neunten',
    ...teens.split('; ').map((cardinal) => `${cardinal}ten`),
    ...twentyToNinetyNine.slice(0, 12).map((cardinal) => `${cardinal}sten`),
  ];
  return {
    compoundPattern: /(hundert|tausend)/i,
    capitalizesNouns: true,
    terms: {
      cardinal: enumerateTerms(`null; eins, eine, ${units}; ${teens}; ${twentyToNinetyNine.join(';')}`, 0),
      ordinal: enumerateTerms(ordinals.join(';')),
      ordinalSuffix: '.',
      scale: { 100: 'hundert', 1e3: 'tausend', 1e6: 'million, millionen' },
      indefiniteArticle: 'ein, eine, einen, einem, einer',
      numberConnector: 'und',
      minorConnector: 'und',
      fraction: { 0.5: 'eine halbe' },
      decimalPoint: 'komma',

      currencyName: {
        [POUNDS]: 'pfund',
        [CROWNS]: 'kronen',
        [RUPEES]: 'rupien',
        CHF: 'franken, schweizer franken, stutz',
        USD: 'us-dollar',
      },
      minorUnit: { [`EUR ${CENTS}`]: 'cent, ct', CHF: 'rappen' },
      banknote: { 5: 'fünfer', 10: 'zehner', 20: 'zwanziger, zwanni', 50: 'fuffi', 100: 'hunni' },
      measure: 'x, mal, kg, kilo, g, l, liter, km, stück, personen, nächte, tage, monate',
      totalMarker: 'insgesamt, gesamt, zusammen',
      unitPriceMarker: 'pro stück',

      relativeDay: enumerateTerms('vorgestern; gestern, letzte nacht; heute; morgen; übermorgen', -2),
      weekday: enumerateTerms('montag; dienstag; mittwoch; donnerstag; freitag; samstag, sonnabend; sonntag'),
      month: enumerateTerms(`januar, jänner, jan; februar, feb; märz, maerz, mär; april, apr; mai; juni, jun; juli, jul;
        august, aug; september, sep, sept; oktober, okt; november, nov; dezember, dez`),
      dayUnit: { 0: 'minuten, stunde, stunden', 1: 'tag, tagen', 7: 'woche, wochen' },
      monthUnit: { 1: 'monat, monats, monaten', 12: 'jahr, jahren' },
      dateModifier: enumerateTerms(
        'letzten, letzte, letzter, letztes, vergangenen, vergangene, vorigen, vorige; diesen, diese; nächsten, nächste',
        -1,
      ),
      ago: 'vor',
      datePreposition: 'am, vom, den',
      dayMarker: 'am, den',
      dayPeriod: 'früh, morgen, vormittag, mittag, nachmittag, abend, nacht',
      timePreposition: 'am',
      hourMarker: 'um, gegen',
      timeSuffix: 'uhr',

      venuePreposition: 'bei, beim, im, @',
      recipientPreposition: 'an',
      sourcePreposition: 'von, vom',
      locationPreposition: 'in, am, auf',
      itemPreposition: 'für, fürs',
      detailPreposition: 'mit, per',

      expenseCue: 'ausgegeben, ausgabe, bezahlt, gezahlt, gekauft, eingekauft, getankt, gekostet, gespendet',
      incomeCue: 'erhalten, bekommen, verdient, verkauft, gewonnen, eingenommen',
      incomeNoun: 'gehalt, lohn, einnahme, einkommen, bonus, zinsen, dividende, rente, kindergeld',
      refundCue: `erstattung, rückerstattung, erstattet, zurückerstattet, rückzahlung, gutschrift, retoure, zurück,
        zurückbekommen`,
      clauseWord: 'habe, hab, haben, hat, überwiesen',
      paymentMethod: 'in bar, karte, kreditkarte, ec-karte',
      article: 'der, die, das, dem, den, ein, eine, einen, einem, einer, mein, meine, meinem, meiner',
      stopWord: 'ich, wir, mir, und, etwa, ca, war, über, bar',
      purpose: 'frühstück, mittagessen, abendessen, einkauf, lebensmittel, benzin, tanken, miete, rechnung, abo',
      product: 'kaffee, bier, brot, brötchen, essen, pizza, döner, taxi, strom, geschenk',
    },
  };
}
