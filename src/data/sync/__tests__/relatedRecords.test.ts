import { resolveFirstConflict } from '../../../../test/utils/resolveFirstConflict';
import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { createHouseholdWithTransaction, editRecord, removeRecord } from '../../../../test/fakeRemote/householdRecords';
import { payBill } from '../../../../test/utils/payBill';
import { buildAccount, buildBill, commitRecords } from '../../../../test/utils/records';
import { buildCsv, importText } from '../../../../test/utils/statementImports';
import { getPaymentId } from '../../../domain/bills/recurrence';
import { setReceipt } from '../../../domain/capture/receipts';
import { getReceiptPath } from '../../../domain/records/paths';
import { deleteTransaction } from '../../../domain/transactions/editTransactions';

const BILL = buildBill({ dueDate: '2027-01-22' });

describe('a paid bill', () => {
  it.each([
    ['first', 'second', 'mine'],
    ['second', 'first', 'theirs'],
  ] as const)('stays paid when the %s device paid it and the edit of the %s is kept', async (payer, editor, choice) => {
    const household = await createHousehold();
    const { first, second } = household;
    await commitRecords(first.services, 'bill', BILL);
    await syncDevices(first, second);
    await payBill(household[payer].services, BILL);
    await editRecord(household[editor], 'bill', BILL.id, { amount: '40.00' });
    await syncDevices(first, second);

    await resolveFirstConflict(second, choice);

    expect(second.services.ledger.findRecord('bill', BILL.id)).toMatchObject({
      amount: '40.00',
      dueDate: '2027-02-22',
    });
  });

  it.each([
    ['first', 'second', 'mine'],
    ['second', 'first', 'theirs'],
  ] as const)(
    'stays paid when the %s device deleted the payment and the edit of the %s is kept',
    async (deleter, editor, choice) => {
      const household = await createHousehold();
      const { first, second } = household;
      await commitRecords(first.services, 'bill', BILL);
      await payBill(first.services, BILL);
      await syncDevices(first, second);
      await deleteTransaction(household[deleter].services, getPaymentId(BILL));
      await editRecord(household[editor], 'transaction', getPaymentId(BILL), { note: 'By card' });
      await syncDevices(first, second);

      await resolveFirstConflict(second, choice);

      expect(second.services.ledger.findRecord('bill', BILL.id)?.dueDate).toBe('2027-02-22');
    },
  );
});

it('offers a transfer that this device made of a row that both devices imported', async () => {
  const { first, second } = await createHousehold();
  await commitRecords(first.services, 'account', buildAccount({ id: 'joint' }), buildAccount({ id: 'savings' }));
  await syncDevices(first, second);
  for (const device of [first, second]) await importText(device, buildCsv('2027-01-13,To savings,-100.00'));
  await importText(second, buildCsv('2027-01-13,From joint,100.00'), {
    accountId: 'savings',
    acceptsSuggestions: true,
  });

  await syncDevices(first, second);

  expect(second.services.sync.listConflicts()).toMatchObject([
    { mine: { record: { transfer: { accountId: 'savings', amount: '100.00' } } } },
  ]);
});

describe('a receipt', () => {
  it('is the local image after Keep mine, when both devices attached one', async () => {
    const { first, second, id } = await createHouseholdWithTransaction();
    for (const [index, device] of [first, second].entries()) {
      await setReceipt(device.services, { owner: { transactionId: id }, receipt: Uint8Array.of(index) });
      await editRecord(device, 'transaction', id, { note: `Note ${index}` });
    }
    await syncDevices(first, second);

    await resolveFirstConflict(second, 'mine');

    const { fileSystem, sync } = second.services;
    expect(await fileSystem.readFile(await sync.downloadFile(getReceiptPath(id)))).toEqual(Uint8Array.of(1));
  });

  it('that the user placed by hand survives the deletion of its transaction in a conflict', async () => {
    const { first, second, id } = await createHouseholdWithTransaction();
    const file = { path: 'receipts/holiday.pdf', content: Uint8Array.of(1) };
    await first.services.ledger.commitChanges(() => ({ message: 'Add a scan', records: [], files: [file] }));
    await editRecord(first, 'transaction', id, { receiptPath: file.path });
    await removeRecord(second, 'transaction', id);
    await syncDevices(first, second);

    await resolveFirstConflict(second, 'mine');

    expect(await second.services.ledger.findBlobId(file.path)).toBeDefined();
  });
});
