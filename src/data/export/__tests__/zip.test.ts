import { zipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { buildZip, writeTemporaryFile } from '../../../../test/utils/backups';
import { createTestAdapters } from '../../../../test/utils/createTestAdapters';
import { MAX_ENTRY_COUNT } from '../../../domain/backup/limits';
import { decodeText, encodeText } from '../../bytes';
import { listZipEntries } from '../zipReader';
import { createZipWriter } from '../zipWriter';

const MEGABYTE = 1024 * 1024;
const HEADER_SIGNATURE = 'PK\x01\x02';
const FIELD_OFFSETS = { flags: 8, crc32: 16, byteCount: 24 };

function createWriter() {
  const { directory, fileSystem } = createTestAdapters();
  return { path: join(directory, 'test.zip'), writer: createZipWriter(fileSystem, 'test.zip', new Date(2027, 0, 19)) };
}

/** Overwrites one field of every central directory header. */
function setHeaderField(zip: Uint8Array, field: keyof typeof FIELD_OFFSETS, value: number): Uint8Array {
  const buffer = Buffer.from(zip);
  for (
    let offset = buffer.indexOf(HEADER_SIGNATURE);
    offset >= 0;
    offset = buffer.indexOf(HEADER_SIGNATURE, offset + 1)
  ) {
    buffer.writeUInt32LE(value, offset + FIELD_OFFSETS[field]);
  }
  return buffer;
}

async function readTexts(zip: Uint8Array) {
  const entries = await listZipEntries(zip);
  return Promise.all(entries.map(async ({ path, readBytes }) => [path, decodeText(await readBytes())]));
}

describe('a zip of more than 65,535 entries', () => {
  const entryCount = 66_000;
  let zipPath: string;

  beforeAll(async () => {
    const { path, writer } = createWriter();
    for (let index = 0; index < entryCount; index++) await writer.addFile(String(index), new Uint8Array(1));
    await writer.finishZip();
    zipPath = path;
  });

  it('opens in unzip', () => {
    expect(execFileSync('unzip', ['-tq', zipPath], { encoding: 'utf8' })).toContain('No errors detected');
  });

  it('is read back whole', async () => {
    expect(await listZipEntries(fs.readFileSync(zipPath))).toHaveLength(entryCount);
  });

  it('is refused if it states more entries than the limit', async () => {
    const zip = fs.readFileSync(zipPath);
    zip.writeUInt32LE(MAX_ENTRY_COUNT + 1, zip.lastIndexOf('PK\x06\x06') + 32);

    await expect(listZipEntries(zip)).rejects.toMatchObject({ code: 'backup.tooManyEntries' });
  });
});

it('writes entries to disk before the zip is finished', async () => {
  const { path, writer } = createWriter();

  for (let index = 0; index < 5; index++) await writer.addFile(`${index}.jpg`, new Uint8Array(MEGABYTE));

  expect(fs.statSync(path).size).toBeGreaterThan(5 * MEGABYTE);
});

it('reads back an empty file and a name that is not ASCII', async () => {
  const { path, writer } = createWriter();
  await writer.addFile('.gitkeep', new Uint8Array());
  await writer.addFile('notes/café.txt', encodeText('crème'));
  await writer.finishZip();

  expect(await readTexts(fs.readFileSync(path))).toEqual([
    ['.gitkeep', ''],
    ['notes/café.txt', 'crème'],
  ]);
});

it.each(['-0', '-9', '-fz'])('reads a file made by zip %s', async (option) => {
  const text = 'ledger '.repeat(20_000);
  const directory = dirname(writeTemporaryFile('a.txt', encodeText(text)));
  execFileSync('zip', [option, 'a.zip', 'a.txt'], { cwd: directory });

  expect(await readTexts(fs.readFileSync(join(directory, 'a.zip')))).toEqual([['a.txt', text]]);
});

it.each([
  ['a size smaller than its content', 'byteCount', 10, 'damagedEntry'],
  ['a size larger than its content', 'byteCount', 2 * MEGABYTE, 'damagedEntry'],
  ['a wrong checksum', 'crc32', 1, 'damagedEntry'],
  ['a size over the limit', 'byteCount', 51 * MEGABYTE, 'entryTooLarge'],
  ['a password', 'flags', 1, 'unsupportedZip'],
] as const)('refuses an entry with %s', async (_, field, value, reason) => {
  const zip = setHeaderField(zipSync({ 'a.bin': new Uint8Array(MEGABYTE) }), field, value);

  await expect(readTexts(zip)).rejects.toMatchObject({ code: `backup.${reason}` });
});

it('refuses entries that together exceed the size limit, before unpacking any', async () => {
  const zip = buildZip(Object.fromEntries(Array.from({ length: 11 }, (_, index) => [`${index}.bin`, 'a'])));

  await expect(listZipEntries(setHeaderField(zip, 'byteCount', 50 * MEGABYTE))).rejects.toMatchObject({
    code: 'backup.tooLarge',
    details: { limit: 500 },
  });
});

it('refuses every truncation of a zip', async () => {
  const zip = buildZip({ 'a.txt': 'ledger' });

  for (let byteCount = 0; byteCount < zip.length; byteCount++) {
    await expect(readTexts(zip.slice(0, byteCount))).rejects.toMatchObject({ code: 'backup.notZip' });
  }
});

it('never returns other content after one byte of a zip is changed', async () => {
  const zip = buildZip({ 'a.txt': 'ledger' });

  for (let offset = 0; offset < zip.length; offset++) {
    const result = await readTexts(zip.map((byte, index) => (index === offset ? byte ^ 0xff : byte))).then(
      (texts) => texts[0]?.[1],
      (error) => error.code,
    );
    expect(result).toMatch(/^(ledger|backup\.\w+)$/);
  }
});
