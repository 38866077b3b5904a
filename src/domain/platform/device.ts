import type { DecimalMark } from '../money/parseAmount';
import type { Observable } from '../observable';
import type { Preferences } from '../preferences/preferences';

export interface Clock {
  getNow(): Date;
}

export interface Cryptography {
  /** Returns a random UUID v4. */
  createId(): string;
  computeSha1(bytes: Uint8Array): Promise<Uint8Array>;
}

export type Network = Observable<{ isOnline: boolean }>;

/** `inactive` is iOS's state under the app switcher or a system prompt. */
export type LifecycleStatus = 'active' | 'inactive' | 'background';

export type Lifecycle = Observable<{ status: LifecycleStatus }>;

export interface DeviceLocale {
  languageCode: string;
  regionCode?: string;
  currencyCode?: string;
  decimalMark: DecimalMark;
  groupSeparator: string;
}

export type PermissionKind = 'camera' | 'microphone' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
}

export type HapticKind = 'selection' | 'success';

export interface System {
  os: 'ios' | 'android';
  getLocale(): DeviceLocale;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  /** Sets the colour scheme of the system's views inside the app, such as dialogs and pickers. */
  setAppearance(appearance: Preferences['appearance']): void;
}

export interface DeviceLock {
  /** Resolves to whether the device has a passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt, and resolves to whether the user passed it. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Hides the app's content in the app switcher from now on. Call it in the foreground, not on leaving it. */
  setPreviewCovered(isCovered: boolean): Promise<void>;
}

export interface AppConfiguration {
  appVersion: string;
  /** The iOS bundle identifier and Android package name. */
  applicationId: string;
  /** Base URL of the Counterfoil server, with no trailing slash. */
  serverUrl: string;
  /** Origins of git hosts that may be reached without HTTPS. Empty in production. */
  insecureGitOrigins: readonly string[];
}
