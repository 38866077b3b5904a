import { DAY_IN_MS, toLocalDate } from '../dates/calendar';
import type { Services } from '../services';
import type { Draft } from './draft';
import { listMediaPaths } from './draftMedia';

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

/**
 * Applies the user's change to the latest version of `draft`. A manual entry is first stored here, so an untouched
 * form leaves no draft. Any other draft that is not stored was filed or discarded, and stays deleted.
 */
export function editDraft(
  { clock, drafts }: Pick<Services, 'clock' | 'drafts'>,
  draft: Draft,
  getChanges: (current: Draft) => Partial<Draft>,
): void {
  const current = drafts.findDraft(draft.id) ?? (draft.input === 'manual' ? draft : undefined);
  if (current) drafts.putDraft({ ...current, ...getChanges(current), updatedAt: clock.getNow().toISOString() });
}

export function saveDraftEdits(
  services: Pick<Services, 'clock' | 'drafts'>,
  { draft, edits }: { draft: Draft; edits: Draft['edits'] },
): void {
  editDraft(services, draft, (current) => ({ edits: { ...current.edits, ...edits } }));
}

/** Deletes the draft with its media. */
export async function discardDraft(
  { drafts, fileSystem }: Pick<Services, 'drafts' | 'fileSystem'>,
  id: string,
): Promise<void> {
  const draft = drafts.findDraft(id);
  if (!draft) return;
  drafts.removeDraft(id);
  for (const path of listMediaPaths(draft)) await fileSystem.deletePath(path);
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
