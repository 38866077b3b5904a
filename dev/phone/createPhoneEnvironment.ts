import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';

import { createDeviceAdapters } from '../../src/data/platform/createDeviceAdapters';
import { deviceViews } from '../../src/data/platform/deviceViews';
import { readAppIdentity } from '../../src/data/platform/readAppConfiguration';
import { buildDevAddresses } from '../devAddresses';
import type { DevEnvironment } from '../devEnvironment';
import { createFakePlanAdapters } from '../fakes/createFakePlanAdapters';
import { createClearableStore } from './createClearableStore';

/** Expo Go has `hostUri`. In a development build, Expo sets `location` to the address that served the bundle. */
function getMetroHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? new URL(`http://${hostUri}`).hostname : (globalThis.location?.hostname ?? 'localhost');
}

export function createPhoneEnvironment(): DevEnvironment {
  const deviceAdapters = createDeviceAdapters({ ...readAppIdentity(), ...buildDevAddresses(getMetroHostname()) });
  const secureStore = createClearableStore(deviceAdapters.secureStore);
  const planAdapters = createFakePlanAdapters({ ...deviceAdapters, secureStore });

  return {
    adapters: { ...deviceAdapters, ...planAdapters, secureStore },
    views: deviceViews,
    fakes: planAdapters,
    isMenuEnabled: true,
    async resetInstall() {
      await deviceAdapters.databaseDriver.deleteDatabase();
      await deviceAdapters.fileSystem.deletePath('');
      await secureStore.clearItems();
      await AsyncStorage.clear();
      await reloadAppAsync();
    },
  };
}
