import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, FieldRow, Row, RowCard, Stack, SummaryCard, SwitchRow, Text } from '../../components';
import { toMinorUnits } from '../../domain/money/amounts';
import type { AccountSummary } from '../../domain/statements/import/summarizeImport';
import type { ParsedStatement } from '../../domain/statements/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';

interface AccountSummaryCardsProps {
  summary: AccountSummary;
  statement: ParsedStatement;
  keepsBalance: boolean;
  onToggleBalance(): void;
}

function Total({ label, minorUnits, currency }: { label: string; minorUnits: number; currency: string }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="secondary" color="onSummarySecondary">
        {label}
      </Text>
      <Amount variant="bodyStrong" color="onSummary" sign="always" minorUnits={minorUnits} currency={currency} />
    </Stack>
  );
}

/** The totals of one account's new rows, and what they do to its balance. */
export function AccountSummaryCards({
  summary,
  statement,
  keepsBalance,
  onToggleBalance,
}: AccountSummaryCardsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { getAccountName } = useLookups();
  const { account, balanceChangeMinor, balanceMinor, inflowMinor, outflowMinor, pendingCount } = summary;
  const { currency } = account;
  const closingBalance = (statement.rows[0]?.currency ?? currency) === currency && statement.closingBalance;
  const details = [
    [...new Set([summary.startDate, summary.endDate])].map((date) => formatDate(date, 'medium')).join(' – '),
    ...(pendingCount > 0 ? [t('ledger.awaitingRate', { count: pendingCount })] : []),
  ];

  return (
    <>
      <SummaryCard
        label={t('statements.summary.net', { account: getAccountName(account.id) })}
        minorUnits={inflowMinor + outflowMinor}
        currency={currency}
        sign="always"
        detailValue={t('statements.summary.count', { count: summary.rowCount })}
      >
        <Row wraps gap="xxl">
          <Total label={t('statements.summary.moneyIn')} minorUnits={inflowMinor} currency={currency} />
          <Total label={t('statements.summary.moneyOut')} minorUnits={outflowMinor} currency={currency} />
        </Row>
        <Text variant="secondary" color="onSummarySecondary">
          {details.join(' · ')}
        </Text>
      </SummaryCard>
      <RowCard>
        <FieldRow
          label={t('statements.summary.balanceAfter')}
          value={formatMoney(keepsBalance ? balanceMinor : balanceMinor + balanceChangeMinor, currency)}
        />
        {closingBalance && (
          <FieldRow
            label={t('statements.summary.closingBalance')}
            value={formatMoney(toMinorUnits(closingBalance.amount, currency), currency)}
          />
        )}
        {balanceChangeMinor !== 0 && (
          <SwitchRow
            label={t('statements.summary.keepBalance', { amount: formatMoney(balanceMinor, currency) })}
            description={t('statements.summary.keepBalanceHint')}
            value={keepsBalance}
            onChange={onToggleBalance}
          />
        )}
      </RowCard>
    </>
  );
}
