import type { Recorder } from '../../src/domain/platform/media';

/** The `ftyp` box that starts an m4a file. It holds no audio. */
const M4A_HEADER = new TextEncoder().encode('\0\0\0\x18ftypM4A \0\0\0\0M4A isom');

export interface FakeRecorder extends Recorder {
  isRecording(): boolean;
  playedUris: string[];
  /** Sets the bytes that `stopRecording` resolves to. */
  setAudio(bytes: Uint8Array): void;
  setLevel(level: number): void;
}

export function createFakeRecorder(): FakeRecorder {
  let audio: Uint8Array = M4A_HEADER;
  let inputLevel = 0.5;
  let isRecording = false;
  const playedUris: string[] = [];

  return {
    async startRecording() {
      if (isRecording) throw new Error('startRecording was called during a recording');
      isRecording = true;
    },
    getLevel: () => (isRecording ? inputLevel : 0),
    async stopRecording() {
      if (!isRecording) throw new Error('stopRecording was called with no recording in progress');
      isRecording = false;
      return audio;
    },
    playRecording: async (uri) => void playedUris.push(uri),
    playedUris,
    isRecording: () => isRecording,
    setAudio(bytes) {
      audio = bytes;
    },
    setLevel(level) {
      inputLevel = level;
    },
  };
}
