import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '../../domain/platform/device';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setPreviewCovered(isCovered) {
    // Android's only means is FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') return isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isCovered ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
  },
};
