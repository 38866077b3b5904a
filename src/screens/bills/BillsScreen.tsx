import type { ReactElement } from 'react';

export function BillsScreen(): ReactElement | null {
  return null;
}
