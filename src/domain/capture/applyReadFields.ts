import type { Draft, ParsedFields } from '../drafts/draft';
import { getDraftFormValues } from '../drafts/getDraftFormValues';
import type { Services } from '../services';

/** A reader only fills what the local parser left out. That parser's currency and date may be defaults. */
function completePhrase({ parsed, captureDate }: Draft, fields: ParsedFields): ParsedFields {
  return {
    ...parsed,
    amount: parsed.amount ?? fields.amount,
    currency: parsed.amount ? parsed.currency : (fields.currency ?? parsed.currency),
    payee: parsed.payee ?? fields.payee,
    date: parsed.date === captureDate ? (fields.date ?? captureDate) : parsed.date,
  };
}

/**
 * Returns `draft` with a reader's `fields`. If the user has typed an amount, its sign and currency stay as they were
 * shown, also where the payee that was read suggests an account in another currency.
 */
export function applyReadFields(
  services: Pick<Services, 'ledger' | 'transactions'>,
  draft: Draft,
  fields: ParsedFields,
): Draft {
  const parsed = draft.input === 'text' ? completePhrase(draft, fields) : fields;
  if (!draft.edits.amount) return { ...draft, parsed, status: 'ready' };

  const { amount, currency } = draft.parsed;
  const readDraft: Draft = { ...draft, parsed: { ...parsed, amount, currency }, status: 'ready' };
  const getShownCurrency = (version: Draft): string =>
    getDraftFormValues(services, { draft: version, decimalMark: '.' }).currency;
  const shownCurrency = getShownCurrency(draft);
  if (getShownCurrency(readDraft) === shownCurrency) return readDraft;
  return { ...readDraft, edits: { ...draft.edits, currency: shownCurrency } };
}
