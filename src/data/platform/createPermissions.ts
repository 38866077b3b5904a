import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionKind, Permissions, PermissionStatus } from '../../domain/platform/device';
import type { KeyValueStore, SettingKey } from '../../domain/platform/storage';
import { ensureReminderChannel } from './reminderChannel';

const NOTIFICATIONS_REQUESTED_KEY = 'permissions.notificationsRequested';

type PermissionCalls = Record<PermissionKind, () => Promise<{ status: PermissionStatus }>>;

export function createPermissions(keyValueStore: KeyValueStore<SettingKey>): Permissions {
  /** Android 13+ gives the same response before the first prompt and after one refusal. */
  async function getNotificationPermission(): Promise<{ status: PermissionStatus }> {
    const { status, canAskAgain } = await getPermissionsAsync();
    if (status !== 'denied' || !canAskAgain) return { status };
    const wasRequested = (await keyValueStore.getItem(NOTIFICATIONS_REQUESTED_KEY)) !== null;
    return { status: wasRequested ? 'denied' : 'undetermined' };
  }

  async function requestNotificationPermission(): Promise<{ status: PermissionStatus }> {
    // Android 13+ prompts only once a channel exists.
    await ensureReminderChannel();
    const response = await requestPermissionsAsync();
    await keyValueStore.setItem(NOTIFICATIONS_REQUESTED_KEY, 'true');
    return response;
  }

  const statusCalls: PermissionCalls = {
    camera: Camera.getCameraPermissionsAsync,
    microphone: getRecordingPermissionsAsync,
    notifications: getNotificationPermission,
  };
  const requestCalls: PermissionCalls = {
    camera: Camera.requestCameraPermissionsAsync,
    microphone: requestRecordingPermissionsAsync,
    notifications: requestNotificationPermission,
  };

  return {
    getStatus: async (kind) => (await statusCalls[kind]()).status,
    requestPermission: async (kind) => (await requestCalls[kind]()).status,
  };
}
