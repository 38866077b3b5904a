import { SAMPLE_JPEG } from '../../../../dev/fakes/sampleJpeg';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { commitRecords, fileTransaction, getCashAccountId, submitEdit } from '../../../../test/utils/records';
import { fileDraft } from '../../drafts/fileDraft';
import { buildDraft } from '../../drafts/manageDrafts';
import { undoCommit } from '../../ledger/undoCommit';
import { deleteTransaction } from '../editTransactions';

it('makes no commit for a form that was saved unchanged', async () => {
  const { services, adapters } = await createTestDevice();
  const original = await fileTransaction(services);
  adapters.clock.advanceTime(60_000);

  await expect(submitEdit(services, original, {})).resolves.toBeUndefined();
});

it('clears a field that the user emptied', async () => {
  const { services } = await createTestDevice();
  const original = await fileTransaction(services, { note: 'Milk' });

  await submitEdit(services, original, { note: '' });

  expect(services.ledger.findRecord('transaction', original.id)).not.toHaveProperty('note');
});

it('keeps a change that arrived while the form was open', async () => {
  const { services } = await createTestDevice();
  const original = await fileTransaction(services);
  await submitEdit(services, original, { amount: '42' });

  await submitEdit(services, original, { note: 'Milk' });

  expect(services.ledger.findRecord('transaction', original.id)).toMatchObject({
    amount: '-42.00',
    homeAmount: '-42.00',
    note: 'Milk',
  });
});

it('refuses an edit of a transaction that was deleted meanwhile', async () => {
  const { services } = await createTestDevice();
  const original = await fileTransaction(services);
  await deleteTransaction(services, original.id);

  await expect(submitEdit(services, original, { note: 'Milk' })).rejects.toMatchObject({
    code: 'ledger.recordMissing',
  });
});

it('restores a deleted transaction with its receipt on Undo', async () => {
  const { services } = await createTestDevice();
  await services.fileSystem.writeFile('photo.jpg', SAMPLE_JPEG);
  const draft = buildDraft(services, { input: 'photo', imagePath: 'photo.jpg' });
  const fields = {
    date: '2027-01-19',
    payee: 'Deli',
    amount: '-4.00',
    currency: 'GBP',
    accountId: getCashAccountId(services),
  };
  await fileDraft(services, { draft, fields });

  await undoCommit(services, await deleteTransaction(services, draft.id));

  const { receiptPath } = services.ledger.findRecord('transaction', draft.id);
  expect([...(await services.fileSystem.readFile(`ledger/${receiptPath}`))]).toEqual([...SAMPLE_JPEG]);
});

it('skips, on Undo, a record that changed since', async () => {
  const { services } = await createTestDevice();
  const original = await fileTransaction(services);
  const commit = await submitEdit(services, original, { payee: 'Deli' });
  await commitRecords(services, 'transaction', { ...original, payee: 'Bakery' });

  await expect(undoCommit(services, commit)).resolves.toEqual({ skippedCount: 1 });

  expect(services.ledger.findRecord('transaction', original.id).payee).toBe('Bakery');
});
