import type { ReactElement } from 'react';

export function AgentSettingsRow(): ReactElement | null {
  return null;
}
