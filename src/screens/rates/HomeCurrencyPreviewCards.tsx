import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, ListRow, RowCard, SectionHeader, Stack, Text } from '../../components';
import { toMinorUnits } from '../../domain/money/amounts';
import type { HomeCurrencyPreview } from '../../domain/rates/changeHomeCurrency';
import type { Budget } from '../../domain/records/schemas';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { HUES } from '../../theme';
import { useRateLabel } from './useRateLabel';

/** Returns each category's latest limit, unless it has ended. */
function listCurrentBudgets({ budgets }: HomeCurrencyPreview): HomeCurrencyPreview['budgets'] {
  const oldestFirst = [...budgets].sort((left, right) => left.before.startMonth.localeCompare(right.before.startMonth));
  const latestByCategory = new Map(oldestFirst.map((versions) => [versions.before.categoryId, versions]));
  return [...latestByCategory.values()].filter(({ before }) => !before.endMonth);
}

export function HomeCurrencyPreviewCards({
  currency,
  preview,
}: {
  currency: string;
  preview: HomeCurrencyPreview;
}): ReactElement {
  const { rate, transactionCount, unconvertibleCount } = preview;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { getCategoryLabel, homeCurrency } = useLookups();
  const getRateLabel = useRateLabel();
  const budgets = listCurrentBudgets(preview);

  function formatLimit({ monthlyLimit, currency: limitCurrency = homeCurrency }: Budget): string {
    return formatMoney(toMinorUnits(monthlyLimit, limitCurrency), limitCurrency);
  }

  return (
    <>
      <Stack align="center" gap="xs" paddingVertical="md">
        <Text variant="title">{`${homeCurrency} → ${currency}`}</Text>
        {rate && <Text variant="secondary">{t('rates.home.todayRate', { rate: getRateLabel(rate) })}</Text>}
      </Stack>
      <RowCard>
        <ListRow
          tile={{ icon: 'receipt', color: HUES.blue }}
          lineCount={4}
          title={t('rates.home.transactions', { count: transactionCount })}
          subtitle={t('rates.home.transactionsHint')}
        />
        <ListRow
          tile={{ icon: 'wallet', color: HUES.green }}
          lineCount={4}
          title={t('rates.home.accounts')}
          subtitle={t('rates.home.accountsHint')}
        />
        {unconvertibleCount > 0 && (
          <ListRow
            tile={{ icon: 'alert-circle', color: HUES.yellow }}
            lineCount={4}
            title={t('rates.home.unconvertible', { count: unconvertibleCount })}
            subtitle={t('rates.home.unconvertibleHint')}
          />
        )}
      </RowCard>
      <Footnote icon="people-outline" text={t('rates.home.sharedHint')} />
      {budgets.length > 0 && (
        <>
          <SectionHeader title={t('rates.home.limits')} />
          <RowCard>
            {budgets.map(({ before, after }) => {
              const { name, icon, color } = getCategoryLabel(before.categoryId);
              return (
                <ListRow
                  key={before.id}
                  tile={{ icon, color }}
                  title={name}
                  value={formatLimit(after)}
                  subvalue={t('rates.home.was', { amount: formatLimit(before) })}
                />
              );
            })}
          </RowCard>
        </>
      )}
    </>
  );
}
