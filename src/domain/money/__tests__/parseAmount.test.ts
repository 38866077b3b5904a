import fc from 'fast-check';

import { fromMinorUnits, MAX_MINOR_UNITS } from '../amounts';
import { formatAmountInput, parseAmount, parsePositiveAmount } from '../parseAmount';

it.each([
  ['19.99', 'GBP', '.', '19.99'],
  ['3,75', 'EUR', '.', '3.75'],
  ['8,40', 'EUR', ',', '8.40'],
  ['8.40', 'EUR', ',', '8.40'],
  ['.5', 'GBP', '.', '0.50'],
  ['40.', 'GBP', '.', '40.00'],
  ['1,234', 'GBP', '.', '1234.00'],
  ['1.234', 'EUR', ',', '1234.00'],
  ['1.234,56', 'EUR', '.', '1234.56'],
  ['1\u202F234,56', 'EUR', ',', '1234.56'],
  ['1’234.50', 'CHF', '.', '1234.50'],
  ['12,34,567.80', 'INR', '.', '1234567.80'],
  ['12.000.000', 'VND', '.', '12000000'],
  ['215.408', 'LYD', '.', '215.408'],
  ['1800.00', 'JPY', '.', '1800'],
  ['−12', 'GBP', '.', '-12.00'],
  ['١٢٫٥', 'AED', '.', '12.50'],
])('reads %s in %s with the decimal mark %s as %s', (text, currency, decimalMark, expected) => {
  expect(parseAmount(text, currency, decimalMark)).toBe(expected);
});

it.each([
  [' ', 'GBP', 'money.empty'],
  ['forty', 'GBP', 'money.malformed'],
  ['1e3', 'GBP', 'money.malformed'],
  ['1.2.3', 'GBP', 'money.malformed'],
  ['12,34,5', 'GBP', 'money.malformed'],
  ['1 2', 'GBP', 'money.malformed'],
  ['.', 'GBP', 'money.malformed'],
  ['1.234', 'GBP', 'money.tooManyDecimals'],
  ['1.500', 'GBP', 'money.tooManyDecimals'],
  ['0,123', 'GBP', 'money.tooManyDecimals'],
  ['12.5', 'JPY', 'money.noDecimals'],
  ['10000000000', 'GBP', 'money.tooLarge'],
])('refuses "%s" in %s with %s', (text, currency, code) => {
  expect(() => parseAmount(text, currency, '.')).toThrow(code);
});

it.each(['0', '-1'])('refuses %s where the amount must be positive', (text) => {
  expect(() => parsePositiveAmount(text, 'GBP', '.')).toThrow('money.notPositive');
});

it('reads back every amount that it puts in a field', () => {
  const minorUnits = fc.integer({ min: -MAX_MINOR_UNITS, max: MAX_MINOR_UNITS });
  const property = fc.property(
    minorUnits,
    fc.constantFrom('JPY', 'GBP', 'KWD'),
    fc.constantFrom('.', ','),
    (value, currency, mark) => {
      const amount = fromMinorUnits(value, currency);
      expect(parseAmount(formatAmountInput(amount, mark), currency, mark)).toBe(amount);
    },
  );
  fc.assert(property, { seed: 1 });
});
