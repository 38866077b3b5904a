import { readAmountText } from '../amountText';

it.each([
  '-1234.50',
  '(1,234.50)',
  '($1,234.50)',
  '1.234,50-',
  '−1 234,50 €',
  '- $1,234.50',
  '£-1,234.50',
  "CHF -1'234.50",
  '1,234.50 DR',
  '1234.50Dr.',
  '1.234,50 S',
  '-R$ 1.234,50',
  'Rs. -1,234.50',
  '-1 234,50 zł',
  '-0001234.50',
  '-１２３４.５０',
])('reads %s as -1234.50', (text) => {
  expect(readAmountText(text, '.')).toBe('-1234.50');
});

it('reads scientific notation', () => {
  expect(readAmountText('-1.25E7', '.')).toBe('-12500000');
});

it('gives zero no sign', () => {
  expect(readAmountText('-0.00', '.')).toBe('0.00');
});

it.each(['Cheque 1042', '12.5%', '1.2E+15', '12.34.56', '10:30', '#VALUE!', ''])(
  'does not read %j as an amount',
  (text) => {
    expect(readAmountText(text, '.')).toBeUndefined();
  },
);
