import { SAMPLE_JPEG } from '../../../../dev/fakes/sampleJpeg';
import { createReaderDevice, startQueue, waitForIdleQueue, waitUntil } from '../../../../test/utils/readerDevices';
import { SAMPLE_ANSWER } from '../../../../test/utils/readerServer';
import { buildAccount, commitRecords, fileTransaction, getCashAccountId } from '../../../../test/utils/records';
import { fileDraft } from '../../drafts/fileDraft';
import { getDraftFormValues, listMissingFields } from '../../drafts/getDraftFormValues';
import { discardDraft, saveDraftEdits } from '../../drafts/manageDrafts';
import { capturePhoto, captureText } from '../captureDrafts';
import { parseReaderAnswer } from '../readerAnswer';
import { setReceipt } from '../receipts';

/** Resolves while the agent holds the request for the draft. */
async function startRead(createDraft = (services) => capturePhoto(services, SAMPLE_JPEG)) {
  const { server, services } = await createReaderDevice({ hasAgent: true });
  const sendReply = server.deferReply('/agent');
  startQueue(services);
  const draft = await createDraft(services);
  await waitUntil(() => server.listRequests('/agent').length > 0);

  function finishRead(answer = SAMPLE_ANSWER) {
    sendReply({ body: answer });
    return waitForIdleQueue(services);
  }

  const getValues = (readDraft) => getDraftFormValues(services, { draft: readDraft, decimalMark: '.' });
  return { server, services, draft, finishRead, getValues };
}

describe('validation', () => {
  it.each([
    ['amount', -18.5],
    ['amount', '1,850.00'],
    ['amount', '-18.505'],
    ['amount', '0.00'],
    ['amount', '1e9'],
    ['amount', '-99999999999.00'],
    ['currency', 'EURO'],
    ['payee', 'x'.repeat(201)],
    ['payee', 'Shop\u202Egpj'],
    ['payee', { name: 'Shop' }],
    ['date', '2027-02-30'],
    ['date', '2099-01-01'],
  ])('drops only the %s when it is %j', (name, value) => {
    const fields = parseReaderAnswer({ ...SAMPLE_ANSWER, [name]: value }, '2027-01-19');

    expect(fields).toEqual({ ...SAMPLE_ANSWER, [name]: undefined });
  });

  it('ignores unknown fields', () => {
    expect(parseReaderAnswer({ ...SAMPLE_ANSWER, note: 'x', isRefund: true }, '2027-01-19')).toEqual(SAMPLE_ANSWER);
  });

  it('highlights the currency of a receipt with no symbol', async () => {
    const { finishRead } = await startRead();

    const draft = await finishRead({ ...SAMPLE_ANSWER, amount: '-4200', currency: null });

    expect(listMissingFields(draft)).toEqual(['currency', 'categoryId']);
  });

  it('highlights the empty amount of a receipt with no total', async () => {
    const { finishRead, getValues } = await startRead();

    const draft = await finishRead({ ...SAMPLE_ANSWER, amount: null });

    expect(getValues(draft).amount).toBe('');
    expect(listMissingFields(draft)).toEqual(['amount', 'categoryId']);
  });
});

describe('a late answer', () => {
  it('fills only the fields that were not edited', async () => {
    const { services, draft, finishRead, getValues } = await startRead();
    saveDraftEdits(services, { draft, edits: { payee: 'Mine' } });

    expect(getValues(await finishRead())).toMatchObject({ payee: 'Mine', amount: '18.50', currency: 'EUR' });
  });

  it('keeps the currency and the sign of a typed amount', async () => {
    const { services, draft, finishRead, getValues } = await startRead();
    saveDraftEdits(services, { draft, edits: { amount: '16' } });

    const values = getValues(await finishRead({ ...SAMPLE_ANSWER, amount: '18.50' }));

    expect(values).toMatchObject({ type: 'expense', amount: '16', currency: 'GBP' });
  });

  it('keeps the currency of a typed amount when the payee suggests a foreign account', async () => {
    const { services, draft, finishRead, getValues } = await startRead();
    await commitRecords(services, 'account', buildAccount({ id: 'euro', currency: 'EUR' }));
    await fileTransaction(services, { ...SAMPLE_ANSWER, accountId: 'euro' });
    await fileTransaction(services);
    saveDraftEdits(services, { draft, edits: { amount: '16' } });

    expect(getValues(await finishRead())).toMatchObject({ accountId: 'euro', currency: 'GBP' });
  });

  it('keeps the amount and the currency of a typed phrase', async () => {
    const parsed = { amount: '-4.00', currency: 'GBP', date: '2027-01-10' };
    const { finishRead } = await startRead((services) => captureText(services, { text: '4 on the 10th', parsed }));

    expect((await finishRead()).parsed).toEqual({ ...parsed, payee: SAMPLE_ANSWER.payee });
  });

  it.each([
    ['discarded', (services, draft) => discardDraft(services, draft.id)],
    [
      'filed',
      (services, draft) =>
        fileDraft(services, { draft, fields: { ...SAMPLE_ANSWER, accountId: getCashAccountId(services) } }),
    ],
  ])('does not restore a %s draft', async (_name, removeDraft) => {
    const { services, draft, finishRead } = await startRead();
    await removeDraft(services, draft);
    const laterDraft = await capturePhoto(services, SAMPLE_JPEG);

    await finishRead();

    expect(services.drafts.getState().drafts).toMatchObject([{ id: laterDraft.id, status: 'ready' }]);
  });

  it('is ignored once the photo was replaced', async () => {
    const { server, services, draft, finishRead } = await startRead();
    server.setReply('/agent', { body: { ...SAMPLE_ANSWER, payee: 'Second photo' } });
    await setReceipt(services, { owner: { draft }, receipt: SAMPLE_JPEG });

    expect((await finishRead()).parsed.payee).toBe('Second photo');
  });
});
