import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { Recorder } from '../../domain/platform/media';
import { playRecording } from './playRecording';
import { consumeTemporaryFile } from './temporaryFiles';

// LOW_QUALITY records AMR on Android, which transcription services refuse.
const PRESET = RecordingPresets.HIGH_QUALITY;

// The native recorder reads its platform's section, which selects AAC, from the top level.
const RECORDING_OPTIONS: RecordingOptions = {
  ...PRESET,
  ...(Platform.OS === 'android' ? PRESET.android : PRESET.ios),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Metering runs from -160 to 0 dBFS. A quiet room is near this value. */
const SILENCE_DECIBELS = -60;

/** iOS records only in this mode, and refuses it without `playsInSilentMode`. */
function setRecordingMode(isRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording: isRecording, playsInSilentMode: isRecording });
}

export function createRecorder(): Recorder {
  let recorder: AudioRecorder | undefined;

  async function releaseRecorder(): Promise<void> {
    recorder?.release();
    recorder = undefined;
    await setRecordingMode(false);
  }

  return {
    playRecording,

    async startRecording() {
      if (recorder) throw new Error('startRecording was called during a recording');
      recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
      try {
        await setRecordingMode(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch (error) {
        await releaseRecorder();
        throw error;
      }
    },

    getLevel() {
      const decibels = recorder?.getStatus().metering ?? SILENCE_DECIBELS;
      return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
    },

    async stopRecording() {
      if (!recorder) throw new Error('stopRecording was called with no recording in progress');
      try {
        await recorder.stop();
        if (!recorder.uri) throw new Error('The recorder stopped with no uri');
        return await consumeTemporaryFile(recorder.uri);
      } finally {
        await releaseRecorder();
      }
    },
  };
}
