import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, Footnote, RowCard } from '../../components';
import { toMinorUnits } from '../../domain/money/amounts';
import type { Transaction } from '../../domain/records/schemas';
import { getHomeMinor } from '../../domain/transactions/effects';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useServices } from '../../hooks/useServices';
import { getRateSourceKey } from './rateSources';
import { useMissingRateLabel } from './useMissingRateLabel';
import { useRateLabel } from './useRateLabel';

function HomeConversion({ transaction }: { transaction: Transaction }): ReactElement {
  const { currency, date, isRateProvisional, rate, rateDate, rateSource } = transaction;
  const { t } = useTranslation();
  const { rates } = useServices();
  const { formatDate, formatMoney } = useFormatter();
  const { homeCurrency } = useLookups();
  const getMissingRateLabel = useMissingRateLabel();
  const getRateLabel = useRateLabel();
  const homeMinor = getHomeMinor(transaction, homeCurrency);
  const label = t('rates.inCurrency', { currency: homeCurrency });

  if (homeMinor === null) {
    const isUnavailable = rates.isRateUnavailable(currency, homeCurrency, date);
    return (
      <>
        <RowCard>
          <FieldRow icon="cash-outline" label={label} value={getMissingRateLabel(transaction)} isMissing />
        </RowCard>
        <Footnote
          icon="information-circle-outline"
          text={t(isUnavailable ? 'rates.unavailableHint' : 'rates.pendingHint', { currency })}
        />
      </>
    );
  }
  return (
    <>
      <RowCard>
        <FieldRow
          icon="cash-outline"
          label={label}
          value={formatMoney(homeMinor, homeCurrency, { sign: transaction.transfer ? 'never' : 'always' })}
        />
        {!!rate && (
          <FieldRow
            icon="swap-horizontal-outline"
            label={t('rates.rate')}
            value={getRateLabel({ base: currency, quote: homeCurrency, value: rate })}
          />
        )}
        <FieldRow
          icon="library-outline"
          label={t('rates.source')}
          value={t(`rates.sources.${getRateSourceKey(rateSource)}`)}
        />
        {!!rateDate && (
          <FieldRow icon="today-outline" label={t('rates.rateDate')} value={formatDate(rateDate, 'long')} />
        )}
      </RowCard>
      {isRateProvisional && <Footnote icon="hourglass-outline" tone="warning" text={t('rates.provisionalHint')} />}
    </>
  );
}

export function ConversionCard({ transaction }: { transaction: Transaction }): ReactElement {
  const { accountAmount, currency, isAccountAmountEstimated } = transaction;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { findAccount, homeCurrency } = useLookups();
  const accountCurrency = findAccount(transaction.accountId)?.currency ?? currency;

  return (
    <>
      {currency !== homeCurrency && <HomeConversion transaction={transaction} />}
      {accountCurrency !== currency && accountCurrency !== homeCurrency && (
        <RowCard>
          <FieldRow
            icon="wallet-outline"
            label={t(isAccountAmountEstimated ? 'rates.estimatedIn' : 'rates.inCurrency', {
              currency: accountCurrency,
            })}
            value={
              accountAmount
                ? formatMoney(toMinorUnits(accountAmount, accountCurrency), accountCurrency, { sign: 'always' })
                : t('rates.pending')
            }
            isMissing={!accountAmount}
          />
        </RowCard>
      )}
    </>
  );
}
