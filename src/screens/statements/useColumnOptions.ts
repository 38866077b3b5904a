import { useTranslation } from 'react-i18next';

import type { PickerOption } from '../../components';
import type { CsvLayout } from '../../domain/statements/types';

/** Returns an option for each column, in file order, with a few of its values. */
export function useColumnOptions(layout: CsvLayout | undefined): PickerOption<number>[] {
  const { t } = useTranslation();
  return (layout?.columns ?? []).map(({ index, header, samples }) => ({
    value: index,
    label: header || t('statements.columns.numbered', { number: index + 1 }),
    description: samples.join(' · '),
  }));
}
