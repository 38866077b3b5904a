import { AppError } from '../errors';
import { combineSubscriptions, subscribeToInterval } from '../platform/events';
import type { Services } from '../services';

export const MAX_RECORDING_MS = 60_000;
/** Anything shorter is a tap, and a transcription model may invent words for it. */
const MIN_RECORDING_MS = 600;
export const PROGRESS_INTERVAL_MS = 100;

export type RecordingOutcome = 'keep' | 'cancel';

export interface RecordingProgress {
  elapsedMs: number;
  /** From 0 to 1. */
  level: number;
}

interface RecordingOptions {
  /** Resolves when the user ends the recording, which may be before the recorder has started. */
  userOutcome: Promise<RecordingOutcome>;
  onProgress(progress: RecordingProgress): void;
}

function throwRecordingError(cause: unknown): never {
  throw new AppError('capture.recordingFailed', {}, { cause });
}

/**
 * Records until `userOutcome` resolves, `MAX_RECORDING_MS` has passed, or the app leaves the foreground. Resolves to
 * the audio, or to undefined if the user cancelled.
 *
 * @throws AppError `capture.recordingFailed` or `capture.recordingTooShort`
 */
export async function recordVoice(
  { lifecycle, recorder }: Pick<Services, 'lifecycle' | 'recorder'>,
  { userOutcome, onProgress }: RecordingOptions,
): Promise<Uint8Array | undefined> {
  await recorder.startRecording().catch(throwRecordingError);
  const startTime = performance.now();
  const getElapsedMs = (): number => performance.now() - startTime;

  let unsubscribe = (): void => {};
  const systemOutcome = new Promise<RecordingOutcome>((resolve) => {
    unsubscribe = combineSubscriptions([
      lifecycle.subscribe(({ status }) => {
        if (status !== 'active') resolve('keep');
      }),
      subscribeToInterval(PROGRESS_INTERVAL_MS, () => {
        if (getElapsedMs() >= MAX_RECORDING_MS) resolve('keep');
        else onProgress({ elapsedMs: getElapsedMs(), level: recorder.getLevel() });
      }),
    ]);
  });
  const outcome = await Promise.race([userOutcome, systemOutcome]);
  unsubscribe();

  if (outcome === 'keep' && getElapsedMs() >= MIN_RECORDING_MS) {
    return recorder.stopRecording().catch(throwRecordingError);
  }
  // Android fails to stop a recorder that has no samples yet, and this audio is not used.
  await recorder.stopRecording().catch(() => undefined);
  if (outcome === 'keep') throw new AppError('capture.recordingTooShort');
  return undefined;
}
