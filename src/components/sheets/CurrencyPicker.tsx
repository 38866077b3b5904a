import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CURRENCY_CODES } from '../../domain/money/currencies';
import { useFormatter } from '../../hooks/useFormatter';
import { GUTTER } from '../../theme';
import { Stack } from '../layout/Stack';
import { OptionList, type PickerOption } from './OptionList';
import { type BaseSheetProps, Sheet } from './Sheet';

interface CurrencyListProps {
  value?: string | null;
  /** Listed first, in this order, and followed by `value`. */
  suggestedCurrencies?: readonly string[];
  onSelect(currency: string): unknown;
}

/** A searchable list of all currencies. It fills a parent that has gutters, such as `FixedScreen`. */
export function CurrencyList({ value, suggestedCurrencies = [], onSelect }: CurrencyListProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrencyName, getCurrencySymbol, locale } = useFormatter();
  const sortedCodes = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return [...CURRENCY_CODES].sort((left, right) => collator.compare(getCurrencyName(left), getCurrencyName(right)));
  }, [getCurrencyName, locale]);

  function buildOptions(codes: string[], section: string): PickerOption<string>[] {
    return codes.map((code) => {
      const symbol = getCurrencySymbol(code);
      return {
        value: code,
        label: getCurrencyName(code),
        description: symbol === code ? code : `${code} · ${symbol}`,
        section,
      };
    });
  }

  const suggestedCodes = new Set(value ? [...suggestedCurrencies, value] : suggestedCurrencies);
  const otherCodes = sortedCodes.filter((code) => !suggestedCodes.has(code));
  const options = [
    ...buildOptions([...suggestedCodes], t('money.currencyPicker.suggested')),
    ...buildOptions(otherCodes, t('money.currencyPicker.all')),
  ];
  return (
    <View style={styles.list}>
      <OptionList
        role="radio"
        options={options}
        searchLabel={t('money.currencyPicker.search')}
        selectedValues={[value]}
        onPress={onSelect}
      />
    </View>
  );
}

type CurrencyPickerProps = CurrencyListProps & Omit<BaseSheetProps, 'title'> & { title?: string };

export function CurrencyPicker({ isOpen, title, onClose, onSelect, ...listProps }: CurrencyPickerProps): ReactElement {
  const { t } = useTranslation();

  function selectCurrency(currency: string): void {
    onClose();
    onSelect(currency);
  }

  return (
    <Sheet isOpen={isOpen} title={title ?? t('money.currency')} onClose={onClose} isScrollable={false} isFullHeight>
      <Stack flex={1} paddingHorizontal="lg">
        <CurrencyList {...listProps} onSelect={selectCurrency} />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -GUTTER },
});
