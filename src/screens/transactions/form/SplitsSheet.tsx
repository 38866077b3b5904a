import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Badge,
  Button,
  Chip,
  ChoiceField,
  IconButton,
  Row,
  RowCard,
  Sheet,
  Stack,
  TextField,
} from '../../../components';
import { fromMinorUnits } from '../../../domain/money/amounts';
import { formatAmountInput } from '../../../domain/money/parseAmount';
import type { Category } from '../../../domain/records/schemas';
import { getSplitRemainder } from '../../../domain/transactions/getSplitRemainder';
import type { SplitFormValues, TransactionFormValues } from '../../../domain/transactions/transactionForm';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatter } from '../../../hooks/useFormatter';
import { useCategoryOptions } from '../../categories/categoryOptions';

export const EMPTY_SPLIT: SplitFormValues = { categoryId: '', amount: '', note: '' };

type CategoryKind = NonNullable<Category['kind']>;

interface SplitEditorProps {
  number: number;
  split: SplitFormValues;
  currency: string;
  categoryKind: CategoryKind;
  error?: string;
  onChange(changes: Partial<SplitFormValues>): void;
  onRemove(): void;
}

function SplitEditor({
  number,
  split,
  currency,
  categoryKind,
  error,
  onChange,
  onRemove,
}: SplitEditorProps): ReactElement {
  const { t } = useTranslation();
  const options = useCategoryOptions(categoryKind, split.categoryId);
  return (
    <Stack gap="sm">
      <Row>
        <Stack flex={1}>
          <RowCard>
            <ChoiceField
              icon="pricetag-outline"
              label={t('transactions.splits.part', { number })}
              options={options}
              value={split.categoryId}
              onChange={(categoryId) => onChange({ categoryId })}
            />
          </RowCard>
        </Stack>
        <IconButton icon="trash-outline" label={t('transactions.splits.remove', { number })} onPress={onRemove} />
      </Row>
      <Row align="flex-start">
        <Stack flex={1}>
          <AmountField
            label={t('transactions.splits.amount', { number })}
            currency={currency}
            value={split.amount}
            error={error}
            onChangeText={(amount) => onChange({ amount })}
          />
        </Stack>
        <Stack flex={1}>
          <TextField
            label={t('transactions.splits.note', { number })}
            placeholder={t('common.fields.optional')}
            value={split.note}
            onChangeText={(note) => onChange({ note })}
          />
        </Stack>
      </Row>
    </Stack>
  );
}

interface SplitsSheetProps extends Pick<TransactionFormValues, 'amount' | 'currency' | 'splits'> {
  isOpen: boolean;
  categoryKind: CategoryKind;
  onChange(splits: SplitFormValues[]): void;
  /** Called when one split is left, with its category. */
  onEnd(categoryId: string): void;
  onClose(): void;
}

export function SplitsSheet({
  isOpen,
  categoryKind,
  onChange,
  onEnd,
  onClose,
  ...values
}: SplitsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { decimalMark, formatMoney } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { currency, splits } = values;
  const { remainderMinor, splitErrors } = getSplitRemainder(values, decimalMark);
  const remainder = formatMoney(remainderMinor, currency, { sign: 'never', isAlwaysVisible: true });
  const emptyIndex = splits.findIndex(({ amount }) => amount.trim() === '');

  function changeSplit(index: number, changes: Partial<SplitFormValues>): void {
    onChange(splits.map((split, otherIndex) => (otherIndex === index ? { ...split, ...changes } : split)));
  }

  function removeSplit(index: number): void {
    const otherSplits = splits.filter((_, otherIndex) => otherIndex !== index);
    if (otherSplits.length > 1) onChange(otherSplits);
    else onEnd(otherSplits[0]?.categoryId ?? '');
  }

  function assignRemainder(): void {
    changeSplit(emptyIndex, { amount: formatAmountInput(fromMinorUnits(remainderMinor, currency), decimalMark) });
  }

  const footer = (
    <Stack gap="sm">
      <Row justify="space-between" wraps>
        {remainderMinor === 0 && <Badge tone="positive" icon="checkmark" label={t('transactions.splits.balanced')} />}
        {remainderMinor > 0 && <Badge tone="warning" label={t('transactions.splits.left', { amount: remainder })} />}
        {remainderMinor < 0 && <Badge tone="negative" label={t('transactions.splits.over', { amount: remainder })} />}
        {remainderMinor > 0 && emptyIndex >= 0 && (
          <Chip
            tone="accent"
            label={t('transactions.splits.assignRest', { number: emptyIndex + 1 })}
            onPress={assignRemainder}
          />
        )}
      </Row>
      <Button label={t('common.actions.done')} onPress={onClose} />
    </Stack>
  );
  return (
    <Sheet isOpen={isOpen} title={t('transactions.splits.start')} isFullHeight footer={footer} onClose={onClose}>
      <Stack gap="xxl">
        {splits.map((split, index) => (
          <SplitEditor
            key={index}
            number={index + 1}
            split={split}
            currency={currency}
            categoryKind={categoryKind}
            error={splitErrors[index] && getErrorMessage(splitErrors[index])}
            onChange={(changes) => changeSplit(index, changes)}
            onRemove={() => removeSplit(index)}
          />
        ))}
        <Button
          variant="tinted"
          icon="add"
          label={t('transactions.splits.add')}
          onPress={() => onChange([...splits, EMPTY_SPLIT])}
        />
      </Stack>
    </Sheet>
  );
}
