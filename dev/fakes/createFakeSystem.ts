import type { DeviceLocale, HapticKind, System } from '../../src/domain/platform/device';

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
  getSettingsOpenCount(): number;
  setLocale(changes: Partial<DeviceLocale>): void;
}

export function createFakeSystem({ os = 'ios', locale }: FakeSystemOptions = {}): FakeSystem {
  const openedUrls: string[] = [];
  const playedHaptics: HapticKind[] = [];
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
    getSettingsOpenCount: () => settingsOpenCount,
    setLocale(changes) {
      currentLocale = { ...currentLocale, ...changes };
    },
  };
}
