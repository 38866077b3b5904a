import type { ReactElement } from 'react';

export function MonthStartSettingsRow(): ReactElement | null {
  return null;
}
