import type { ReactElement } from 'react';

export function HomeCurrencySettingsRow(): ReactElement | null {
  return null;
}
