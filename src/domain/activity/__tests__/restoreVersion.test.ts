import { GROCERIES_ID } from '../../../../test/utils/budgets';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { payBill } from '../../../../test/utils/payBill';
import { storeRate } from '../../../../test/utils/storeRate';
import { buildBill, buildTransactionRecord, commitRecords } from '../../../../test/utils/records';
import { changeHomeCurrency } from '../../rates/changeHomeCurrency';
import { fillPendingRates } from '../../rates/fillPendingRates';
import { restoreVersion } from '../restoreVersion';

describe('a version with only the required fields, from before a change of home currency', () => {
  it('has its home amount reconverted', async () => {
    const { services } = await createTestDevice();
    const record = buildTransactionRecord({ amount: '-100.00', currency: 'EUR', homeAmount: '-86.00' });
    const commit = await commitRecords(services, 'transaction', record);
    storeRate(services, { base: 'EUR', quote: 'JPY', value: '160' });
    await changeHomeCurrency(services, 'JPY');

    await restoreVersion(services, { kind: 'transaction', record, commitId: commit!.commitId });

    expect(services.transactions.getTotals({}).spentMinor).toBe(16_000);
  });

  it('has its limit reconverted', async () => {
    const { services } = await createTestDevice();
    const record = { id: 'food', categoryId: GROCERIES_ID, monthlyLimit: '200', startMonth: '2027-01' };
    const commit = await commitRecords(services, 'budget', record);
    storeRate(services, { base: 'GBP', quote: 'JPY', value: '190' });
    await changeHomeCurrency(services, 'JPY');

    await restoreVersion(services, { kind: 'budget', record, commitId: commit!.commitId });
    await fillPendingRates(services);

    expect(services.ledger.findRecord('budget', 'food')?.monthlyLimit).toBe('38000');
  });
});

it('does not make a paid occurrence of a bill due again', async () => {
  const { services } = await createTestDevice();
  const record = buildBill({ amount: '34.50', dueDate: '2027-01-22' });
  const commit = await commitRecords(services, 'bill', record);
  await commitRecords(services, 'bill', { ...record, amount: '43.50' });
  await payBill(services, record);

  await restoreVersion(services, { kind: 'bill', record, commitId: commit!.commitId });

  expect(services.ledger.findRecord('bill', record.id)).toMatchObject({ amount: '34.50', dueDate: '2027-02-22' });
});
