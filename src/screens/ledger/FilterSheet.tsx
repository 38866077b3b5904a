import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormAmountField,
  FormChoiceField,
  FormMultiChoiceField,
  Row,
  RowCard,
  Sheet,
  Stack,
} from '../../components';
import { countMonthsBetween } from '../../domain/dates/calendar';
import { getMonthOfDate, shiftMonth } from '../../domain/dates/months';
import type { Services } from '../../domain/services';
import { NO_CATEGORY_ID, TRANSACTION_TYPES } from '../../domain/transactions/effects';
import { type FilterFormValues, parseFilterForm, toFilterFormValues } from '../../domain/transactions/filterForm';
import type { TransactionFilter } from '../../domain/transactions/queries';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useQuery } from '../../hooks/useQuery';
import { toAccountOption } from '../accounts/accountOptions';
import { toCategoryOption } from '../categories/categoryOptions';
import { useTagOptions } from '../transactions/form/useTagOptions';
import type { Control } from 'react-hook-form';

interface FilterSheetProps {
  isOpen: boolean;
  filter: TransactionFilter;
  onApply(filter: TransactionFilter): void;
  onClose(): void;
}

/** Lists the months from the latest transaction's back to the earliest's. */
function listMonths({ ledger, transactions }: Services): string[] {
  const range = transactions.findDateRange();
  if (!range) return [];
  const { monthStartDay } = ledger.getSettings();
  const lastMonth = getMonthOfDate(range.endDate, monthStartDay);
  const length = countMonthsBetween(getMonthOfDate(range.startDate, monthStartDay), lastMonth) + 1;
  return Array.from({ length }, (_, index) => shiftMonth(lastMonth, -index));
}

function FilterFields({ control }: { control: Control<FilterFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { accounts, categories, getCategoryLabel, homeCurrency, monthStartDay } = useLookups();
  const placeholder = t('ledger.filter.any');
  const monthOptions = useQuery(listMonths).map((month) => ({
    value: month,
    label: formatMonth(month, monthStartDay, 'heading'),
  }));
  const categoryOptions = [...categories, { id: NO_CATEGORY_ID, ...getCategoryLabel(NO_CATEGORY_ID) }].map(
    toCategoryOption,
  );
  const typeOptions = TRANSACTION_TYPES.map((type) => ({ value: type, label: t(`transactions.types.${type}`) }));
  const fieldProps = { control, placeholder };

  return (
    <Stack>
      <RowCard>
        <FormChoiceField
          {...fieldProps}
          name="month"
          icon="calendar-outline"
          label={t('ledger.filter.month')}
          options={[{ value: '', label: placeholder }, ...monthOptions]}
        />
        <FormMultiChoiceField
          {...fieldProps}
          name="accountIds"
          icon="wallet-outline"
          label={t('transactions.fields.account')}
          options={accounts.map(toAccountOption)}
        />
        <FormMultiChoiceField
          {...fieldProps}
          name="categoryIds"
          icon="pricetag-outline"
          label={t('transactions.fields.category')}
          options={categoryOptions}
        />
        <FormMultiChoiceField
          {...fieldProps}
          name="types"
          icon="swap-vertical-outline"
          label={t('transactions.fields.type')}
          options={typeOptions}
        />
        <FormMultiChoiceField
          {...fieldProps}
          name="tags"
          icon="bookmark-outline"
          label={t('transactions.fields.tags')}
          options={useTagOptions()}
          emptyMessage={t('ledger.filter.noTags')}
        />
      </RowCard>
      <Row align="flex-start" gap="md">
        {(['minAmount', 'maxAmount'] as const).map((name) => (
          <Stack key={name} flex={1}>
            <FormAmountField
              control={control}
              name={name}
              label={t(`ledger.filter.${name}`)}
              currency={homeCurrency}
              placeholder={placeholder}
            />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

export function FilterSheet({ isOpen, filter, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useFormatter();
  const { homeCurrency, monthStartDay } = useLookups();
  const context = { decimalMark, homeCurrency, monthStartDay };
  const { control, reset, submitFields } = useParsedForm(toFilterFormValues(filter, context), (values) =>
    parseFilterForm(values, context),
  );
  useEffect(() => {
    if (isOpen) reset(toFilterFormValues(filter, { decimalMark, homeCurrency, monthStartDay }));
  }, [decimalMark, filter, homeCurrency, isOpen, monthStartDay, reset]);

  function applyConditions(conditions: TransactionFilter): void {
    onApply({ ...conditions, search: filter.search });
    onClose();
  }

  const footer = (
    <Row>
      <Button flex={1} variant="tinted" label={t('ledger.filter.clear')} onPress={() => applyConditions({})} />
      <Button flex={1} label={t('ledger.filter.apply')} onPress={() => submitFields(applyConditions)} />
    </Row>
  );
  return (
    <Sheet isOpen={isOpen} title={t('ledger.filter.title')} footer={footer} onClose={onClose}>
      <FilterFields control={control} />
    </Sheet>
  );
}
