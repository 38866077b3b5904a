import type { DeviceLocale, System } from '../../src/domain/platform/device';
import { createFakeSystem } from '../fakes/createFakeSystem';

/** A browser does not report its region's currency. */
const CURRENCY_BY_REGION: Record<string, string> = { BR: 'BRL', DE: 'EUR', ES: 'EUR', FR: 'EUR', GB: 'GBP', US: 'USD' };

function readBrowserLocale(): DeviceLocale {
  const { language, region } = new Intl.Locale(navigator.language);
  const parts = new Intl.NumberFormat(navigator.language).formatToParts(12345.6);
  return {
    languageCode: language,
    regionCode: region,
    currencyCode: region && CURRENCY_BY_REGION[region],
    decimalMark: parts.find(({ type }) => type === 'decimal')?.value === ',' ? ',' : '.',
    groupSeparator: parts.find(({ type }) => type === 'group')?.value ?? ',',
  };
}

export function createBrowserSystem(os: System['os']): System {
  return {
    ...createFakeSystem({ os, locale: readBrowserLocale() }),
    openSettings: async () => alert('A phone opens its settings here. In the preview, use the dev menu.'),
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
