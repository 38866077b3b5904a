import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { findTransaction, getStatus } from '../../../../test/fakeRemote/householdRecords';
import { findBudgetLine, GROCERIES_ID, setLimit } from '../../../../test/utils/budgets';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { fileTransaction } from '../../../../test/utils/records';
import { storeRate } from '../../../../test/utils/storeRate';
import { changeHomeCurrency } from '../changeHomeCurrency';
import { fillPendingRates } from '../fillPendingRates';

it('converts a limit that a later one replaced at the rate of its last day, so its month stays over', async () => {
  const { services } = await createTestDevice();
  await setLimit(services, { month: '2026-03', monthlyLimit: '200.00' });
  await setLimit(services, { month: '2026-04', monthlyLimit: '300.00' });
  await fileTransaction(services, { date: '2026-03-10', amount: '-210.00', categoryId: GROCERIES_ID });
  storeRate(services, { base: 'GBP', quote: 'EUR', value: '1.1', startDate: '2026-03-01', endDate: '2026-03-31' });
  storeRate(services, { base: 'GBP', quote: 'EUR', value: '1.25' });

  await changeHomeCurrency(services, 'EUR');

  expect(findBudgetLine(services, '2026-03')?.balance).toMatchObject({ limitMinor: 22_000, state: 'over' });
});

it('fills other rates while a budget in the earlier home currency is in conflict', async () => {
  const { first, second } = await createHousehold();
  await setLimit(first.services);
  await syncDevices(first, second);
  await setLimit(first.services, { monthlyLimit: '240.00' });
  const { id } = await fileTransaction(first.services, { amount: '-40.00' });
  storeRate(second.services, { base: 'GBP', quote: 'EUR', value: '1.25' });
  await changeHomeCurrency(second.services, 'EUR');
  await syncDevices(first, second);
  second.adapters.network.setOnline(false);

  await fillPendingRates(second.services);

  expect(getStatus(second).conflictCount).toBe(1);
  expect(findTransaction(second, id)?.homeAmount).toBe('-50.00');
});
