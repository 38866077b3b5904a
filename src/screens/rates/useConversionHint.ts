import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { previewConversion } from '../../domain/rates/previewConversion';
import type { Transaction } from '../../domain/records/schemas';
import { getHomeMinor } from '../../domain/transactions/effects';
import type { TransactionFormValues } from '../../domain/transactions/transactionForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { getRateSourceKey } from './rateSources';

/** Returns the line under a foreign amount in the form, and fetches its rate in the background. */
export function useConversionHint(formValues: TransactionFormValues, original?: Transaction): string | undefined {
  const { accountAmount, accountId, amount, currency, date, rate, type } = formValues;
  const { t } = useTranslation();
  const { downloadRates, rates } = useServices();
  const { decimalMark, formatDate, formatMoney } = useFormatter();
  const { homeCurrency } = useLookups();
  const values = { accountAmount, accountId, amount, currency, date, rate, type };
  const transaction = useQuery(previewConversion, { values, decimalMark, original });

  useEffect(() => {
    // Without the rate the hint says so, and filing leaves it pending.
    downloadRates([{ base: currency, quote: homeCurrency, date }]).catch(() => undefined);
  }, [currency, date, downloadRates, homeCurrency]);

  if (!transaction || currency === homeCurrency) return undefined;
  const homeMinor = getHomeMinor(transaction, homeCurrency);
  if (homeMinor === null) {
    return t(rates.isRateUnavailable(currency, homeCurrency, date) ? 'rates.unavailableHint' : 'rates.pendingHint', {
      currency,
    });
  }
  return t(`rates.hints.${getRateSourceKey(transaction.rateSource)}`, {
    amount: formatMoney(homeMinor, homeCurrency, { sign: 'always', isAlwaysVisible: true }),
    date: formatDate(transaction.rateDate ?? date, 'short'),
  });
}
