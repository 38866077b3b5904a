import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createFakeKeyValueStore } from '../../../../dev/fakes/createFakeKeyValueStore';
import { createPermissions } from '../createPermissions';

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: async () => ({ status: 'granted' }) }));
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: async () => ({ status: 'denied' }) } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
let permissions;

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  library.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  permissions = createPermissions(createFakeKeyValueStore());
});

it("reads the camera's status", async () => {
  expect(await permissions.getStatus('camera')).toBe('denied');
});

it('requests the microphone', async () => {
  expect(await permissions.requestPermission('microphone')).toBe('granted');
});

it('reports notifications as undetermined before the first prompt, although Android says denied', async () => {
  expect(await permissions.getStatus('notifications')).toBe('undetermined');
});

it('reports notifications as denied after one refusal', async () => {
  await permissions.requestPermission('notifications');

  expect(await permissions.getStatus('notifications')).toBe('denied');
});

it('reports notifications as denied when no prompt is possible', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await permissions.getStatus('notifications')).toBe('denied');
});

it('creates the channel without which Android does not prompt', async () => {
  library.setNotificationChannelAsync.mockImplementation(async () => {
    library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  });

  expect(await permissions.requestPermission('notifications')).toBe('granted');
});

it('keeps the translated name of an existing channel', async () => {
  library.getNotificationChannelAsync.mockResolvedValue({ name: 'Erinnerungen' });

  await permissions.requestPermission('notifications');

  expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
});
