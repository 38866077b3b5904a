import { createAudioPlayer } from 'expo-audio';

import { playRecording } from '../playRecording';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function mockPlayer(onPlay) {
  const player = {
    addListener: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    play: () => onPlay(player.addListener.mock.calls[0][1]),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  return player;
}

it('releases the player at the end of the recording', async () => {
  const player = mockPlayer((reportStatus) => reportStatus({ didJustFinish: true, error: null }));

  await playRecording('file:///note.m4a', new AbortController().signal);

  expect(player.release).toHaveBeenCalled();
});

it('stops when the signal aborts', async () => {
  const controller = new AbortController();
  const player = mockPlayer(() => controller.abort());

  await playRecording('file:///note.m4a', controller.signal);

  expect(player.pause).toHaveBeenCalled();
});

it("rejects with the player's error", async () => {
  mockPlayer((reportStatus) => reportStatus({ didJustFinish: false, error: 'Source error' }));

  await expect(playRecording('file:///note.m4a', new AbortController().signal)).rejects.toThrow('Source error');
});
