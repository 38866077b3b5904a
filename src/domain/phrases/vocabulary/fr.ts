import { CENTS, CROWNS, FRANCS, POUNDS, RUPEES } from './common';
import { enumerateTerms, type Vocabulary } from './vocabulary';

export function buildFrenchVocabulary(): Vocabulary {
  const teens = 'dix; onze; douze; treize; quatorze; quinze; seize; dix-sept; dix-huit; dix-neuf';
  return {
    compoundPattern: /^([dl]['’])/i,
    terms: {
      cardinal: {
        ...enumerateTerms(`zéro; un, une; deux; trois; quatre; cinq; six; sept; huit; neuf; ${teens}`, 0),
        ...enumerateTerms('vingt; trente; quarante; cinquante; soixante', 20, 10),
        ...enumerateTerms(`septante, ${teens.replace(/[\w-]+/g, 'soixante-$&, soixante-et-$&')}`, 70),
        80: 'quatre-vingt, quatre-vingts, huitante',
        ...enumerateTerms(`nonante, ${teens.replace(/[\w-]+/g, 'quatre-vingt-$&')}`, 90),
      },
      ordinal: { 1: 'premier' },
      ordinalSuffix: 'er',
      scale: { 100: 'cent, cents', 1e3: 'mille', 1e6: 'million, millions' },
      indefiniteArticle: 'un, une',
      numberConnector: 'et',
      minorConnector: 'et',
      decimalPoint: 'virgule',
      fraction: { 0.5: 'un demi' },
      plusHalf: 'et demi',

      currencyName: {
        [POUNDS]: 'livre sterling, livres sterling',
        [CROWNS]: 'couronnes',
        [FRANCS]: 'franc, francs',
        [RUPEES]: 'roupies',
        'EUR CHF': 'balles',
        'XOF XAF': 'francs cfa',
        CAD: 'dollars canadiens, piasses',
        CHF: 'francs suisses',
        USD: 'dollars américains',
      },
      minorUnit: { [`EUR CHF ${CENTS}`]: 'centime, centimes, cents, cts' },
      measure: 'x, fois, kg, kilos, g, l, litres, km, personnes, nuits, jours, mois',
      totalMarker: 'total, au total, en tout',
      unitPriceMarker: 'chacun, chacune, pièce',

      relativeDay: enumerateTerms(
        "avant-hier; hier; aujourd'hui, ce matin, ce midi, cet après-midi, ce soir; demain; après-demain",
        -2,
      ),
      weekday: enumerateTerms('lundi; mardi; mercredi; jeudi; vendredi; samedi; dimanche'),
      month: enumerateTerms(`janvier, janv, jan; février, févr, fév; mars; avril, avr; mai; juin; juillet, juil; août;
        septembre, sept; octobre, oct; novembre, nov; décembre, déc`),
      dayUnit: { 0: 'minutes, heure, heures', 1: 'jour, jours', 7: 'semaine, semaines' },
      monthUnit: { 1: 'mois', 12: 'an, ans, année' },
      dateModifier: enumerateTerms('dernier, dernière, passé, passée; ce, cette; prochain, prochaine', -1),
      ago: 'il y a',
      datePreposition: 'le, la, du',
      dayMarker: 'le',
      dateConnector: 'du, de la',
      dayPeriod: 'matin, midi, après-midi, soir, minuit',
      timePreposition: 'à, vers',
      timeSuffix: 'h, heure, heures',

      venuePreposition: 'chez, au, aux, @',
      recipientPreposition: 'à',
      genitivePreposition: "de, d', du, des, de la part de",
      locationPreposition: 'dans, sur',
      itemPreposition: 'pour, en',
      detailPreposition: 'avec, par',

      expenseCue: "dépensé, dépense, payé, acheté, achat, réglé, donné, envoyé, coûté, j'ai remboursé",
      incomeCue: "reçu, gagné, vendu, touché, encaissé, m'a payé, m'a donné, m'a envoyé, m'a versé",
      incomeNoun: 'salaire, paie, revenu, prime, intérêts, dividendes, retraite',
      refundCue: "remboursement, remboursé, remboursés, m'a remboursé",
      paymentMethod: 'espèces, liquide, carte, carte bancaire, cb',
      article: "le, la, les, l', un, une, mon, ma, mes",
      stopWord: "j'ai, je, on, et, été, environ, ça",
      purpose: 'petit-déjeuner, déjeuner, dîner, repas, courses, essence, loyer, facture, abonnement, billet, billets',
      product: 'café, cafés, bière, pain, baguette, pizza, taxi, vêtements, cadeau',
      properName: 'pret a manger',
    },
  };
}
