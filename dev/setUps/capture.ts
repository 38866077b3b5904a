import { encodeReceipt } from '../../src/domain/capture/encodeReceipt';
import { setReceipt } from '../../src/domain/capture/receipts';
import { DAY_IN_MS } from '../../src/domain/dates/calendar';
import type { Draft } from '../../src/domain/drafts/draft';
import { writeDraftMedia } from '../../src/domain/drafts/draftMedia';
import { fileDraft } from '../../src/domain/drafts/fileDraft';
import { buildDraft } from '../../src/domain/drafts/manageDrafts';
import { getReceiptPath } from '../../src/domain/records/paths';
import type { PermissionStatus } from '../../src/domain/platform/device';
import { drawSampleReceipt } from '../browser/drawSampleReceipt';
import type { SetUpContext } from '../browser/pageApi';

const RECEIPT_FIELDS = { amount: '-17.20', currency: 'GBP', payee: 'Corner Shop', date: '2027-01-18' };

const SAMPLE_DRAFTS = {
  ready: { parsed: RECEIPT_FIELDS },
  incomplete: { parsed: { payee: 'Harbour Books' } },
  reading: { status: 'reading' },
  queued: { status: 'queued' },
  delayed: { status: 'queued', error: { code: 'capture.timeout', details: { limit: 20 } } },
  failed: { input: 'voice', imagePath: undefined, status: 'failed', error: { code: 'capture.noSpeech', details: {} } },
} satisfies Record<string, Partial<Draft>>;

export type SampleDraftName = keyof typeof SAMPLE_DRAFTS;

export function setMediaPermissions({ fakes }: SetUpContext, status: PermissionStatus): void {
  fakes.permissions.setStatus('camera', status);
  fakes.permissions.setStatus('microphone', status);
}

export function disconnectNetwork({ fakes }: SetUpContext): void {
  fakes.network.setOnline(false);
}

/** The dev server gives every new install a trial. */
export async function allowHostedReading({ services }: SetUpContext): Promise<void> {
  await services.entitlement.refreshEntitlement();
  await services.readerSettings.updateState({ consent: await services.hostedReader.fetchDescription() });
}

export function addAgent({ services }: SetUpContext): Promise<void> {
  return services.agentReader.saveConnection({
    protocol: 'openai',
    endpoint: 'https://agent.example/v1',
    key: 'sample-key-for-screenshots',
    model: 'gpt-4o-mini',
    transcriptionModel: 'whisper-1',
  });
}

/** Each draft is eight days older than the one before it. */
export async function addDrafts({ services }: SetUpContext, names: SampleDraftName[]): Promise<void> {
  const receipt = await encodeReceipt(services, drawSampleReceipt());
  for (const [index, name] of names.entries()) {
    const imagePath = await writeDraftMedia(services, receipt, 'jpg');
    const createdAt = new Date(services.clock.getNow().getTime() - index * 8 * DAY_IN_MS).toISOString();
    const fields = { input: 'photo' as const, imagePath, createdAt, updatedAt: createdAt, ...SAMPLE_DRAFTS[name] };
    services.drafts.putDraft(buildDraft(services, fields));
  }
}

export async function fileReceipt({ services }: SetUpContext, { isFileMissing = false } = {}): Promise<void> {
  const { ledger } = services;
  const draft = buildDraft(services, { input: 'photo' });
  const accountId = ledger.listRecords('account')[0]?.id ?? '';
  await fileDraft(services, { draft, fields: { ...RECEIPT_FIELDS, accountId } });
  const receipt = await encodeReceipt(services, drawSampleReceipt());
  await setReceipt(services, { owner: { transactionId: draft.id }, receipt });
  if (!isFileMissing) return;
  const files = [{ path: getReceiptPath(draft.id), content: undefined }];
  await ledger.commitChanges(() => ({ message: 'Delete the receipt file', records: [], files }));
}
