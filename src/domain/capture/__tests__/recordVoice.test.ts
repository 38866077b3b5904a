import { createFakeLifecycle } from '../../../../dev/fakes/createFakeLifecycle';
import { createFakeRecorder } from '../../../../dev/fakes/createFakeRecorder';
import { MAX_RECORDING_MS, recordVoice } from '../recordVoice';

const AUDIO = Uint8Array.of(1, 2, 3);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startRecording(recorder = createFakeRecorder()) {
  const lifecycle = createFakeLifecycle();
  const onProgress = jest.fn();
  recorder.setAudio(AUDIO);
  let endRecording;
  const userOutcome = new Promise((resolve) => (endRecording = resolve));
  const result = recordVoice({ lifecycle, recorder }, { userOutcome, onProgress });
  return { lifecycle, recorder, onProgress, endRecording, result };
}

it('reports the elapsed time and the level', async () => {
  const { onProgress } = startRecording();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(onProgress).toHaveBeenLastCalledWith({ elapsedMs: 2_000, level: 0.5 });
});

it('stops by itself after 60 seconds', async () => {
  const { result } = startRecording();

  await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS);

  expect(await result).toBe(AUDIO);
});

it.each(['inactive', 'background'])('keeps the audio when the app becomes %s', async (status) => {
  const { lifecycle, result } = startRecording();
  await jest.advanceTimersByTimeAsync(2_000);

  lifecycle.setStatus(status);

  expect(await result).toBe(AUDIO);
});

it('returns no audio after a cancellation', async () => {
  const { endRecording, result } = startRecording();
  await jest.advanceTimersByTimeAsync(2_000);

  endRecording('cancel');

  expect(await result).toBeUndefined();
});

it('stops a recorder that was still starting when the user let go', async () => {
  const { recorder, endRecording, result } = startRecording();

  endRecording('keep');

  await expect(result).rejects.toMatchObject({ code: 'capture.recordingTooShort' });
  expect(recorder.isRecording()).toBe(false);
});

it('reports a microphone that is in use', async () => {
  const recorder = createFakeRecorder();
  await recorder.startRecording();

  await expect(startRecording(recorder).result).rejects.toMatchObject({ code: 'capture.recordingFailed' });
});
