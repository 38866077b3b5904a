import { AudioModule, setAudioModeAsync } from 'expo-audio';

import { createRecorder } from '../createRecorder';
import { CACHE_FILE_BYTES, writeCacheFile } from './writeCacheFile';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', ios: { outputFormat: 'aac ' } } },
  setAudioModeAsync: jest.fn(),
}));

let audioMode;
let audioFile;
let nativeRecorder;

beforeEach(() => {
  audioMode = {};
  audioFile = writeCacheFile('recording.m4a');
  nativeRecorder = {
    uri: audioFile.uri,
    getStatus: jest.fn(),
    prepareToRecordAsync: jest.fn(),
    record() {
      if (!audioMode.allowsRecording || !audioMode.playsInSilentMode) throw new Error('Recording is not allowed');
    },
    release: jest.fn(),
    stop: jest.fn(),
  };
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => nativeRecorder);
  jest.mocked(setAudioModeAsync).mockImplementation(async (mode) => Object.assign(audioMode, mode));
});

async function startRecorder() {
  const recorder = createRecorder();
  await recorder.startRecording();
  return recorder;
}

it('records metered AAC in an m4a file', async () => {
  await startRecorder();

  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ extension: '.m4a', outputFormat: 'aac ', isMeteringEnabled: true }),
  );
});

it.each([
  [undefined, 0],
  [-160, 0],
  [-30, 0.5],
  [2, 1],
])('maps a metering of %s dB to the level %s', async (metering, expectedLevel) => {
  nativeRecorder.getStatus.mockReturnValue({ metering });

  expect((await startRecorder()).getLevel()).toBe(expectedLevel);
});

it('returns the audio and deletes its file', async () => {
  const recorder = await startRecorder();

  expect(await recorder.stopRecording()).toEqual(CACHE_FILE_BYTES);
  expect(audioFile.exists).toBe(false);
});

it('leaves the recording mode after a recording', async () => {
  await (await startRecorder()).stopRecording();

  expect(audioMode.allowsRecording).toBe(false);
});

it('can record after a failed start', async () => {
  const recorder = createRecorder();
  nativeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('The microphone is busy'));
  await expect(recorder.startRecording()).rejects.toThrow('busy');

  await expect(recorder.startRecording()).resolves.toBeUndefined();
});
