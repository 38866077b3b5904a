import { z } from 'zod';

import type { Observable } from '../observable';

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const NUMBER_FORMATS = ['system', '1,234.56', '1.234,56', '1 234,56', '1’234.56'] as const;
export const DATE_ORDERS = ['system', 'dayFirst', 'monthFirst', 'yearFirst'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Settings of this device. A missing or unreadable value takes its default. */
export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  numberFormat: z.enum(NUMBER_FORMATS).catch('system'),
  dateOrder: z.enum(DATE_ORDERS).catch('system'),
  areAmountsHidden: z.boolean().catch(false),
  areRemindersEnabled: z.boolean().catch(true),
  isLockEnabled: z.boolean().catch(false),
  lockTimeoutSeconds: z.int().min(0).catch(60),
  isBackupNoticeDismissed: z.boolean().catch(false),
  /** Signs commits and fills `createdBy`. Empty until the user connects a repository. */
  authorName: z.string().catch(''),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** State that is kept in the key-value store. */
export interface PersistedState<State> extends Observable<State> {
  /** Resolves once `changes` are stored. The state changes only if the write succeeds. */
  updateState(changes: Partial<State>): Promise<void>;
}
