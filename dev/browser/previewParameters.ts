import { z } from 'zod';

/** The query parameters of the preview's URL. */
const previewParametersSchema = z.object({
  /** Names the storage, so that two windows are two devices. */
  device: z
    .string()
    .regex(/^[\w-]+$/)
    .default('default'),
  /** The device whose data this one starts with. It must not change afterwards. */
  template: z.string().optional(),
  /** Fixes the clock, as in `2027-01-19T10:00`. */
  now: z.string().pipe(z.coerce.date()).optional(),
  os: z.enum(['ios', 'android']).default('ios'),
  serverUrl: z.url().optional(),
  /** One more git host that may be reached without HTTPS. */
  gitOrigin: z.url().optional(),
  devMenu: z.stringbool().default(true),
  /** Reserves the space of a phone's status bar and home bar. */
  insets: z.stringbool().default(false),
});

export type PreviewQuery = z.input<typeof previewParametersSchema>;

export function parsePreviewParameters(search: string): z.output<typeof previewParametersSchema> {
  return previewParametersSchema.parse(Object.fromEntries(new URLSearchParams(search)));
}
