import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components';
import {
  APPEARANCES,
  DATE_ORDERS,
  type Language,
  LANGUAGES,
  NUMBER_FORMATS,
} from '../../domain/preferences/preferences';
import { HUES } from '../../theme';
import { PreferenceRow } from './PreferenceRow';

/** Each in its own language, so that it can be found whatever the current one is. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
};

export function DisplaySettingsCard(): ReactElement {
  const { t } = useTranslation();
  const systemLabel = t('display.system');
  return (
    <RowCard>
      <PreferenceRow
        name="appearance"
        title={t('display.appearance')}
        tile={{ icon: 'contrast', color: HUES.purple }}
        options={APPEARANCES.map((value) => ({
          value,
          label: value === 'system' ? systemLabel : t(`display.appearances.${value}`),
        }))}
      />
      <PreferenceRow
        name="language"
        title={t('display.language')}
        tile={{ icon: 'language', color: HUES.blue }}
        options={[
          { value: 'system', label: systemLabel },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
      />
      <PreferenceRow
        name="numberFormat"
        title={t('display.numberFormat')}
        tile={{ icon: 'calculator', color: HUES.teal }}
        options={NUMBER_FORMATS.map((value) => ({ value, label: value === 'system' ? systemLabel : value }))}
      />
      <PreferenceRow
        name="dateOrder"
        title={t('display.dateFormat')}
        tile={{ icon: 'today', color: HUES.orange }}
        options={DATE_ORDERS.map((value) => ({
          value,
          label: value === 'system' ? systemLabel : t(`display.dateOrders.${value}`),
        }))}
      />
    </RowCard>
  );
}
