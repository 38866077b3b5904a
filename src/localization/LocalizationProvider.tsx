import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatter, type Formatter, type FormatterOptions } from './createFormatter';
import { createI18n } from './createI18n';

export const FormatterContext = createContext<Formatter | undefined>(undefined);

/** Provides `useTranslation` and `useFormatter`. It needs no services, so the recovery screen can use it. */
export function LocalizationProvider({
  preferences,
  deviceLocale,
  today,
  children,
}: FormatterOptions & { children: ReactNode }): ReactElement {
  const formatter = useMemo(
    () => createFormatter({ preferences, deviceLocale, today }),
    [preferences, deviceLocale, today],
  );
  const i18n = useMemo(() => createI18n(formatter.language), [formatter.language]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
