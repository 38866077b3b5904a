import { DAY_IN_MS, toLocalDate } from '../dates/calendar';
import type { Services } from '../services';
import type { Draft } from './draft';

export const EXPIRY_DAY_COUNT = 30;
/** The drafts list shows the time left from this many days before expiry. */
export const EXPIRY_WARNING_DAY_COUNT = 7;

/** Returns a new draft without storing it. */
export function buildDraft(
  { clock, cryptography }: Pick<Services, 'clock' | 'cryptography'>,
  fields: Pick<Draft, 'input'> & Partial<Draft>,
): Draft {
  const now = clock.getNow();
  const createdAt = now.toISOString();
  const id = cryptography.createId();
  return {
    id,
    parsed: {},
    edits: {},
    status: 'ready',
    captureDate: toLocalDate(now),
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Adds `edits` to the stored draft. A manual entry is first stored here, so an untouched form leaves no draft. */
export function saveDraftEdits(
  { clock, drafts }: Pick<Services, 'clock' | 'drafts'>,
  { draft, edits }: { draft: Draft; edits: Draft['edits'] },
): void {
  const current = drafts.findDraft(draft.id) ?? draft;
  drafts.putDraft({ ...current, edits: { ...current.edits, ...edits }, updatedAt: clock.getNow().toISOString() });
}

/** Deletes the draft with its media. */
export async function discardDraft(
  { drafts, fileSystem }: Pick<Services, 'drafts' | 'fileSystem'>,
  id: string,
): Promise<void> {
  const draft = drafts.findDraft(id);
  for (const path of [draft?.imagePath, draft?.audioPath]) if (path) await fileSystem.deletePath(path);
  drafts.removeDraft(id);
}

/** A started day counts as one; zero or less means expired. */
export function countDaysUntilExpiry({ updatedAt }: Draft, now: Date): number {
  return Math.ceil((Date.parse(updatedAt) - now.getTime()) / DAY_IN_MS) + EXPIRY_DAY_COUNT;
}

export async function deleteExpiredDrafts(services: Pick<Services, 'clock' | 'drafts' | 'fileSystem'>): Promise<void> {
  for (const draft of services.drafts.getState().drafts) {
    if (countDaysUntilExpiry(draft, services.clock.getNow()) <= 0) await discardDraft(services, draft.id);
  }
}
