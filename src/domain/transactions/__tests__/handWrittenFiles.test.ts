import { createTestDevice } from '../../../../test/utils/createTestDevice';
import {
  buildAccount,
  buildTransactionRecord,
  commitRecords,
  getCashAccountId,
  submitEdit,
} from '../../../../test/utils/records';
import { fillPendingRates } from '../../rates/fillPendingRates';
import type { Transaction } from '../../records/schemas';

async function createLedgerWithFile(fields: Partial<Transaction>) {
  const { services } = await createTestDevice();
  const record = buildTransactionRecord({ accountId: getCashAccountId(services), ...fields });
  await commitRecords(services, 'account', buildAccount({ id: 'savings' }));
  await commitRecords(services, 'transaction', record);
  return { services, record };
}

it.each(['homeAmount', 'accountAmount'])('counts a purchase with an unsigned %s as spending', async (field) => {
  const { services } = await createLedgerWithFile({ amount: '-100.00', currency: 'EUR', [field]: '86.00' });

  await fillPendingRates(services);

  expect(services.transactions.getTotals({}).spentMinor).toBe(8_600);
});

it('keeps what the other account received after a fee when the note of a transfer is edited', async () => {
  const transfer = { accountId: 'savings', amount: '98.00' };
  const { services, record } = await createLedgerWithFile({ kind: 'transfer', amount: '-100.00', transfer });

  await submitEdit(services, record, { note: 'With a fee' });

  expect(services.ledger.findRecord('transaction', record.id)?.transfer).toEqual(transfer);
});

it('keeps an amount that was corrected while the form of an amount with no decimals was open', async () => {
  const { services, record } = await createLedgerWithFile({ amount: '-40' });
  await commitRecords(services, 'transaction', { ...record, amount: '-45' });

  await submitEdit(services, record, { note: 'Milk' });

  expect(services.transactions.getTotals({}).spentMinor).toBe(4_500);
});
