import type { ReactElement } from 'react';

export function ExportSettingsRow(): ReactElement | null {
  return null;
}
