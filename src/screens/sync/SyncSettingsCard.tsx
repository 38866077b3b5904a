import type { ReactElement } from 'react';

export function SyncSettingsCard(): ReactElement | null {
  return null;
}
