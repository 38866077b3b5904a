import { useTranslation } from 'react-i18next';

import type { PickerOption } from '../../components';
import type { Category } from '../../domain/records/schemas';
import { type CategoryLabel, useLookups } from '../../hooks/useLookups';

export function toCategoryOption({ id, name, icon, color }: CategoryLabel & { id: string }): PickerOption<string> {
  return { value: id, label: name, tile: { icon, color } };
}

/** Lists the open categories with those of `firstKind` first, and the selected one even if it is archived or missing. */
export function useCategoryOptions(
  firstKind: NonNullable<Category['kind']>,
  selectedId?: string,
): PickerOption<string>[] {
  const { t } = useTranslation();
  const { categories, getCategoryLabel } = useLookups();
  const options = ([firstKind, firstKind === 'expense' ? 'income' : 'expense'] as const).flatMap((sectionKind) =>
    categories
      .filter(({ archived, kind = 'expense' }) => kind === sectionKind && !archived)
      .map((category) => ({ ...toCategoryOption(category), section: t(`categories.kinds.${sectionKind}`) })),
  );
  const isSelectedListed = !selectedId || options.some(({ value }) => value === selectedId);
  return isSelectedListed
    ? options
    : [toCategoryOption({ id: selectedId, ...getCategoryLabel(selectedId) }), ...options];
}
