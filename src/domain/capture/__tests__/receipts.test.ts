import { createFakeImages } from '../../../../dev/fakes/createFakeImages';
import { SAMPLE_JPEG } from '../../../../dev/fakes/sampleJpeg';
import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { addReceiptTransaction } from '../../../../test/fakeRemote/householdRecords';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { runGit } from '../../../../test/utils/git';
import { fileTransaction, getCashAccountId } from '../../../../test/utils/records';
import { concatBytes } from '../../../data/bytes';
import { DRAFT_MEDIA_DIRECTORY } from '../../drafts/draftMedia';
import { fileDraft } from '../../drafts/fileDraft';
import { buildDraft } from '../../drafts/manageDrafts';
import { undoCommit } from '../../ledger/undoCommit';
import { capturePhoto, captureVoice } from '../captureDrafts';
import { encodeReceipt, MAX_RECEIPT_BYTE_COUNT, toJpegDataUri } from '../encodeReceipt';
import { loadReceiptUri, setReceipt } from '../receipts';

const OTHER_JPEG = concatBytes([SAMPLE_JPEG, Uint8Array.of(0)]);
const OVERSIZED_JPEG = concatBytes([SAMPLE_JPEG, new Uint8Array(MAX_RECEIPT_BYTE_COUNT)]);

function listLastChanges(ledgerDirectory) {
  return runGit(ledgerDirectory, 'log', '-1', '--name-status', '--format=').split('\n');
}

describe('encoding', () => {
  async function encodePhoto(encoder, images = createFakeImages()) {
    images.setEncoder(encoder);
    return encodeReceipt({ images }, await images.takePhoto());
  }

  it('removes Exif, IPTC and comment segments', async () => {
    const metadata = [0xe1, 0xed, 0xfe].map((marker) => Uint8Array.of(0xff, marker, 0, 5, 71, 80, 83));
    const jpeg = concatBytes([SAMPLE_JPEG.subarray(0, 2), ...metadata, SAMPLE_JPEG.subarray(2)]);

    expect(await encodePhoto(() => jpeg)).toEqual(SAMPLE_JPEG);
  });

  it('shrinks from 1600 pixels until the receipt fits', async () => {
    const encoder = jest.fn((_bytes, { maxDimension }) => (maxDimension > 1200 ? OVERSIZED_JPEG : SAMPLE_JPEG));

    expect(await encodePhoto(encoder)).toEqual(SAMPLE_JPEG);
    expect(encoder.mock.calls.map(([, options]) => options.maxDimension)).toEqual([1600, 1600, 1600, 1200]);
  });

  it.each([
    ['imageTooLarge', OVERSIZED_JPEG],
    ['imageUnreadable', SAMPLE_JPEG.subarray(0, 30)],
  ])('deletes the temporary image after %s', async (reason, jpeg) => {
    const images = createFakeImages();

    await expect(encodePhoto(() => jpeg, images)).rejects.toMatchObject({ code: `capture.${reason}` });
    expect(images.listTemporaryUris()).toEqual([]);
  });
});

describe('a draft', () => {
  async function fileCapture(captureMedia) {
    const { services, ledgerDirectory } = await createTestDevice();
    const draft = await captureMedia(services, SAMPLE_JPEG);
    const fields = { date: '2027-01-19', payee: '', amount: '-4.00', currency: 'GBP' };
    await fileDraft(services, { draft, fields: { ...fields, accountId: getCashAccountId(services) } });
    return { services, id: draft.id, changes: listLastChanges(ledgerDirectory) };
  }

  it('commits its receipt with the transaction', async () => {
    const { id, changes } = await fileCapture(capturePhoto);

    expect(changes).toEqual([`A\treceipts/${id}.jpg`, `A\ttransactions/2027/01/${id}.json`]);
  });

  it('deletes its audio without committing it', async () => {
    const { services, id, changes } = await fileCapture(captureVoice);

    expect(changes).toEqual([`A\ttransactions/2027/01/${id}.json`]);
    expect(await services.fileSystem.listDirectory(DRAFT_MEDIA_DIRECTORY)).toEqual([]);
  });

  it('does not queue a manual entry that gets a receipt', async () => {
    const { services } = await createTestDevice();
    const draft = buildDraft(services, { input: 'manual' });

    await setReceipt(services, { owner: { draft }, receipt: SAMPLE_JPEG });

    expect(services.drafts.findDraft(draft.id)).toMatchObject({ status: 'ready', imagePath: expect.any(String) });
  });

  it('leaves the queue when its photo is removed', async () => {
    const { services } = await createTestDevice();
    const draft = await capturePhoto(services, SAMPLE_JPEG);

    await setReceipt(services, { owner: { draft }, receipt: undefined });

    expect(services.drafts.findDraft(draft.id)).toMatchObject({ status: 'ready', imagePath: undefined });
  });

  it('deletes the file of a replaced photo', async () => {
    const { services } = await createTestDevice();
    const draft = await capturePhoto(services, SAMPLE_JPEG);

    await setReceipt(services, { owner: { draft }, receipt: OTHER_JPEG });

    expect(await services.fileSystem.readFile(draft.imagePath)).toBeUndefined();
  });
});

describe('a transaction', () => {
  async function attachReceipt() {
    const device = await createTestDevice();
    const { id } = await fileTransaction(device.services);
    const owner = { transactionId: id };
    await setReceipt(device.services, { owner, receipt: SAMPLE_JPEG });
    return { ...device, id, owner };
  }

  it('shows the new receipt after a replacement', async () => {
    const { services, owner } = await attachReceipt();

    await setReceipt(services, { owner, receipt: OTHER_JPEG });

    expect(await loadReceiptUri(services, owner)).toBe(toJpegDataUri(OTHER_JPEG));
  });

  it('removes the file and the path in one commit', async () => {
    const { services, ledgerDirectory, id, owner } = await attachReceipt();

    await setReceipt(services, { owner, receipt: undefined });

    expect(listLastChanges(ledgerDirectory)).toEqual([`D\treceipts/${id}.jpg`, `M\ttransactions/2027/01/${id}.json`]);
  });

  it('restores a removed receipt on Undo', async () => {
    const { services, owner } = await attachReceipt();

    await undoCommit(services, await setReceipt(services, { owner, receipt: undefined }));

    expect(await loadReceiptUri(services, owner)).toBe(toJpegDataUri(SAMPLE_JPEG));
  });

  it("downloads another device's receipt once it is online", async () => {
    const { first, second } = await createHousehold();
    const { id: transactionId, content } = await addReceiptTransaction(first);
    await syncDevices(first, second);
    second.adapters.network.setOnline(false);
    await expect(loadReceiptUri(second.services, { transactionId })).rejects.toMatchObject({ code: 'sync.offline' });

    second.adapters.network.setOnline(true);

    expect(await loadReceiptUri(second.services, { transactionId })).toBe(toJpegDataUri(content));
  });
});
