import type { ExpoConfig } from 'expo/config';
import { type ModPlatform, withDangerousMod } from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';

const APPLICATION_ID = 'app.counterfoil';
const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt'];
const BRAND_COLOR = '#5C3A2A';
const PAGE_COLORS = { light: '#F6F5F1', dark: '#15110F' };

const URL_VARIABLES = {
  server: 'COUNTERFOIL_SERVER_URL',
  terms: 'COUNTERFOIL_TERMS_URL',
  privacy: 'COUNTERFOIL_PRIVACY_URL',
};

// Libraries declare these, and the system pickers need none of them. DETECT_SCREEN_CAPTURE must stay:
// expo-screen-capture registers a callback at launch, which throws without it on Android 14+.
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
];

/** Scheduled reminders are stored as serialised objects, so their class names must survive an update. */
const NOTIFICATIONS_KEEP_RULE = '-keep class expo.modules.notifications.** { *; }';

/** The settings that the release and the dev entry share. `assetsDirectory` is relative to the Expo root. */
export function createBaseConfig(assetsDirectory: string): ExpoConfig {
  return {
    name: 'Counterfoil',
    slug: 'counterfoil',
    version: '1.0.0',
    scheme: 'counterfoil',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: `${assetsDirectory}/icon.png`,
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, `${assetsDirectory}/locales/${language}.json`])),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...englishTexts.ios,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        backgroundColor: BRAND_COLOR,
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/monochrome-icon.png`,
      },
    },
    plugins: [
      ['expo-audio', { enableBackgroundPlayback: false }],
      [
        'expo-build-properties',
        // Android cannot limit cleartext to address ranges. The app allows it only for an agent on the local network.
        { android: { usesCleartextTraffic: true, extraProguardRules: NOTIFICATIONS_KEEP_RULE } },
      ],
      ['expo-camera', { barcodeScannerEnabled: false }],
      'expo-iap',
      'expo-image-picker',
      'expo-local-authentication',
      ['expo-localization', { supportedLocales: LANGUAGES }],
      [
        'expo-notifications',
        {
          icon: `${assetsDirectory}/notification-icon.png`,
          color: BRAND_COLOR,
          enableBackgroundRemoteNotifications: true,
        },
      ],
      // Device-to-device transfer ignores `allowBackup`. These rules keep files, databases and secrets out of it.
      ['expo-secure-store', { configureAndroidBackup: true }],
      [
        'expo-splash-screen',
        {
          image: `${assetsDirectory}/splash-light.png`,
          imageWidth: 160,
          backgroundColor: PAGE_COLORS.light,
          dark: { image: `${assetsDirectory}/splash-dark.png`, backgroundColor: PAGE_COLORS.dark },
        },
      ],
    ],
  };
}

/** Returns undefined if the variable is not set. */
function readHttpsUrl(name: string): string | undefined {
  // eslint-disable-next-line expo/no-dynamic-env-var -- This file runs in Node, and is not bundled.
  const url = process.env[name];
  if (url !== undefined && !(url.startsWith('https://') && URL.canParse(url))) {
    throw new Error(`${name} must be an HTTPS URL, got "${url}".`);
  }
  return url;
}

/** Stops `expo prebuild` if a URL is missing. A JavaScript export embeds no config, so it needs none. */
function withRequiredUrls(config: ExpoConfig, platform: ModPlatform): ExpoConfig {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      const missingNames = Object.values(URL_VARIABLES).filter((name) => !readHttpsUrl(name));
      if (missingNames.length > 0) throw new Error(`A release build needs ${missingNames.join(', ')}.`);
      return modConfig;
    },
  ]);
}

export default function createReleaseConfig(): ExpoConfig {
  const baseConfig = createBaseConfig('./assets');
  const config: ExpoConfig = {
    ...baseConfig,
    android: { ...baseConfig.android, googleServicesFile: process.env.COUNTERFOIL_GOOGLE_SERVICES_FILE },
    extra: {
      serverUrl: readHttpsUrl(URL_VARIABLES.server)?.replace(/\/+$/, ''),
      legalUrls: { terms: readHttpsUrl(URL_VARIABLES.terms), privacy: readHttpsUrl(URL_VARIABLES.privacy) },
    },
  };
  return withRequiredUrls(withRequiredUrls(config, 'ios'), 'android');
}
