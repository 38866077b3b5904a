import { buildDefaultCategories } from '../categories/defaultCategories';
import { roundAmount } from '../money/amounts';
import { README_PATH } from '../records/paths';
import { type Account, FORMAT_VERSION } from '../records/schemas';
import type { Services } from '../services';
import { NO_CHANGES, putRecord } from './changes';
import { LEDGER_README } from './readme';

const DEFAULT_ACCOUNT_NAME = 'Cash';

export function buildCashAccount(id: string, currency: string): Account {
  return {
    id,
    name: DEFAULT_ACCOUNT_NAME,
    type: 'cash',
    currency,
    openingBalance: roundAmount('0', currency),
    archived: false,
  };
}

/** Such a name is translated on screen. */
export function hasDefaultAccountName({ name, type }: Account): boolean {
  return type === 'cash' && name === DEFAULT_ACCOUNT_NAME;
}

/** Writes `ledger.json`, and the default categories, a Cash account and a README where the repository has none. */
export async function initializeLedger(
  { cryptography, ledger }: Pick<Services, 'cryptography' | 'ledger'>,
  homeCurrency: string,
): Promise<void> {
  await ledger.commitChanges(async () => {
    if (ledger.isCreated()) return NO_CHANGES;
    const categories = ledger.listRecords('category').length > 0 ? [] : buildDefaultCategories();
    const accounts =
      ledger.listRecords('account').length > 0 ? [] : [buildCashAccount(cryptography.createId(), homeCurrency)];
    const hasReadme = await ledger.findBlobId(README_PATH);
    return {
      message: 'Create the ledger',
      records: [
        putRecord('settings', { formatVersion: FORMAT_VERSION, homeCurrency }),
        ...categories.map((category) => putRecord('category', category)),
        ...accounts.map((account) => putRecord('account', account)),
      ],
      files: hasReadme ? [] : [{ path: README_PATH, content: new TextEncoder().encode(LEDGER_README) }],
    };
  });
}
