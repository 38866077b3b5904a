import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildTransactionRecord, commitRecords } from '../../../../test/utils/records';
import type { Transaction } from '../../records/schemas';

/** Returns the services of a GBP ledger that holds `transactions`. Today is 19 January 2027. */
export async function createLedgerWith(...transactions: Partial<Transaction>[]) {
  const { services } = await createTestDevice();
  await commitRecords(services, 'transaction', ...transactions.map(buildTransactionRecord));
  return services;
}
