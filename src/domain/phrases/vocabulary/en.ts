import { CENTS, CROWNS, DOLLARS, FRANCS, POUNDS, RUPEES } from './common';
import { enumerateTerms, type Vocabulary } from './vocabulary';

const QUALIFIED_CURRENCY_NAMES = {
  ARS: 'argentine peso, argentinian peso',
  AUD: 'australian dollar, aussie dollar',
  BRL: 'brazilian real',
  CAD: 'canadian dollar',
  CHF: 'swiss franc',
  CLP: 'chilean peso',
  CNY: 'chinese yuan',
  COP: 'colombian peso',
  CZK: 'czech koruna, czech crown',
  DKK: 'danish krone, danish kroner, danish crown',
  EGP: 'egyptian pound',
  GBP: 'british pound, pound sterling, pounds sterling, sterling, quid',
  HKD: 'hong kong dollar, hk dollar',
  INR: 'indian rupee',
  ISK: 'icelandic krona, icelandic kronur',
  JOD: 'jordanian dinar',
  JPY: 'japanese yen',
  KES: 'kenyan shilling',
  KRW: 'korean won',
  KWD: 'kuwaiti dinar',
  LKR: 'sri lankan rupee',
  MAD: 'moroccan dirham',
  MXN: 'mexican peso',
  NOK: 'norwegian krone, norwegian kroner, norwegian crown',
  NPR: 'nepalese rupee',
  NZD: 'new zealand dollar, nz dollar',
  PHP: 'philippine peso',
  PKR: 'pakistani rupee',
  PLN: 'polish zloty',
  SEK: 'swedish krona, swedish kronor, swedish crown',
  SGD: 'singapore dollar',
  THB: 'thai baht',
  TRY: 'turkish lira',
  TWD: 'taiwan dollar',
  USD: 'us dollar, american dollar',
  ZAR: 'south african rand',
};

function addPlurals(terms: string): string {
  return `${terms}, ${terms.replace(/,|$/g, 's$&')}`;
}

