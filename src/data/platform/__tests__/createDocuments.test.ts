import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDocuments } from '../createDocuments';
import { createFileSystem } from '../createFileSystem';
import { CACHE_FILE_BYTES, writeCacheFile } from './writeCacheFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileSystem = createFileSystem();
const documents = createDocuments(fileSystem);

async function pickStatement() {
  const copy = writeCacheFile('copy.csv');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ name: 'May.csv', uri: copy.uri }] });
  return { copy, pickedFile: await documents.pickFile() };
}

it('measures a picked file whose provider reports no size', async () => {
  expect((await pickStatement()).pickedFile).toMatchObject({ name: 'May.csv', byteCount: CACHE_FILE_BYTES.length });
});

it("deletes the picker's copy after reading it", async () => {
  const { copy, pickedFile } = await pickStatement();

  await pickedFile.readBytes();

  expect(copy.exists).toBe(false);
});

it('reads a picked file a second time', async () => {
  const { pickedFile } = await pickStatement();
  await pickedFile.readBytes();

  expect(await pickedFile.readBytes()).toEqual(CACHE_FILE_BYTES);
});

it('resolves to undefined when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickFile()).toBeUndefined();
});

it('moves a printed PDF to the given path', async () => {
  const printedFile = writeCacheFile('printed.pdf');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await documents.writePdf('exports/report.pdf', '<p>Report</p>');

  expect(await fileSystem.readFile('exports/report.pdf')).toEqual(CACHE_FILE_BYTES);
  expect(printedFile.exists).toBe(false);
});

it('shares a file by its URI', async () => {
  await documents.shareFile('exports/ledger.zip', 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith(await fileSystem.getUri('exports/ledger.zip'), {
    mimeType: 'application/zip',
  });
});
