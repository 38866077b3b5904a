import { useTranslation } from 'react-i18next';

import type { AccountBalance } from '../../domain/accounts/balances';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useMissingRateLabel } from '../rates/useMissingRateLabel';

/** Returns what stands beside a balance: its value in the home currency, or why it is incomplete. */
export function useBalanceNote({ currency, homeMinor, pendingCount }: AccountBalance): string | undefined {
  const { t } = useTranslation();
  const { formatMoney, today } = useFormatter();
  const { homeCurrency } = useLookups();
  const getMissingRateLabel = useMissingRateLabel();
  if (pendingCount > 0) return t('ledger.awaitingRate', { count: pendingCount });
  if (homeMinor === null) return getMissingRateLabel({ currency, date: today });
  return currency === homeCurrency ? undefined : formatMoney(homeMinor, homeCurrency);
}
