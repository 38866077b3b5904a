import type { ReactElement } from 'react';

export function RemindersSettingsRow(): ReactElement | null {
  return null;
}
