import type { ReactElement } from 'react';

export function RestoreBackupScreen(): ReactElement | null {
  return null;
}
