import { getRecord, putRecord } from '../ledger/changes';
import type { LedgerCommit } from '../ledger/ledger';
import type { Services } from '../services';
import type { CategoryFields } from './categoryForm';

/** Creates or updates the category with `id`. */
export function saveCategory(
  { ledger }: Pick<Services, 'ledger'>,
  { id, fields }: { id: string; fields: CategoryFields },
): Promise<LedgerCommit | undefined> {
  return ledger.commitChanges(() => {
    const original = ledger.findRecord('category', id);
    return {
      message: `${original ? 'Edit' : 'Add'} category ${fields.name}`,
      records: [putRecord('category', { id, ...original, ...fields })],
    };
  });
}

/** Unarchiving removes the field, so that an untouched default category has its original bytes again. */
export function setCategoryArchived(
  { ledger }: Pick<Services, 'ledger'>,
  { id, archived }: { id: string; archived: boolean },
): Promise<LedgerCommit | undefined> {
  return ledger.commitChanges(() => {
    const category = getRecord(ledger, 'category', id);
    return {
      message: `${archived ? 'Archive' : 'Unarchive'} category ${category.name}`,
      records: [putRecord('category', { ...category, archived: archived || undefined })],
    };
  });
}
