import type { ReactElement } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  FieldRow,
  Footnote,
  FormChoiceField,
  FormHeroAmountField,
  FormSwitchRow,
  RowCard,
} from '../../components';
import { BUDGET_SCOPES, type BudgetFields, getDefaultScope } from '../../domain/budgets/budgetForm';
import { getBudgetMonth } from '../../domain/budgets/budgetMonth';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { toCategoryOption } from '../categories/categoryOptions';
import { LimitSuggestion } from './LimitSuggestion';

type BudgetForm = Pick<UseFormReturn<BudgetFields>, 'control' | 'setValue'>;

interface BudgetFormFieldsProps extends BudgetForm {
  isCategoryLocked: boolean;
}

function CategoryChoiceField({ control, setValue }: BudgetForm): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { categories } = useLookups();
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const isScopeEdited = useController({ control, name: 'scope' }).fieldState.isDirty;
  const month = useWatch({ control, name: 'month' });
  const budgetedIds = useQuery(getBudgetMonth, month).lines.map(({ categoryId }) => categoryId);
  const options = categories
    .filter(({ id, archived, kind }) => !archived && kind !== 'income' && !budgetedIds.includes(id))
    .map(toCategoryOption);

  function selectCategory(categoryId: string): void {
    field.onChange(categoryId);
    if (!isScopeEdited) setValue('scope', getDefaultScope(services, { categoryId, month }));
  }

  return (
    <ChoiceField
      icon="pricetag-outline"
      label={t('transactions.fields.category')}
      options={options}
      emptyMessage={t('budgets.fields.noCategories')}
      value={field.value}
      error={fieldState.error?.message}
      onChange={selectCategory}
    />
  );
}

export function BudgetFormFields({ control, setValue, isCategoryLocked }: BudgetFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { getCategoryLabel, monthStartDay } = useLookups();
  const [categoryId, currency, month, scope] = useWatch({
    control,
    name: ['categoryId', 'currency', 'month', 'scope'],
  });
  const scopeOptions = BUDGET_SCOPES.map((value) => ({
    value,
    label: t(`budgets.scopes.${value}`, { month: formatMonth(month, monthStartDay) }),
    description: t(`budgets.scopeHints.${value}`),
  }));

  return (
    <>
      <FormHeroAmountField
        control={control}
        name="monthlyLimit"
        label={t('budgets.fields.limit')}
        hint={t('budgets.fields.limit')}
        currency={currency}
      />
      <LimitSuggestion
        categoryId={categoryId}
        onAccept={(text) => setValue('monthlyLimit', text, { shouldDirty: true, shouldValidate: true })}
      />
      <RowCard>
        {isCategoryLocked ? (
          <FieldRow
            icon="pricetag-outline"
            label={t('transactions.fields.category')}
            value={getCategoryLabel(categoryId).name}
          />
        ) : (
          <CategoryChoiceField control={control} setValue={setValue} />
        )}
        <FormChoiceField
          control={control}
          name="scope"
          icon="calendar-outline"
          label={t('budgets.fields.scope')}
          options={scopeOptions}
        />
        <FormSwitchRow
          control={control}
          name="isRolloverEnabled"
          icon="arrow-redo-outline"
          label={t('budgets.fields.rollover')}
          description={t('budgets.fields.rolloverHint')}
        />
      </RowCard>
      <Footnote icon="time-outline" text={t(`budgets.scopeHints.${scope}`)} />
    </>
  );
}
