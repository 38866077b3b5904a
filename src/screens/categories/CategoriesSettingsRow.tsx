import type { ReactElement } from 'react';

export function CategoriesSettingsRow(): ReactElement | null {
  return null;
}
