import type { Draft } from '../drafts/draft';
import { buildDraft } from '../drafts/manageDrafts';
import type { DecimalMark } from '../money/parseAmount';
import type { Bill } from '../records/schemas';
import { isSameValue } from '../records/userFields';
import type { Services } from '../services';
import { toBillFormValues } from './billForm';

/** Returns the stored draft for the bill's current occurrence, or else a new, prefilled one. */
export function getPaymentDraft(
  services: Pick<Services, 'clock' | 'cryptography' | 'drafts' | 'ledger'>,
  { bill, decimalMark }: { bill: Bill; decimalMark: DecimalMark },
): Draft {
  const { drafts, ledger } = services;
  const occurrence = { id: bill.id, dueDate: bill.dueDate };
  const storedDraft = drafts.getState().drafts.find((draft) => isSameValue(draft.bill, occurrence));
  if (storedDraft) return storedDraft;

  function isSelectable(kind: 'account' | 'category', id: string): boolean {
    const record = ledger.findRecord(kind, id);
    return record !== undefined && !record.archived;
  }

  const { accountId, amount, categoryId, currency, payee } = toBillFormValues(bill, decimalMark);
  const edits: Draft['edits'] = { amount, currency, payee };
  if (isSelectable('account', accountId)) edits.accountId = accountId;
  if (isSelectable('category', categoryId)) edits.categoryId = categoryId;
  return buildDraft(services, { input: 'manual', edits, bill: occurrence });
}
