import type { ReactElement } from 'react';

export function ConnectRepositoryScreen(): ReactElement | null {
  return null;
}
