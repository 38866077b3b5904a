import type { Draft } from '../drafts/draft';
import { writeDraftMedia } from '../drafts/draftMedia';
import { editDraft } from '../drafts/manageDrafts';
import { AppError } from '../errors';
import { getRecord } from '../ledger/changes';
import type { LedgerCommit } from '../ledger/ledger';
import type { Services } from '../services';
import { planReceiptChange } from '../transactions/editTransactions';
import { toJpegDataUri } from './encodeReceipt';

/** `draft` is the whole draft, because a manual entry is not stored before its first edit. */
export type ReceiptOwner = { draft: Draft } | { transactionId: string };

type ReceiptServices = Pick<Services, 'clock' | 'cryptography' | 'drafts' | 'fileSystem' | 'ledger'>;

/** Returns a `FileSystem` path for a draft, and a repository path for a transaction. */
export function findReceiptPath(
  { drafts, ledger }: Pick<Services, 'drafts' | 'ledger'>,
  owner: ReceiptOwner,
): string | undefined {
  return 'draft' in owner
    ? drafts.findDraft(owner.draft.id)?.imagePath
    : ledger.findRecord('transaction', owner.transactionId)?.receiptPath;
}

/**
 * Resolves to a URI for an image view, after downloading the receipt if only the remote has it.
 *
 * @throws AppError `capture.mediaMissing` or `sync.*`
 */
export async function loadReceiptUri(
  services: Pick<Services, 'drafts' | 'fileSystem' | 'ledger' | 'sync'>,
  owner: ReceiptOwner,
): Promise<string | undefined> {
  const { fileSystem, sync } = services;
  const path = findReceiptPath(services, owner);
  if (!path) return undefined;
  if ('draft' in owner) return fileSystem.getUri(path);
  // A replaced receipt keeps its path, and image views cache by URI.
  const receipt = await fileSystem.readFile(await sync.downloadFile(path));
  if (!receipt) throw new AppError('capture.mediaMissing');
  return toJpegDataUri(receipt);
}

/** A photo capture is read again from its new image, and is left to the user once it has none. */
async function setDraftReceipt(services: ReceiptServices, draft: Draft, receipt?: Uint8Array): Promise<undefined> {
  const imagePath = receipt && (await writeDraftMedia(services, receipt, 'jpg'));
  const previousPath = findReceiptPath(services, { draft });
  const readState = { status: receipt ? 'queued' : 'ready', error: undefined } as const;
  editDraft(services, draft, () => (draft.input === 'photo' ? { imagePath, ...readState } : { imagePath }));
  if (previousPath) await services.fileSystem.deletePath(previousPath);
}

/** Attaches or replaces the receipt of `owner`, or removes it if `receipt` is undefined. A draft makes no commit. */
export function setReceipt(
  services: ReceiptServices,
  { owner, receipt }: { owner: ReceiptOwner; receipt: Uint8Array | undefined },
): Promise<LedgerCommit | undefined> {
  if ('draft' in owner) return setDraftReceipt(services, owner.draft, receipt);
  const { ledger } = services;
  return ledger.commitChanges(() =>
    planReceiptChange(services, getRecord(ledger, 'transaction', owner.transactionId), receipt),
  );
}
