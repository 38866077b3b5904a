import fc from 'fast-check';

import { MAX_MINOR_UNITS, toMinorUnits } from '../../domain/money/amounts';
import { CURRENCY_CODES } from '../../domain/money/currencies';
import { parseAmount } from '../../domain/money/parseAmount';
import type { DeviceLocale } from '../../domain/platform/device';
import { NUMBER_FORMATS, type Preferences, preferencesSchema } from '../../domain/preferences/preferences';
import { createFormatter } from '../createFormatter';

function buildFormatter(preferences: Partial<Preferences> = {}, deviceLocale: Partial<DeviceLocale> = {}) {
  return createFormatter({
    preferences: preferencesSchema.parse(preferences),
    deviceLocale: { languageCode: 'en', regionCode: 'GB', decimalMark: '.', groupSeparator: ',', ...deviceLocale },
    today: '2027-01-19',
  });
}

const formatter = buildFormatter();

describe('money', () => {
  it.each([
    ['19.99', 'GBP', '£19.99'],
    ['-0.05', 'EUR', '−€0.05'],
    ['0', 'USD', '$0.00'],
    ['215.408', 'LYD', 'LYD\u00A0215.408'],
    ['1800', 'JPY', '¥1,800'],
    ['312.5', 'JPY', '¥313'],
    ['240000000', 'VND', '₫240,000,000'],
    ['12', 'CAD', 'CAD\u00A012.00'],
  ])('writes %s %s as %s', (amount, currency, expected) => {
    expect(formatter.formatMoney(toMinorUnits(amount, currency), currency)).toBe(expected);
  });

  it('adds a plus sign on request', () => {
    expect(formatter.formatMoney(285000, 'GBP', { sign: 'always' })).toBe('+£2,850.00');
  });

  it.each([
    [20000, '£200'],
    [20050, '£200.50'],
  ])('drops only a zero fraction from %d', (minorUnits, expected) => {
    expect(formatter.formatMoney(minorUnits, 'GBP', { dropsZeroFraction: true })).toBe(expected);
  });

  it("uses the region's separators with another language", () => {
    const { formatMoney } = buildFormatter({}, { regionCode: 'DE', decimalMark: ',', groupSeparator: '.' });

    expect(formatMoney(120840, 'EUR')).toBe('€1.208,40');
  });

  it('puts the symbol last in German', () => {
    const { formatMoney } = buildFormatter({ language: 'de', numberFormat: '1.234,56' });

    expect(formatMoney(-123456, 'EUR')).toBe('−1.234,56\u00A0€');
  });

  it('gives the dollar sign to the local dollar', () => {
    const { getCurrencySymbol } = buildFormatter({}, { currencyCode: 'CAD' });

    expect(['CAD', 'USD'].map(getCurrencySymbol)).toEqual(['$', 'USD']);
  });

  it('never gives two currencies the same symbol', () => {
    expect(new Set(CURRENCY_CODES.map(formatter.getCurrencySymbol)).size).toBe(CURRENCY_CODES.length);
  });

  it.each(NUMBER_FORMATS)('writes digits that parse back to the same amount in the format %s', (numberFormat) => {
    const { getMoneyParts, decimalMark } = buildFormatter({ numberFormat });
    const amounts = fc.integer({ min: -MAX_MINOR_UNITS, max: MAX_MINOR_UNITS });
    const property = fc.property(amounts, fc.constantFrom('GBP', 'JPY', 'KWD'), (minorUnits, currency) => {
      const { sign, integer, fraction } = getMoneyParts(minorUnits, currency);
      expect(toMinorUnits(parseAmount(sign + integer + fraction, currency, decimalMark), currency)).toBe(minorUnits);
    });

    fc.assert(property, { seed: 1 });
  });

  it('names a currency in the chosen language', () => {
    expect(buildFormatter({ language: 'fr' }).getCurrencyName('GBP')).toBe('Livre sterling');
  });
});

describe('hidden amounts', () => {
  const { formatMoney } = buildFormatter({ areAmountsHidden: true });

  it('masks the digits and the sign', () => {
    expect(formatMoney(-4000, 'GBP')).toBe('£••••');
  });

  it('shows an amount that is always visible', () => {
    expect(formatMoney(4000, 'GBP', { isAlwaysVisible: true })).toBe('£40.00');
  });
});

describe('numbers', () => {
  it.each([
    [66.6, '67%'],
    [-8, '−8%'],
    [-0.2, '0%'],
  ])('writes the percentage %d as %s', (percent, expected) => {
    expect(formatter.formatPercent(percent)).toBe(expected);
  });

  it('rounds a small rate without an exponent', () => {
    expect(formatter.formatDecimal('0.0000000277777', 3)).toBe('0.0000000278');
  });
});

describe('dates', () => {
  it.each([
    ['2027-01-19', 'Today'],
    ['2027-01-18', 'Yesterday'],
    ['2027-01-05', '5 Jan'],
    ['2015-01-05', '5 Jan 2015'],
  ])('writes %s as %s', (date, expected) => {
    expect(formatter.formatDate(date)).toBe(expected);
  });

  it.each([
    ['system', '05/02/2027'],
    ['monthFirst', '02/05/2027'],
    ['yearFirst', '2027-02-05'],
  ] as const)('writes a numeric date in the order %s', (dateOrder, expected) => {
    expect(buildFormatter({ dateOrder }).formatDate('2027-02-05', 'numeric')).toBe(expected);
  });

  it.each([
    ['2027-01', 1, 'January 2027'],
    ['2027-01', 25, '25 Jan – 24 Feb'],
    ['2026-01', 25, '25 Jan – 24 Feb 2026'],
    ['2026-12', 25, '25 Dec 2026 – 24 Jan 2027'],
  ])('labels the month %s that starts on day %d as %s', (month, monthStartDay, expected) => {
    expect(formatter.formatMonth(month, monthStartDay)).toBe(expected);
  });

  it('writes an instant in local time', () => {
    expect(formatter.formatInstant(new Date(2027, 0, 19, 7, 10).toISOString())).toBe('Today, 07:10');
  });
});
