// The queue is the stored drafts with status `queued`, so it survives a restart. One with an error awaits a retry.
import type { Draft, ReaderName } from '../drafts/draft';
import { AppError, type ErrorCode } from '../errors';
import type { Unsubscribe } from '../observable';
import {
  combineSubscriptions,
  subscribeToForeground,
  subscribeToInterval,
  subscribeToReconnect,
} from '../platform/events';
import { runInBackground } from '../scheduling';
import type { Services } from '../services';
import { applyReadFields } from './applyReadFields';
import { requestDraftFields } from './requestFields';
import { findReadBlocker, getReaderAccess, listReaders } from './selectReader';

export const UNREACHABLE_RETRY_INTERVAL_MS = 30_000;

const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = ['capture.readerBusy', 'capture.timeout', 'capture.unreachable'];

/** Has the draft read again, by `reader` if one is given. */
export function requeueDraft(
  { drafts }: Pick<Services, 'drafts'>,
  { id, reader }: { id: string; reader?: ReaderName },
): void {
  const draft = drafts.findDraft(id);
  if (draft) drafts.putDraft({ ...draft, status: 'queued', error: undefined, reader: reader ?? draft.reader });
}

function applyReadError(draft: Draft, error: unknown): Draft {
  const { code, details } = error instanceof AppError ? error : new AppError('capture.readerFailed');
  if (code === 'capture.consentRequired') return { ...draft, status: 'queued' };
  return { ...draft, status: TRANSIENT_ERROR_CODES.includes(code) ? 'queued' : 'failed', error: { code, details } };
}

/** Reads queued drafts one at a time, newest first, whenever a reader is available. */
export function startDraftQueue(services: Services): Unsubscribe {
  const { drafts, entitlement, lifecycle, network, readerSettings } = services;
  let activeRead: { draftId: string; controller: AbortController } | undefined;

  function cancelActiveRead(): void {
    activeRead?.controller.abort();
    activeRead = undefined;
  }

  /** Applies `updateDraft` to the latest version of the draft, unless the read of `controller` was cancelled. */
  function completeRead(controller: AbortController, updateDraft: (draft: Draft) => Draft): void {
    const draft = activeRead?.controller === controller && drafts.findDraft(activeRead.draftId);
    if (draft) drafts.putDraft(updateDraft(draft));
  }

  async function readDraft(draft: Draft, reader: ReaderName): Promise<void> {
    const controller = new AbortController();
    activeRead = { draftId: draft.id, controller };
    drafts.putDraft({ ...draft, status: 'reading' });
    try {
      const fields = await requestDraftFields(services, { draft, reader, controller });
      completeRead(controller, (latest) => applyReadFields(services, latest, fields));
    } catch (error) {
      completeRead(controller, (latest) => applyReadError(latest, error));
      if (!(error instanceof AppError)) throw error;
      if (error.code === 'capture.subscriptionRequired') await entitlement.refreshEntitlement();
    }
  }

  function advanceQueue(): void {
    if (activeRead && drafts.findDraft(activeRead.draftId)?.status === 'reading') return;
    cancelActiveRead();
    const access = getReaderAccess(services);
    const nextDraft = drafts
      .getState()
      .drafts.find((draft) => draft.status === 'queued' && !draft.error && !findReadBlocker(access, draft));
    const reader = nextDraft && listReaders(access, nextDraft)[0];
    if (reader) runInBackground(readDraft(nextDraft, reader));
  }

  function requeueDrafts(isIncluded: (draft: Draft) => boolean): void {
    for (const { id } of drafts.getState().drafts.filter(isIncluded)) requeueDraft(services, { id });
  }

  const retryQueuedDrafts = (): void => requeueDrafts(({ status, error }) => status === 'queued' && !!error);

  requeueDrafts(({ status }) => status === 'reading');
  retryQueuedDrafts();
  advanceQueue();
  return combineSubscriptions([
    ...[drafts, entitlement, network, readerSettings].map((observable) => observable.subscribe(advanceQueue)),
    subscribeToReconnect(network, retryQueuedDrafts),
    subscribeToForeground(lifecycle, retryQueuedDrafts),
    // A request that timed out may have been charged, so only one that reached no reader is repeated on a timer.
    subscribeToInterval(UNREACHABLE_RETRY_INTERVAL_MS, () =>
      requeueDrafts(({ error }) => error?.code === 'capture.unreachable'),
    ),
    cancelActiveRead,
  ]);
}
