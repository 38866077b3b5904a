import type { ReactElement } from 'react';

export function ImportSettingsRow(): ReactElement | null {
  return null;
}
