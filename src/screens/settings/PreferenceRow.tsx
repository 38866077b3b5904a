import type { ReactElement } from 'react';

import { ListRow, type PickerOption, PickerSheet } from '../../components';
import type { Preferences } from '../../domain/preferences/preferences';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  title: string;
  tile: { icon: string; color: string };
  options: PickerOption<Preferences[Name]>[];
}

export function PreferenceRow<Name extends keyof Preferences>({
  name,
  title,
  tile,
  options,
}: PreferenceRowProps<Name>): ReactElement {
  const { preferences } = useServices();
  const value = usePreferences()[name];
  const { openSheet, sheetProps } = useDisclosure();
  const select = useAction((newValue: Preferences[Name]) => preferences.updateState({ [name]: newValue }));
  return (
    <>
      <ListRow
        tile={tile}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={openSheet}
      />
      <PickerSheet {...sheetProps} title={title} options={options} value={value} onSelect={select.run} />
    </>
  );
}
