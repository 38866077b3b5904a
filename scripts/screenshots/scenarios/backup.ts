import { strToU8, zipSync } from 'fflate';

import { getRecordPath } from '../../../src/domain/records/paths';
import { serializeRecord } from '../../../src/domain/records/recordFiles';
import type { RecordKind } from '../../../src/domain/records/schemas';
import type { BrowserDevice } from '../../../test/browser/harness/openDevice';
import { generateLedger } from '../../../dev/sampleLedger/generateLedger';
import { pickFile } from '../pickFile';
import type { Scenario } from '../scenario';

const BACKUP_NAME = 'counterfoil-2027-01-12.zip';

function buildBackup(homeCurrency: string): Uint8Array {
  const records = { ...generateLedger(240, 1), settings: [{ formatVersion: 1, homeCurrency }] };
  const files: Record<string, Uint8Array> = {
    'accounts/old.json': strToU8('{'),
    'bills/gym.json': strToU8('{"id": "gym"}'),
  };
  for (const kind of Object.keys(records) as RecordKind[]) {
    for (const record of records[kind]) files[getRecordPath(kind, record)] = strToU8(serializeRecord(kind, record));
  }
  return zipSync(files);
}

async function pickFromSettings(device: BrowserDevice, content: string | Uint8Array): Promise<void> {
  await device.tap('Settings');
  await device.tap(/^Restore a backup/);
  await pickFile(device, BACKUP_NAME, content);
}

export const scenarios: Scenario[] = [
  {
    name: 'backup-export',
    startState: 'emptyLedger',
    async runSteps({ tap, waitForText }) {
      await tap('Settings');
      await tap(/^Export,/);
      await waitForText('Full backup');
    },
  },
  {
    name: 'backup-export-missing',
    startState: 'emptyLedger',
    async runSteps({ runSetUp, tap, waitForText }) {
      await runSetUp('backup.addMissingReceipt');
      await tap('Settings');
      await tap(/^Export,/);
      await tap(/^Full backup/);
      await waitForText('Export the rest');
    },
  },
  {
    name: 'backup-restore',
    startState: 'fresh',
    async runSteps({ tap, waitForText }) {
      await tap(/^Restore/);
      await waitForText('Bring your ledger back');
    },
  },
  {
    name: 'backup-restore-preview',
    startState: 'fresh',
    async runSteps(device) {
      await device.tap(/^Restore/);
      await pickFile(device, BACKUP_NAME, buildBackup('GBP'));
      await device.waitForText('Will be added');
    },
  },
  {
    name: 'backup-restore-merge',
    startState: 'sampleLedger',
    async runSteps(device) {
      await pickFromSettings(device, buildBackup('EUR'));
      await device.waitForText('Will be added');
    },
  },
  {
    name: 'backup-restore-problems',
    startState: 'emptyLedger',
    async runSteps(device) {
      await pickFromSettings(device, buildBackup('GBP'));
      await device.tap(/^2 files can’t be used/);
      await device.waitForText('It is not valid JSON');
    },
  },
  {
    name: 'backup-restore-refused',
    startState: 'emptyLedger',
    async runSteps(device) {
      await pickFromSettings(device, 'Not a zip');
      await device.waitForText('That file can’t be used');
    },
  },
];
