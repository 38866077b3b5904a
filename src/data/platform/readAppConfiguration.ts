import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppConfiguration } from '../../domain/platform/device';

const identitySchema = z.object({ version: z.string(), android: z.object({ package: z.string() }) });

export function readAppIdentity(): Pick<AppConfiguration, 'appVersion' | 'applicationId'> {
  const { version, android } = identitySchema.parse(Constants.expoConfig);
  return { appVersion: version, applicationId: android.package };
}

/** Reads the values that app.config.ts embedded at build time. */
export function readAppConfiguration(): AppConfiguration {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string' || !serverUrl.startsWith('https://')) {
    throw new Error(`extra.serverUrl must be an HTTPS URL, got ${JSON.stringify(serverUrl)}`);
  }
  return { ...readAppIdentity(), serverUrl, insecureGitOrigins: [] };
}
