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
