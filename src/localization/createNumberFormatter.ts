import { Decimal } from '../domain/money/amounts';
import {
  formatDecimal,
  formatSign,
  getCurrencySymbol,
  getMoneyParts,
  joinMoneyParts,
  type MoneyOptions,
  type MoneyParts,
  type MoneyStyle,
  NO_BREAK_SPACE,
} from '../domain/money/formatMoney';

export interface NumberFormatter {
  formatMoney(minorUnits: number, currency: string, options?: MoneyOptions): string;
  getMoneyParts(minorUnits: number, currency: string, options?: MoneyOptions): MoneyParts;
  /** `percent` is 67 for "67%". It is rounded to an integer. */
  formatPercent(percent: number, options?: Pick<MoneyOptions, 'sign'>): string;
  formatCount(count: number): string;
  /** `decimal` is a decimal string, such as a rate. Every digit is kept unless `significantDigitCount` is given. */
  formatDecimal(decimal: string, significantDigitCount?: number): string;
  getCurrencySymbol(currency: string): string;
  getCurrencyName(currency: string): string;
}

/** Hermes has no `Intl.DisplayNames`, so the name is taken from the text for one unit: "1 British pound". */
function readCurrencyName(currency: string, locale: string): string {
  if (!/^[A-Z]{3}$/.test(currency)) return currency;
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const name = format.format(1).replace('1', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function createNumberFormatter(style: MoneyStyle, locale: string): NumberFormatter {
  const currencyNames: Record<string, string> = {};
  const percentSuffix = style.symbolPosition === 'after' ? `${NO_BREAK_SPACE}%` : '%';

  return {
    formatMoney: (minorUnits, currency, options) => joinMoneyParts(getMoneyParts(minorUnits, currency, style, options)),
    getMoneyParts: (minorUnits, currency, options) => getMoneyParts(minorUnits, currency, style, options),
    formatPercent(percent, options) {
      const magnitude = Math.round(Math.abs(percent));
      const sign = formatSign(Math.sign(percent) * magnitude, options?.sign);
      return sign + formatDecimal(String(magnitude), style) + percentSuffix;
    },
    formatCount: (count) => formatDecimal(String(count), style),
    formatDecimal(decimal, significantDigitCount) {
      if (significantDigitCount === undefined) return formatDecimal(decimal, style);
      return formatDecimal(new Decimal(decimal).toSignificantDigits(significantDigitCount).toFixed(), style);
    },
    getCurrencySymbol: (currency) => getCurrencySymbol(currency, style.localCurrency),
    getCurrencyName: (currency) => (currencyNames[currency] ??= readCurrencyName(currency, locale)),
  };
}
