import { execFileSync } from 'node:child_process';

import createReleaseConfig from '../app.config';
import englishTexts from '../assets/locales/en.json';
import { EXPO_ENVIRONMENT } from '../dev/commands/subprocesses';

it.each(['', 'https://', 'http://server.invalid'])('refuses to build with the server URL %p', (serverUrl) => {
  jest.replaceProperty(process, 'env', { ...process.env, COUNTERFOIL_SERVER_URL: serverUrl });

  expect(createReleaseConfig).toThrow('COUNTERFOIL_SERVER_URL');
});

it.each(['ios', 'android'])('refuses to generate the %s project without the URLs', async (platform) => {
  jest.replaceProperty(process, 'env', {});
  const config = createReleaseConfig();

  await expect(config.mods[platform].dangerous({ ...config, modRequest: {} })).rejects.toThrow(
    'needs COUNTERFOIL_SERVER_URL, COUNTERFOIL_TERMS_URL, COUNTERFOIL_PRIVACY_URL',
  );
});

it('takes the legal URLs and the Firebase file from their variables', () => {
  jest.replaceProperty(process, 'env', {
    COUNTERFOIL_TERMS_URL: 'https://site.invalid/terms',
    COUNTERFOIL_PRIVACY_URL: 'https://site.invalid/privacy',
    COUNTERFOIL_GOOGLE_SERVICES_FILE: './google-services.json',
  });

  expect(createReleaseConfig()).toMatchObject({
    android: { googleServicesFile: './google-services.json' },
    extra: { legalUrls: { terms: 'https://site.invalid/terms', privacy: 'https://site.invalid/privacy' } },
  });
});

describe('the config after every plugin has run', () => {
  const config = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env: { ...process.env, ...EXPO_ENVIRONMENT, COUNTERFOIL_SERVER_URL: 'https://server.invalid/' },
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;

  it('has the server URL without a trailing slash', () => {
    expect(config.extra.serverUrl).toBe('https://server.invalid');
  });

  it("explains each iOS permission in the app's own words", () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual(englishTexts.ios);
  });

  it('runs in the background on iOS for a push, and not for audio', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('remote-notification');
    expect(ios.infoPlist.UIBackgroundModes).not.toContain('audio');
  });

  it('allows cleartext on iOS only on the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it.each([
    ['READ_EXTERNAL_STORAGE', 'remove'],
    ['READ_MEDIA_IMAGES', 'remove'],
    ['CAMERA', undefined],
    ['RECORD_AUDIO', undefined],
  ])('gives the Android permission %s the merge rule %s', (name, expectedRule) => {
    const permission = manifest['uses-permission'].find(({ $ }) => $['android:name'] === `android.permission.${name}`);

    expect(permission.$['tools:node']).toBe(expectedRule);
  });

  it('keeps the ledger and secrets out of Android backups and transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});
