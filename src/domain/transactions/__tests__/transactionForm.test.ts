import { buildTransactionRecord } from '../../../../test/utils/records';
import { EMPTY_FORM_VALUES, parseTransactionForm, toFormValues } from '../transactionForm';

const CONTEXT = { decimalMark: '.', homeCurrency: 'GBP', findAccountCurrency: (id) => (id === 'euro' ? 'EUR' : 'GBP') };
const VALID_VALUES = { ...EMPTY_FORM_VALUES, amount: '40', currency: 'GBP', date: '2027-01-19', accountId: 'cash' };

function parseValues(values) {
  return parseTransactionForm({ ...VALID_VALUES, ...values }, CONTEXT);
}

function buildSplits(...amounts) {
  return amounts.map((amount) => ({ categoryId: 'food', amount, note: '' }));
}

it.each([
  ['expense', { kind: undefined, amount: '-40.00' }],
  ['income', { kind: undefined, amount: '40.00' }],
  ['refund', { kind: 'refund', amount: '40.00' }],
  ['transfer', { kind: 'transfer', amount: '-40.00', transfer: { accountId: 'bank', amount: '40.00' } }],
])('signs the amount of the type %s', (type, expected) => {
  expect(parseValues({ type, transferAccountId: 'bank' })).toMatchObject(expected);
});

it.each([
  [{ amount: '' }, 'amount', 'money.empty'],
  [{ date: '' }, 'date', 'transactions.dateRequired'],
  [{ accountId: '' }, 'accountId', 'transactions.accountRequired'],
  [{ payee: 'x'.repeat(201) }, 'payee', 'ledger.textTooLong'],
  [{ type: 'transfer', transferAccountId: 'cash' }, 'transferAccountId', 'transactions.sameAccount'],
  [{ type: 'transfer', transferAccountId: 'euro' }, 'transferAmount', 'money.empty'],
  [{ splits: buildSplits('30', '9.99') }, 'splits', 'transactions.splitsUnderTotal'],
  [{ splits: buildSplits('30', '10.01') }, 'splits', 'transactions.splitsOverTotal'],
  [{ currency: 'EUR', rate: '0' }, 'rate', 'transactions.invalidRate'],
])('refuses %j at the field %s', (values, field, code) => {
  const expectedError = expect.objectContaining({ fieldErrors: { [field]: expect.objectContaining({ code }) } });

  expect(() => parseValues(values)).toThrow(expectedError);
});

it('keeps what the other account received in a transfer across currencies', () => {
  const { transfer } = parseValues({ type: 'transfer', transferAccountId: 'euro', transferAmount: '46.2' });

  expect(transfer).toEqual({ accountId: 'euro', amount: '46.20', currency: 'EUR' });
});

it('drops the category and splits of a transfer', () => {
  const fields = parseValues({
    type: 'transfer',
    transferAccountId: 'bank',
    categoryId: 'food',
    splits: buildSplits('1'),
  });

  expect(fields).toMatchObject({ categoryId: undefined, splits: undefined });
});

it.each([
  { kind: 'adjustment', amount: '-3.10' },
  {
    amount: '-40.00',
    splits: [
      { categoryId: 'food', amount: '-45.00' },
      { amount: '5.00', note: 'Voucher' },
    ],
  },
  { currency: 'EUR', accountAmount: '-35.12' },
])('reads back the form values of %j unchanged', (fields) => {
  const original = buildTransactionRecord(fields);

  expect(parseTransactionForm(toFormValues(original, ','), { ...CONTEXT, decimalMark: ',', original })).toMatchObject(
    fields,
  );
});
