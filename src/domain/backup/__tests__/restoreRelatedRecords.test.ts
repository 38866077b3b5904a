import { getBudgetMonth } from '../../budgets/budgetMonth';
import { getDefaultCategoryId } from '../../categories/defaultCategories';
import { mergeCategories } from '../../categories/mergeCategories';
import { GROCERIES_ID, setLimit } from '../../../../test/utils/budgets';
import { exportZip, restoreZip } from '../../../../test/utils/backups';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { payBill } from '../../../../test/utils/payBill';
import { buildBill, commitRecords } from '../../../../test/utils/records';

it('advances a bill of the ledger whose payment the backup adds', async () => {
  const [source, target] = [await createTestDevice(), await createTestDevice()];
  const bill = buildBill({ dueDate: '2027-01-22' });
  for (const { services } of [source, target]) await commitRecords(services, 'bill', bill);
  await payBill(source.services, bill);

  await restoreZip(target, await exportZip(source));

  expect(target.services.ledger.findRecord('bill', bill.id)?.dueDate).toBe('2027-02-22');
});

it('does not add a budget again that a merge moved to another category', async () => {
  const device = await createTestDevice();
  await setLimit(device.services, { monthlyLimit: '200.00' });
  const zip = await exportZip(device);
  await mergeCategories(device.services, { sourceId: GROCERIES_ID, targetId: getDefaultCategoryId('home') });

  await restoreZip(device, zip);

  expect(getBudgetMonth(device.services, '2027-01').remainingMinor).toBe(20_000);
});
