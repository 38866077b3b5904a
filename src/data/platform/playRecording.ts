import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export async function playRecording(uri: string, signal: AbortSignal): Promise<void> {
  // The user asked to hear it, so the silent switch does not apply.
  await setAudioModeAsync({ playsInSilentMode: true });
  if (signal.aborted) return;
  const player = createAudioPlayer(uri);
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(new Error(error));
        else if (didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    player.pause();
    player.release();
  }
}
