import { useTranslation } from 'react-i18next';

import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

/** Returns the function that says why an amount has no value in the home currency. */
export function useMissingRateLabel(): (amount: { currency: string; date: string }) => string {
  const { t } = useTranslation();
  const { ledger, rates } = useServices();
  useObservable(rates);
  return ({ currency, date }) =>
    t(
      rates.isRateUnavailable(currency, ledger.getSettings().homeCurrency, date)
        ? 'rates.unavailable'
        : 'rates.pending',
    );
}
