import { setItemAsync } from 'expo-secure-store';

import { secureStore } from '../secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores a secret for this device only', async () => {
  await secureStore.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 'thisDeviceOnly' });
});
