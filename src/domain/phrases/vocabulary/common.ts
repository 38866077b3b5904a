import type { TermList, TermTable } from './vocabulary';

export const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD';
export const PESOS = 'MXN ARS CLP COP CUP DOP UYU PHP';
export const POUNDS = 'GBP EGP FKP GIP LBP SDG SHP SSP SYP';
export const CROWNS = 'SEK NOK DKK ISK CZK';
export const FRANCS = 'CHF XOF XAF XPF BIF CDF DJF GNF KMF RWF';
export const RUPEES = 'INR PKR LKR NPR MUR SCR';
export const CENTS = `${DOLLARS} EUR ZAR KES LKR`;

/** ISO 4217 codes that are also ordinary words or names. */
export const WORD_LIKE_CODES = 'ALL AMD BAM BOB COP CUP GEL MAD MOP PEN RON RUB SOS TOP TRY YER'.split(' ');

/** Terms of every language. Currencies are keyed like `VocabularyTerms.currencyName`. */
export const COMMON_TERMS = {
  multiplier: { 1e3: 'k', 1e6: 'm' },
  /** Written before or after the number. */
  currencySymbol: {
    [`${DOLLARS} MXN ARS CLP COP CUP DOP UYU`]: '$',
    [POUNDS]: '£',
    [CROWNS]: 'kr, kr .',
    [FRANCS]: 'fr, fr ., sfr',
    [RUPEES]: 'rs, rs .',
    'JPY CNY': '¥',
    'CNY TWD': '元, rmb',
    'XOF XAF': 'cfa, fcfa',
    'AED MAD': 'dh, dhs',
    'LKR INR': 'රු, ரூ',
    'INR NPR': '₹, रु, रू',
    AMD: '֏',
    AUD: 'a $, au $',
    AZN: '₼',
    BDT: '৳',
    BRL: 'r $',
    CAD: 'c $, ca $, can $',
    CNY: 'cn ¥',
    CRC: '₡',
    CZK: 'kč',
    EGP: 'e £',
    EUR: '€',
    GEL: '₾',
    GHS: '₵, gh ₵',
    HKD: 'hk $',
    HUF: 'ft',
    IDR: 'rp, rp .',
    ILS: '₪, nis',
    JPY: '円, jp ¥',
    KES: 'ksh',
    KRW: '₩, 원',
    KZT: '₸',
    LAK: '₭',
    MNT: '₮',
    MXN: 'mx $, mex $',
    MYR: 'rm',
    NGN: '₦',
    NZD: 'nz $',
    PEN: 's /, s / .',
    PHP: '₱',
    PLN: 'zł, zl',
    PYG: '₲',
    RUB: '₽, руб',
    SGD: 's $, sg $',
    THB: '฿',
    TRY: '₺, tl',
    TWD: 'nt $',
    UAH: '₴, грн',
    USD: 'us $, u $ s',
    VND: '₫, đ',
  },
  /** A currency only when joined to the front of a number: "R150". */
  currencyLetter: { ZAR: 'r' },
  currencyName: {
    [DOLLARS]: 'dollar, dollars',
    [PESOS]: 'peso, pesos',
    [CROWNS]: 'krona, kronor, krone, kroner, kronur',
    'AED MAD': 'dirham, dirhams',
    'KWD BHD DZD IQD JOD LYD RSD TND': 'dinar, dinars',
    'SAR QAR OMR IRR YER': 'riyal, riyals, rial, rials',
    BDT: 'taka',
    BRL: 'reais',
    CNY: 'yuan, renminbi',
    CZK: 'koruna, korun',
    EUR: 'euro, euros',
    GEL: 'lari',
    GHS: 'cedi, cedis',
    HUF: 'forint, forints',
    IDR: 'rupiah',
    ILS: 'shekel, shekels',
    JPY: 'yen, yens, yenes',
    KRW: 'won',
    MYR: 'ringgit',
    NGN: 'naira',
    PEN: 'soles',
    PLN: 'zloty, zlotys, złoty, złotych',
    RON: 'lei',
    THB: 'baht',
    TRY: 'lira, liras',
    UAH: 'hryvnia, hryvnias',
    VND: 'dong, đồng',
    ZAR: 'rand',
  },
  minorUnit: { [CENTS]: '¢' },
  /** Its "to" and "from" introduce a route, not a payee. */
  carrier: 'bolt, cabify, didi, grab, lyft, ola, uber',
} satisfies Record<string, TermList | TermTable>;