export function buildEnglishVocabulary(): Vocabulary {
  const unitOrdinals = 'first; second; third; fourth; fifth; sixth; seventh; eighth; ninth';
  return {
    terms: {
      cardinal: {
        ...enumerateTerms('zero, oh; one; two, a couple, a couple of; three; four; five; six; seven; eight; nine', 0),
        ...enumerateTerms(
          'ten; eleven; twelve; thirteen; fourteen; fifteen; sixteen; seventeen; eighteen; nineteen',
          10,
        ),
        ...enumerateTerms('twenty; thirty; forty; fifty; sixty; seventy; eighty; ninety', 20, 10),
      },
      ordinal: enumerateTerms(`${unitOrdinals}; tenth; eleventh; twelfth; thirteenth; fourteenth; fifteenth; sixteenth;
          seventeenth; eighteenth; nineteenth; twentieth; ${unitOrdinals.replace(/\w+/g, 'twenty $&')}; thirtieth;
          thirty first`),
      ordinalSuffix: 'st, nd, rd, th',
      scale: { 100: 'hundred', 1e3: 'thousand', 1e5: 'lakh, lakhs', 1e6: 'million', 1e7: 'crore', 1e9: 'billion' },
      multiplier: { 1e3: 'grand', 1e9: 'bn', 1e12: 'trillion' },
      indefiniteArticle: 'a, an',
      numberConnector: 'and',
      minorConnector: 'and',
      decimalPoint: 'point, dot',
      fraction: { 0.25: 'quarter, quarter of a, a quarter of a', 0.5: 'half, half a' },
      plusHalf: 'and a half',

      currencyName: {
        ...Object.fromEntries(
          Object.entries(QUALIFIED_CURRENCY_NAMES).map(([code, terms]) => [code, addPlurals(terms)]),
        ),
        [DOLLARS]: 'buck, bucks',
        [POUNDS]: 'pound, pounds',
        [CROWNS]: 'crowns',
        [FRANCS]: 'franc, francs',
        [RUPEES]: 'rupee, rupees',
        'KES TZS UGX SOS': 'shilling, shillings',
        'RUB BYN': 'ruble, rubles, rouble, roubles',
      },
      minorUnit: { [CENTS]: 'cent, cents, c', 'GBP FKP GIP SHP': 'p, pence, penny', [RUPEES]: 'paise, paisa' },
      banknote: { 5: 'fiver, fivers', 10: 'tenner, tenners' },
      measure: `x, times, kg, g, lb, lbs, oz, ml, l, litres, liters, gallons, miles, km, people, items, minutes, mins,
        hour, hours, nights, days, weeks, months, years, percent, pack`,
      totalMarker: 'total, in total, totalling, totaling, altogether',
      unitPriceMarker: 'each, apiece',

      relativeDay: enumerateTerms(
        `day before yesterday; yesterday, yday, last night, last evening; today, tonight, this morning, this afternoon,
        this evening, just now, earlier today; tomorrow; day after tomorrow`,
        -2,
      ),
      weekday: enumerateTerms(`monday, mon; tuesday, tue, tues; wednesday, wed, weds; thursday, thu, thur, thurs;
        friday, fri; saturday, sat, last weekend, this weekend, at the weekend, over the weekend; sunday, sun`),
      month: enumerateTerms(`january, jan; february, feb; march, mar; april, apr; may; june, jun; july, jul;
        august, aug; september, sep, sept; october, oct; november, nov; december, dec`),
      holiday: {
        '01-01': "new year's day, new years day",
        '12-24': 'christmas eve',
        '12-25': 'christmas day',
        '12-26': 'boxing day',
        '12-31': "new year's eve, new years eve",
      },
      dayUnit: { 0: 'minute, minutes, mins, hour, hours', 1: 'day, days, nights', 7: 'week, weeks', 14: 'fortnight' },
      monthUnit: { 1: 'month, months', 12: 'year, years' },
      dateModifier: enumerateTerms('last, past, this past, previous; this; next, this coming', -1),
      ago: 'ago, back',
      datePreposition: 'on, on the, the, dated',
      dayMarker: 'the, on the',
      dateConnector: 'of',
      dayPeriod: `morning, afternoon, evening, night, noon, midday, midnight, lunchtime, in the morning,
        in the afternoon, in the evening`,
      timePreposition: 'at, around, at around, at about, @',
      timeSuffix: "am, pm, a . m, p . m, o'clock",

      venuePreposition: 'at, @',
      recipientPreposition: 'to',
      sourcePreposition: 'from',
      locationPreposition: 'in, near',
      itemPreposition: 'for, on, worth of',
      detailPreposition: 'with, by, via, using, including, incl, plus',

      expenseCue: `spent, spend, paid, pay, paid back, bought, purchased, ordered, gave, sent, donated, tipped, lent,
        cost, costs, cost me, charged, charged me, came to, expense`,
      incomeCue: `received, receive, earned, got paid, was paid, paid me, paid me back, sent me, gave me, repaid me,
        transferred me, sold, won, credited, deposited, paid in`,
      incomeNoun: `income, salary, wage, wages, paycheck, paycheque, payday, bonus, dividend, dividends, interest,
        cashback, pension, winnings, payout, payment from, gift from, birthday money`,
      refundCue: `refund, refunded, refunded me, returned, reimbursed, reimbursed me, reimbursement, rebate, money back,
        got back, back from, chargeback, tax refund, tax rebate`,
      clauseWord: `i, i've, we, got, had, grabbed, picked up, went, took, was, were, a month, per month, / month,
        deposit, transfer, transferred`,
      paymentMethod: 'cash, card, credit card, debit card, contactless, direct debit, apple pay, google pay',
      article: 'the, a, an, my, our, some, of',
      stopWord: `me, it, that, is, have, just, and, then, also, about, around, roughly, approx, only, please,
        add, log, um, uh, earlier, again, x`,
      purpose: `breakfast, brunch, lunch, dinner, groceries, shopping, weekly shop, drinks, snack, snacks, takeaway,
        petrol, diesel, fuel, rent, mortgage, bill, subscription, membership, ticket, tickets, fare, ride, order,
        haircut, tip, fee, payment, top up, income tax, council tax, invoice, donation, sale,
        pension contribution`,
      product: `coffee, coffees, latte, tea, beer, beers, pint, pints, wine, pizza, burger, sandwich, food, milk, bread,
        gas, electricity, water, phone, internet, insurance, parking, taxi, cab, bus, train, flight, book, books,
        clothes, shoes, flowers, gift`,
      venueNoun: 'bakery, bar, cafe, club, deli, diner, grill, hotel, house, inn, kitchen, market, shop, store',
      properName: `ruby tuesday, tgi friday, black friday, cyber monday, usa today, sunday times, rising sun,
        pets at home, transport for london`,
    },
  };
}
