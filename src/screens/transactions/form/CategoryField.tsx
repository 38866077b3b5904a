import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, PickerSheet } from '../../../components';
import { NO_CATEGORY_ID } from '../../../domain/transactions/effects';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLookups } from '../../../hooks/useLookups';
import { toCategoryOption, useCategoryOptions } from '../../categories/categoryOptions';
import { EMPTY_SPLIT, SplitsSheet } from './SplitsSheet';
import type { TransactionFieldProps } from './TransactionFormFields';

/** One row for either the category or the splits that replace it. */
export function CategoryField({ control, isMissing }: TransactionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getCategoryLabel } = useLookups();
  const [type, amount, currency] = useWatch({ control, name: ['type', 'amount', 'currency'] });
  const category = useController({ control, name: 'categoryId' }).field;
  const { field: splits, fieldState } = useController({ control, name: 'splits' });
  const picker = useDisclosure();
  const splitsSheet = useDisclosure();
  const categoryKind = type === 'income' ? 'income' : 'expense';
  const noCategoryOption = toCategoryOption({ id: NO_CATEGORY_ID, ...getCategoryLabel(NO_CATEGORY_ID) });
  const isSplit = splits.value.length > 0;
  const categoryIds = isSplit ? splits.value.map(({ categoryId }) => categoryId) : [category.value].filter(Boolean);

  function startSplit(): void {
    splits.onChange([{ ...EMPTY_SPLIT, categoryId: category.value }, EMPTY_SPLIT]);
    picker.sheetProps.onClose();
    splitsSheet.openSheet();
  }

  function endSplit(categoryId: string): void {
    category.onChange(categoryId);
    splits.onChange([]);
    splitsSheet.sheetProps.onClose();
  }

  return (
    <>
      <FieldRow
        icon={isSplit ? 'git-branch-outline' : 'pricetag-outline'}
        label={t(isSplit ? 'transactions.fields.splits' : 'transactions.fields.category')}
        value={categoryIds.map((id) => getCategoryLabel(id).name).join(', ')}
        placeholder={t('common.fields.chooseOne')}
        isMissing={isMissing && categoryIds.length === 0}
        error={fieldState.error?.message}
        onPress={isSplit ? splitsSheet.openSheet : picker.openSheet}
      />
      <PickerSheet
        {...picker.sheetProps}
        title={t('transactions.fields.category')}
        options={[...useCategoryOptions(categoryKind, category.value), noCategoryOption]}
        value={category.value}
        footer={
          <Button
            variant="tinted"
            icon="git-branch-outline"
            label={t('transactions.splits.start')}
            onPress={startSplit}
          />
        }
        onSelect={category.onChange}
      />
      <SplitsSheet
        {...splitsSheet.sheetProps}
        amount={amount}
        currency={currency}
        categoryKind={categoryKind}
        splits={splits.value}
        onChange={splits.onChange}
        onEnd={endSplit}
      />
    </>
  );
}
