import { SAMPLE_JPEG } from '../../../../dev/fakes/sampleJpeg';
import { createTestDevice, launchDevice } from '../../../../test/utils/createTestDevice';
import { buildAccount, commitRecords, fileTransaction, getCashAccountId } from '../../../../test/utils/records';
import { getDefaultCategoryId } from '../../categories/defaultCategories';
import { DAY_IN_MS } from '../../dates/calendar';
import { fileDraft } from '../fileDraft';
import { getDraftFormValues, listMissingFields } from '../getDraftFormValues';
import { buildDraft, deleteExpiredDrafts, saveDraftEdits } from '../manageDrafts';

async function createStoredDraft(fields = {}) {
  const device = await createTestDevice();
  const draft = buildDraft(device.services, {
    input: 'text',
    parsed: { amount: '-4.00', payee: 'corner shop' },
    ...fields,
  });
  device.services.drafts.putDraft(draft);
  const getValues = () =>
    getDraftFormValues(device.services, { draft: device.services.drafts.findDraft(draft.id), decimalMark: '.' });
  return { ...device, draft, getValues };
}

it('files once when a draft is filed twice', async () => {
  const { services, draft } = await createStoredDraft();
  const fields = {
    date: '2027-01-19',
    payee: '',
    amount: '-4.00',
    currency: 'GBP',
    accountId: getCashAccountId(services),
  };

  await Promise.all([fileDraft(services, { draft, fields }), fileDraft(services, { draft, fields })]);

  expect(services.transactions.countTransactions({})).toBe(1);
});

it("suggests the spelling, category and account from the payee's history", async () => {
  const { services, getValues } = await createStoredDraft();
  const history = { payee: 'Corner Shop', accountId: 'visa', categoryId: getDefaultCategoryId('groceries') };
  await commitRecords(services, 'account', buildAccount({ id: 'visa' }));
  await fileTransaction(services, history);

  expect(getValues()).toMatchObject(history);
});

it('does not suggest an archived account', async () => {
  const { services, getValues } = await createStoredDraft();
  await commitRecords(services, 'account', buildAccount({ id: 'old', archived: true }));
  await fileTransaction(services, { accountId: 'old' });

  expect(getValues().accountId).toBe(getCashAccountId(services));
});

it("takes the chosen account's currency when none was read", async () => {
  const { services, getValues } = await createStoredDraft({ edits: { accountId: 'euro' } });
  await commitRecords(services, 'account', buildAccount({ id: 'euro', currency: 'EUR' }));

  expect(getValues().currency).toBe('EUR');
});

it("prefers the user's edit to a reader's answer", async () => {
  const { getValues } = await createStoredDraft({ edits: { amount: '5' } });

  expect(getValues().amount).toBe('5');
});

it('lists the fields that were neither read nor edited', async () => {
  const { draft } = await createStoredDraft({ edits: { date: '2027-01-18' } });

  expect(listMissingFields(draft)).toEqual(['currency', 'categoryId']);
});

it('keeps edits across a restart', async () => {
  const { adapters, services, draft } = await createStoredDraft();
  saveDraftEdits(services, { draft, edits: { note: 'Milk' } });

  const restarted = await launchDevice(adapters);

  expect(restarted.services.drafts.findDraft(draft.id).edits).toEqual({ note: 'Milk' });
});

it('deletes a draft and its media after 30 untouched days', async () => {
  const { adapters, services } = await createStoredDraft({ imagePath: 'photo.jpg' });
  await services.fileSystem.writeFile('photo.jpg', SAMPLE_JPEG);
  adapters.clock.advanceTime(30 * DAY_IN_MS);

  await deleteExpiredDrafts(services);

  expect(services.drafts.getState().drafts).toEqual([]);
  expect(await services.fileSystem.readFile('photo.jpg')).toBeUndefined();
});

it('counts the 30 days from the last edit', async () => {
  const { adapters, services, draft } = await createStoredDraft();
  adapters.clock.advanceTime(DAY_IN_MS);
  saveDraftEdits(services, { draft, edits: { note: 'Milk' } });
  adapters.clock.advanceTime(30 * DAY_IN_MS - 1);

  await deleteExpiredDrafts(services);

  expect(services.drafts.findDraft(draft.id)).toBeDefined();
});
