import { strToU8, zipSync } from 'fflate';
import fs from 'node:fs';
import { join } from 'node:path';

import { exportBackup } from '../../src/domain/backup/exportBackup';
import type { DisplayNames } from '../../src/domain/backup/exportTransactions';
import { readBackup } from '../../src/domain/backup/readBackup';
import { restoreBackup } from '../../src/domain/backup/restoreBackup';
import type { PickedFile } from '../../src/domain/platform/documents';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import type { TestDevice } from './createTestDevice';

export function buildPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

/** An object is written as JSON. */
export function buildZip(contentByPath: Record<string, string | object>): Uint8Array {
  const entries = Object.entries(contentByPath).map(([path, content]) => [
    path,
    strToU8(typeof content === 'string' ? content : JSON.stringify(content)),
  ]);
  return zipSync(Object.fromEntries(entries));
}

export function getSharedBytes({ adapters }: TestDevice): Uint8Array {
  return adapters.documents.sharedFiles.at(-1)!.bytes;
}

/** Returns the path of a new file, for a program to read. */
export function writeTemporaryFile(name: string, bytes: Uint8Array): string {
  const path = join(createTemporaryDirectory(), name);
  fs.writeFileSync(path, bytes);
  return path;
}

export async function exportZip(device: TestDevice): Promise<Uint8Array> {
  await exportBackup(device.services);
  return getSharedBytes(device);
}

export function readZip({ services }: TestDevice, zip: Uint8Array) {
  return readBackup(services, buildPickedFile('backup.zip', zip));
}

export async function restoreZip(device: TestDevice, zip: Uint8Array) {
  return restoreBackup(device.services, await readZip(device, zip));
}

export function getStoredNames({ services: { ledger } }: TestDevice): DisplayNames {
  return {
    getAccountName: (id) => ledger.findRecord('account', id)?.name ?? 'Unknown account',
    getCategoryLabel: (id) => ledger.findRecord('category', id ?? '') ?? { name: 'No category' },
  };
}
