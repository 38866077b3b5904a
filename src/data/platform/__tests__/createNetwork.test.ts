import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createNetwork } from '../createNetwork';

// Only the native module is replaced, so NetInfo's own reachability code runs.
jest.mock('@react-native-community/netinfo', () => {
  Object.assign(jest.requireActual('react-native').NativeModules.RNCNetInfo, {
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'none', isConnected: false }),
  });
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(() => new Promise(() => {}));

async function connectToWifi() {
  const network = createNetwork();
  await waitFor(() => expect(network.getState().isOnline).toBe(false));
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });
  return network;
}

it('is online once a network is connected', async () => {
  expect((await connectToWifi()).getState().isOnline).toBe(true);
});

it('sends no reachability request', async () => {
  await connectToWifi();

  expect(fetchSpy).not.toHaveBeenCalled();
});
