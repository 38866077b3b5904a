import { computeRate, convertAmount, toMinorUnits } from '../amounts';

it.each([
  ['19.99', 'GBP', 1999],
  ['1.005', 'GBP', 101],
  ['312.5', 'JPY', 313],
  ['-312.5', 'JPY', -313],
  ['-0.004', 'GBP', 0],
  ['215.408', 'LYD', 215408],
])('rounds %s %s half away from zero to %i minor units', (amount, currency, expected) => {
  expect(toMinorUnits(amount, currency)).toBe(expected);
});

it('keeps every digit of a converted amount', () => {
  expect(convertAmount('-18.55', '0.85478', 'GBP')).toBe('-15.856169');
});

it('pads a converted amount to the minor digits', () => {
  expect(convertAmount('100', '0.86', 'GBP')).toBe('86.00');
});

it('computes a rate to 12 significant digits with no exponent', () => {
  expect(computeRate('1', '36000000')).toBe('0.0000000277777777778');
});
