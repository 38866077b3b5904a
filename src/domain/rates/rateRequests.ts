import type { Services } from '../services';
import type { ConversionContext } from './convertTransaction';
import type { ConversionItem, RateRequest } from './services';

/** Lists the rates that convert `item` to the home currency and to its account's. */
export function listItemRequests(
  { accountId, currency, date }: Omit<ConversionItem, 'id'>,
  context: ConversionContext,
): RateRequest[] {
  const quotes = new Set([context.homeCurrency, context.findAccountCurrency(accountId) ?? currency]);
  return [...quotes].filter((quote) => quote !== currency).map((quote) => ({ base: currency, quote, date }));
}

/** Lists today's rates for the balances and bills, which are shown at the latest rate. */
export function listCurrentRequests(
  { ledger, today }: Pick<Services, 'ledger' | 'today'>,
  homeCurrency: string,
): RateRequest[] {
  const records = [...ledger.listRecords('account'), ...ledger.listRecords('bill')];
  return records.map(({ currency }) => ({ base: currency, quote: homeCurrency, date: today.getState().date }));
}
