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

/** FLAG_SECURE is Android's only means of covering the preview, and it also blocks screenshots. */
async function setSecureFlag(isSecure: boolean): Promise<void> {
  // The library ignores a repeated request, although a recreated activity has a new window without the flag.
  await allowScreenCaptureAsync();
  if (isSecure) await preventScreenCaptureAsync();
}

export const deviceLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setPreviewCovered(isCovered) {
    if (Platform.OS === 'android') return setSecureFlag(isCovered);
    return isCovered ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
  },
};
