import type { ReactElement } from 'react';

export function RestoreSettingsRow(): ReactElement | null {
  return null;
}
