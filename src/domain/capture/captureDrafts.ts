import type { Draft, ParsedFields } from '../drafts/draft';
import { writeDraftMedia } from '../drafts/draftMedia';
import { buildDraft } from '../drafts/manageDrafts';
import type { Services } from '../services';
import { findPhraseReader, getReaderAccess } from './selectReader';

type MediaCaptureServices = Pick<Services, 'clock' | 'cryptography' | 'drafts' | 'fileSystem'>;

function storeDraft(
  services: Pick<Services, 'clock' | 'cryptography' | 'drafts'>,
  fields: Pick<Draft, 'input'> & Partial<Draft>,
): Draft {
  const draft = buildDraft(services, fields);
  services.drafts.putDraft(draft);
  return draft;
}

/** `parsed` is the local parser's result for `text`. */
export function captureText(
  services: Pick<Services, 'clock' | 'cryptography' | 'drafts' | 'entitlement' | 'network' | 'readerSettings'>,
  { text, parsed }: { text: string; parsed: ParsedFields },
): Draft {
  const status = findPhraseReader(getReaderAccess(services), parsed) ? 'queued' : 'ready';
  return storeDraft(services, { input: 'text', rawText: text.trim(), parsed, status });
}

/** `receipt` is a result of `encodeReceipt`. */
export async function capturePhoto(services: MediaCaptureServices, receipt: Uint8Array): Promise<Draft> {
  const imagePath = await writeDraftMedia(services, receipt, 'jpg');
  return storeDraft(services, { input: 'photo', imagePath, status: 'queued' });
}

export async function captureVoice(services: MediaCaptureServices, audio: Uint8Array): Promise<Draft> {
  const audioPath = await writeDraftMedia(services, audio, 'm4a');
  return storeDraft(services, { input: 'voice', audioPath, status: 'queued' });
}
