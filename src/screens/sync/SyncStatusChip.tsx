import type { ReactElement } from 'react';

export function SyncStatusChip(): ReactElement | null {
  return null;
}
