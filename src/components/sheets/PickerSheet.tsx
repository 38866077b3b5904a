import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { hasSearchField, OptionList, type OptionSourceProps } from './OptionList';
import { type BaseSheetProps, Sheet } from './Sheet';

interface PickerSheetProps<Value> extends BaseSheetProps, OptionSourceProps<Value> {
  value?: Value | null;
  onSelect(value: Value): unknown;
  footer?: ReactNode;
}

/** Picks one option. It calls `onClose` before `onSelect` or `onCreate`, so that those may open another sheet. */
export function PickerSheet<Value>({
  isOpen,
  title,
  onClose,
  value,
  onSelect,
  footer,
  ...source
}: PickerSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  function createValue(text: string): void {
    onClose();
    source.onCreate?.(text);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      footer={footer}
      isScrollable={false}
      isFullHeight={hasSearchField(source)}
    >
      <OptionList
        {...source}
        role="radio"
        selectedValues={[value]}
        onPress={selectValue}
        onCreate={source.onCreate && createValue}
      />
    </Sheet>
  );
}

interface MultiPickerSheetProps<Value> extends BaseSheetProps, OptionSourceProps<Value> {
  values: readonly Value[];
  onChange(values: Value[]): unknown;
}

/** Picks any number of options, and reports each change at once. */
export function MultiPickerSheet<Value>({
  isOpen,
  title,
  onClose,
  values,
  onChange,
  ...source
}: MultiPickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const footer = <Button label={t('common.actions.done')} onPress={onClose} />;

  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value]);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      footer={footer}
      isScrollable={false}
      isFullHeight={hasSearchField(source)}
    >
      <OptionList {...source} role="checkbox" selectedValues={values} onPress={toggleValue} />
    </Sheet>
  );
}
