import type { Account } from '../../src/domain/records/schemas';
import { commitImport, type ImportDecisions, NO_DECISIONS } from '../../src/domain/statements/import/commitImport';
import { previewImport } from '../../src/domain/statements/import/previewImport';
import { chooseAccount, readStatement } from '../../src/domain/statements/import/readStatement';
import { buildPickedFile } from './backups';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { buildAccount, commitRecords } from './records';

/** A device with the accounts `joint` and `savings`. */
export async function createImportDevice(jointFields?: Partial<Account>): Promise<TestDevice> {
  const device = await createTestDevice();
  const savings = buildAccount({ id: 'savings', name: 'Savings' });
  await commitRecords(device.services, 'account', buildAccount({ id: 'joint', ...jointFields }), savings);
  return device;
}

export function buildCsv(...rows: string[]): string {
  return ['Date,Description,Amount', ...rows].join('\n');
}

/** Reads `text`, and sends its only section to `accountId`. */
export async function readText({ services }: TestDevice, text: string, accountId = 'joint') {
  const reading = await readStatement(services, buildPickedFile('statement.csv', new TextEncoder().encode(text)));
  return chooseAccount(services, reading, { label: '', accountId });
}

export async function previewText(
  device: TestDevice,
  text: string,
  { accountId = 'joint', createsCategories = true } = {},
) {
  return previewImport(device.services, { ...(await readText(device, text, accountId)), createsCategories });
}

export async function importText(
  device: TestDevice,
  text: string,
  options: Parameters<typeof previewText>[2] & Partial<ImportDecisions> & { acceptsSuggestions?: boolean } = {},
) {
  const preview = await previewText(device, text, options);
  const acceptedKeys = new Set(options.acceptsSuggestions ? preview.suggestions.map(({ key }) => key) : []);
  return commitImport(device.services, { preview, decisions: { ...NO_DECISIONS, acceptedKeys, ...options } });
}

/** Oldest first. */
export function listTransactionRecords({ services }: TestDevice) {
  const items = services.transactions.listTransactions({ filter: {}, limit: 1_000 }).reverse();
  return items.map(({ id }) => services.ledger.findRecord('transaction', id)!);
}
