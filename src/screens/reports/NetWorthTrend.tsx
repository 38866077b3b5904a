import type { ReactElement } from 'react';

export function NetWorthTrend(): ReactElement | null {
  return null;
}
