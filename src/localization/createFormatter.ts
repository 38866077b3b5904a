import { type MoneyStyle, NO_BREAK_SPACE, type NumberSeparators } from '../domain/money/formatMoney';
import type { DecimalMark } from '../domain/money/parseAmount';
import type { DeviceLocale } from '../domain/platform/device';
import type { Language, Preferences } from '../domain/preferences/preferences';
import { createDateFormatter, type DateFormatter } from './createDateFormatter';
import { createI18n, resolveLanguage } from './createI18n';
import { createNumberFormatter, type NumberFormatter } from './createNumberFormatter';

export interface FormatterOptions {
  preferences: Pick<Preferences, 'language' | 'numberFormat' | 'dateOrder' | 'areAmountsHidden'>;
  deviceLocale: DeviceLocale;
  today: string;
}

export interface Formatter extends NumberFormatter, DateFormatter {
  language: Language;
  /** The BCP 47 tag of the app's language in the device's region. */
  locale: string;
  decimalMark: DecimalMark;
  today: string;
}

const SEPARATORS: Record<Exclude<Preferences['numberFormat'], 'system'>, NumberSeparators> = {
  '1,234.56': { groupSeparator: ',', decimalMark: '.' },
  '1.234,56': { groupSeparator: '.', decimalMark: ',' },
  '1 234,56': { groupSeparator: NO_BREAK_SPACE, decimalMark: ',' },
  '1’234.56': { groupSeparator: '’', decimalMark: '.' },
};

function getSymbolPosition(language: Language, regionCode?: string): MoneyStyle['symbolPosition'] {
  if (language === 'en') return 'before';
  return language === 'pt' && regionCode !== 'PT' ? 'beforeWithSpace' : 'after';
}

/** The result caches its `Intl` objects, which are slow to construct: create one for a whole screen or document. */
export function createFormatter({ preferences, deviceLocale, today }: FormatterOptions): Formatter {
  const { numberFormat, dateOrder, areAmountsHidden } = preferences;
  const language = resolveLanguage(preferences.language, deviceLocale);
  const locale = deviceLocale.regionCode ? `${language}-${deviceLocale.regionCode}` : language;
  const { t } = createI18n(language);
  const { decimalMark, groupSeparator } = numberFormat === 'system' ? deviceLocale : SEPARATORS[numberFormat];
  const moneyStyle: MoneyStyle = {
    decimalMark,
    groupSeparator,
    symbolPosition: getSymbolPosition(language, deviceLocale.regionCode),
    localCurrency: deviceLocale.currencyCode,
    isHidden: areAmountsHidden,
  };
  return {
    language,
    locale,
    decimalMark,
    today,
    ...createNumberFormatter(moneyStyle, locale),
    ...createDateFormatter({ locale, dateOrder, today, t }),
  };
}
