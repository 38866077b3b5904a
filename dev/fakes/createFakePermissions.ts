import { createStore } from 'zustand/vanilla';

import type { Observable } from '../../src/domain/observable';
import type { PermissionKind, Permissions, PermissionStatus } from '../../src/domain/platform/device';

type PermissionStatuses = Record<PermissionKind, PermissionStatus>;

export interface FakePermissions extends Permissions, Observable<PermissionStatuses> {
  /** The argument of each `requestPermission` call. */
  requestedKinds: PermissionKind[];
  /** Acts as a change in the system settings. */
  setStatus(kind: PermissionKind, status: PermissionStatus): void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptResult(kind: PermissionKind, status: PermissionStatus): void;
}

/** As on a phone, a request prompts only while the status is `undetermined`. */
export function createFakePermissions(): FakePermissions {
  const { getState, setState, subscribe } = createStore<PermissionStatuses>(() => ({
    camera: 'undetermined',
    microphone: 'undetermined',
    notifications: 'undetermined',
  }));
  const promptResults: PermissionStatuses = { camera: 'granted', microphone: 'granted', notifications: 'granted' };
  const requestedKinds: PermissionKind[] = [];

  return {
    getState,
    subscribe,
    requestedKinds,
    getStatus: async (kind) => getState()[kind],
    async requestPermission(kind) {
      requestedKinds.push(kind);
      if (getState()[kind] === 'undetermined') setState({ [kind]: promptResults[kind] });
      return getState()[kind];
    },
    setStatus: (kind, status) => setState({ [kind]: status }),
    setPromptResult(kind, status) {
      promptResults[kind] = status;
    },
  };
}
