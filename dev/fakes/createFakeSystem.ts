import type { DeviceLocale, HapticKind, System } from '../../src/domain/platform/device';
import type { Preferences } from '../../src/domain/preferences/preferences';

const BRITISH_LOCALE: DeviceLocale = {
  languageCode: 'en',
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalMark: '.',
  groupSeparator: ',',
};

export interface FakeSystemOptions {
  os?: System['os'];
  /** Overrides fields of the en-GB locale. */
  locale?: Partial<DeviceLocale>;
}

export interface FakeSystem extends System {
  openedUrls: string[];
  playedHaptics: HapticKind[];
  getAppearance(): Preferences['appearance'];
  getSettingsOpenCount(): number;
  setLocale(changes: Partial<DeviceLocale>): void;
}

export function createFakeSystem({ os = 'ios', locale }: FakeSystemOptions = {}): FakeSystem {
  const openedUrls: string[] = [];
  const playedHaptics: HapticKind[] = [];
  let currentAppearance: Preferences['appearance'] = 'system';
  let currentLocale = { ...BRITISH_LOCALE, ...locale };
  let settingsOpenCount = 0;

  return {
    os,
    openedUrls,
    playedHaptics,
    getLocale: () => currentLocale,
    async openSettings() {
      settingsOpenCount += 1;
    },
    async openUrl(url) {
      openedUrls.push(url);
    },
    playHaptic(kind) {
      playedHaptics.push(kind);
    },
    setAppearance(appearance) {
      currentAppearance = appearance;
    },
    getAppearance: () => currentAppearance,
    getSettingsOpenCount: () => settingsOpenCount,
    setLocale(changes) {
      currentLocale = { ...currentLocale, ...changes };
    },
  };
}
