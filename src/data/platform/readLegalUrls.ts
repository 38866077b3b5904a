import Constants from 'expo-constants';
import { z } from 'zod';

import type { LegalUrls } from '../../domain/plan/adapters';

const legalUrlsSchema = z.object({ terms: z.string(), privacy: z.string() });

/** Reads the URLs that app.config.ts embedded at build time. */
export function readLegalUrls(): LegalUrls {
  return legalUrlsSchema.parse(Constants.expoConfig?.extra?.legalUrls);
}
