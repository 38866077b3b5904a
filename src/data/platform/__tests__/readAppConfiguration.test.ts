import Constants from 'expo-constants';

import { createBaseConfig } from '../../../../app.config';
import { readAppConfiguration } from '../readAppConfiguration';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function embedServerUrl(serverUrl) {
  Constants.expoConfig = { ...createBaseConfig('./assets'), extra: { serverUrl } };
}

it('reads the embedded config, and allows no git host without HTTPS', () => {
  embedServerUrl('https://server.invalid');

  expect(readAppConfiguration()).toEqual({
    appVersion: Constants.expoConfig.version,
    applicationId: 'app.counterfoil',
    serverUrl: 'https://server.invalid',
    insecureGitOrigins: [],
  });
});

it('refuses a server without HTTPS', () => {
  embedServerUrl('http://server.invalid');

  expect(readAppConfiguration).toThrow('must be an HTTPS URL');
});
