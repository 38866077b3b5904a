import { parseArgs } from 'node:util';
import { z } from 'zod';

import { LANGUAGES } from '../../src/domain/preferences/preferences';

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--only PREFIX,…] [--width 320] [--language de] [--theme light]';

export const THEMES = ['light', 'dark'] as const;

const optionsSchema = z.object({
  outputDirectory: z.string(),
  only: z.string().default(''),
  width: z.coerce.number().int().positive().optional(),
  language: z.enum(LANGUAGES).optional(),
  theme: z.enum(THEMES).optional(),
});

export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseOptions(): ScreenshotOptions {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: stringOption, width: stringOption, language: stringOption, theme: stringOption },
  });
  const result = optionsSchema.safeParse({ ...values, outputDirectory: positionals[0] });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}
