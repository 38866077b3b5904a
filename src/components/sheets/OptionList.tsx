import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { normalizeText } from '../../domain/text';
import { GUTTER, SPACING } from '../../theme';
import { Button } from '../controls/Button';
import { SearchField } from '../fields/SearchField';
import { CardItem } from '../layout/Card';
import { SectionHeader } from '../layout/SectionHeader';
import { ListRow } from '../rows/ListRow';
import { Text } from '../text/Text';
import type { TileProps } from '../text/Tile';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Trailing text, such as a balance. */
  detail?: string;
  tile?: TileProps;
  /** Consecutive options with the same section form one titled card. */
  section?: string;
  isDisabled?: boolean;
}

export interface OptionSourceProps<Value> {
  options: readonly PickerOption<Value>[];
  /** Defaults to true for more than 10 options, and with `onCreate`. */
  isSearchable?: boolean;
  searchLabel?: string;
  emptyMessage?: string;
  /** Offers the search text as a new value when no option has it as its label. */
  onCreate?(text: string): void;
}

interface OptionListProps<Value> extends OptionSourceProps<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null | undefined)[];
  onPress(value: Value): void;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

export function hasSearchField({ isSearchable, options, onCreate }: OptionSourceProps<unknown>): boolean {
  return isSearchable ?? (onCreate !== undefined || options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH);
}

function filterOptions<Value>(options: readonly PickerOption<Value>[], query: string): readonly PickerOption<Value>[] {
  if (!query) return options;
  return options.filter(({ label, description = '' }) => normalizeText(`${label} ${description}`).includes(query));
}

/** The searchable, virtualized list inside a picker. It brings its own gutters. */
export function OptionList<Value>(props: OptionListProps<Value>): ReactElement {
  const { options, searchLabel, emptyMessage, role, selectedValues, onPress, onCreate } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const text = searchText.trim();
  const query = normalizeText(searchText);
  const matches = useMemo(() => filterOptions(options, query), [options, query]);
  const canCreate = !!onCreate && !!query && !matches.some(({ label }) => label === text);

  function createOption(): void {
    onCreate?.(text);
    setSearchText('');
  }

  function renderOption({ item, index }: ListRenderItemInfo<PickerOption<Value>>): ReactElement {
    const isFirst = index === 0 || matches[index - 1]?.section !== item.section;
    const isLast = index === matches.length - 1 || matches[index + 1]?.section !== item.section;
    return (
      <View style={isFirst && index > 0 && !item.section && styles.untitledSection}>
        {isFirst && !!item.section && <SectionHeader isListItem title={item.section} />}
        <CardItem isFirst={isFirst} isLast={isLast}>
          <ListRow
            title={item.label}
            subtitle={item.description}
            subvalue={item.detail}
            tile={item.tile}
            selection={{ role, isChecked: selectedValues.includes(item.value) }}
            isDisabled={item.isDisabled}
            onPress={() => onPress(item.value)}
          />
        </CardItem>
      </View>
    );
  }

  return (
    <>
      {hasSearchField(props) && (
        <View style={styles.search}>
          <SearchField
            label={searchLabel ?? t('common.search.label')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {canCreate && (
            <Button variant="tinted" icon="add" label={t('common.picker.create', { text })} onPress={createOption} />
          )}
        </View>
      )}
      {matches.length === 0 && !canCreate && (
        <Text color="secondaryText" align="center" style={styles.emptyMessage}>
          {query ? t('common.picker.noMatches', { text }) : (emptyMessage ?? t('common.picker.empty'))}
        </Text>
      )}
      <FlatList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        renderItem={renderOption}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  untitledSection: { paddingTop: SPACING.md },
  emptyMessage: { padding: SPACING.xxl },
});
