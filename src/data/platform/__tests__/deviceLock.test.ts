import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from '../deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

it.each([
  ['no passcode', false, SecurityLevel.NONE],
  ['only a passcode', true, SecurityLevel.SECRET],
])('with %s, availability is %s', async (_title, isAvailable, level) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await deviceLock.isAvailable()).toBe(isAvailable);
});

it('treats a cancelled prompt as a failure', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceLock.authenticateUser('Unlock')).toBe(false);
});

it.each([
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
])('on %s, setPreviewCovered(%s) calls %s', async (os, isCovered, functionName) => {
  jest.replaceProperty(Platform, 'OS', os);

  await deviceLock.setPreviewCovered(isCovered);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});

it('covers the new window of a recreated Android activity', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const state = { wasRequested: true, isWindowSecure: false };
  jest.mocked(ScreenCapture.allowScreenCaptureAsync).mockImplementation(() => (state.wasRequested = false));
  jest.mocked(ScreenCapture.preventScreenCaptureAsync).mockImplementation(() => {
    if (!state.wasRequested) state.isWindowSecure = true;
  });

  await deviceLock.setPreviewCovered(true);

  expect(state.isWindowSecure).toBe(true);
});
