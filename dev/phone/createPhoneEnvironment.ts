import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';

import { eraseStorage } from '../../src/core/storage';
import { createDeviceAdapters } from '../../src/data/platform/createDeviceAdapters';
import { deviceViews } from '../../src/data/platform/deviceViews';
import { readAppIdentity } from '../../src/data/platform/readAppConfiguration';
import { buildDevAddresses } from '../devAddresses';
import type { DevEnvironment } from '../devEnvironment';
import { createFakePlanAdapters } from '../fakes/createFakePlanAdapters';

/** Expo Go has `hostUri`. In a development build, Expo sets `location` to the address that served the bundle. */
function getMetroHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : (globalThis.location?.hostname ?? 'localhost');
}

export function createPhoneEnvironment(): DevEnvironment {
  const deviceAdapters = createDeviceAdapters({ ...readAppIdentity(), ...buildDevAddresses(getMetroHostname()) });
  const planAdapters = createFakePlanAdapters(deviceAdapters);
  const adapters = { ...deviceAdapters, ...planAdapters };

  return {
    adapters,
    views: deviceViews,
    fakes: planAdapters,
    isMenuEnabled: true,
    async resetInstall() {
      await eraseStorage(adapters);
      await AsyncStorage.clear();
      await reloadAppAsync();
    },
  };
}
