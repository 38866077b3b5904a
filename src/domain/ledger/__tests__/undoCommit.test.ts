import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { payBill } from '../../../../test/utils/payBill';
import { buildAccount, buildBill, commitRecords, fileTransaction, submitEdit } from '../../../../test/utils/records';
import { createImportDevice, importText, listTransactionRecords } from '../../../../test/utils/statementImports';
import { undoCommit } from '../undoCommit';

const CATEGORIZED_CSV = 'Date,Description,Amount,Category\n2027-01-13,Vet,-60.00,Pets\n2027-01-14,Pool,-8.00,Sport';

it('keeps only the imported category that a row edited since still names', async () => {
  const device = await createImportDevice();
  const { services } = device;
  const commit = await importText(device, CATEGORIZED_CSV);
  await submitEdit(services, listTransactionRecords(device)[0], { note: 'Vaccination' });

  await undoCommit(services, commit!);

  const names = services.ledger.listRecords('category').map(({ name }) => name);
  expect(names).toContain('Pets');
  expect(names).not.toContain('Sport');
});

it('keeps an added account that has a transaction by now', async () => {
  const { services } = await createTestDevice();
  const account = buildAccount({ openingBalance: '500.00' });
  const commit = await commitRecords(services, 'account', account);
  await fileTransaction(services, { accountId: account.id });

  await undoCommit(services, commit!);

  expect(services.ledger.findRecord('account', account.id)).toEqual(account);
});

it('does not reopen a bill whose payment it keeps', async () => {
  const device = await createTestDevice();
  const { services } = device;
  const bill = buildBill({ dueDate: '2027-01-22' });
  await commitRecords(services, 'bill', bill);
  const commit = await payBill(services, bill);
  await submitEdit(services, listTransactionRecords(device)[0], { note: 'By card' });

  await undoCommit(services, commit!);

  expect(services.ledger.findRecord('bill', bill.id)?.dueDate).toBe('2027-02-22');
});
