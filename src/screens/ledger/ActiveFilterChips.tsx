import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '../../components';
import { getMonthOfDate } from '../../domain/dates/months';
import { hasConditions, type TransactionFilter } from '../../domain/transactions/queries';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { ExportCsvChip } from '../backup/ExportCsvChip';

interface ActiveFilterChipsProps {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
}

interface FilterChip {
  label: string;
  /** The change to the filter that removes this chip. */
  removal: TransactionFilter;
}

export function ActiveFilterChips({ filter, onChange }: ActiveFilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const { getAccountName, getCategoryLabel, homeCurrency, monthStartDay } = useLookups();
  if (!hasConditions(filter)) return null;

  function buildListChips<Value>(
    name: keyof TransactionFilter,
    values: Value[] = [],
    getLabel: (value: Value) => string,
  ): FilterChip[] {
    return values.map((value) => ({
      label: getLabel(value),
      removal: { [name]: values.filter((other) => other !== value) },
    }));
  }

  const chips = [
    ...buildListChips('accountIds', filter.accountIds, getAccountName),
    ...buildListChips('categoryIds', filter.categoryIds, (id) => getCategoryLabel(id).name),
    ...buildListChips('types', filter.types, (type) => t(`transactions.types.${type}`)),
    ...buildListChips('tags', filter.tags, (tag) => `#${tag}`),
  ];
  if (filter.startDate) {
    const label = formatMonth(getMonthOfDate(filter.startDate, monthStartDay), monthStartDay);
    chips.unshift({ label, removal: { startDate: undefined, endDate: undefined } });
  }
  for (const name of ['minHomeMinor', 'maxHomeMinor'] as const) {
    const bound = filter[name];
    if (bound === undefined) continue;
    const amount = formatMoney(bound, homeCurrency, { dropsZeroFraction: true, isAlwaysVisible: true });
    chips.push({
      label: t(name === 'minHomeMinor' ? 'ledger.filter.minChip' : 'ledger.filter.maxChip', { amount }),
      removal: { [name]: undefined },
    });
  }

  return (
    <Row wraps>
      {chips.map(({ label, removal }, index) => (
        <Chip
          key={index}
          label={label}
          tone="accent"
          trailingIcon="close"
          accessibilityLabel={t('ledger.filter.remove', { label })}
          onPress={() => onChange({ ...filter, ...removal })}
        />
      ))}
      <ExportCsvChip filter={filter} />
    </Row>
  );
}
