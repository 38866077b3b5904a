import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { preferencesSchema } from '../../domain/preferences/preferences';
import { LocalizationProvider } from '../../localization/LocalizationProvider';
import { SheetProvider, ToastProvider } from '..';

export function renderComponent(element: ReactElement) {
  return renderAsync(
    <LocalizationProvider
      preferences={preferencesSchema.parse({})}
      deviceLocale={{ languageCode: 'en', regionCode: 'GB', decimalMark: '.', groupSeparator: ',' }}
      today="2027-01-19"
    >
      <ToastProvider>
        <SheetProvider>{element}</SheetProvider>
      </ToastProvider>
    </LocalizationProvider>,
  );
}

export function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}
