import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, SIZES, SPACING } from '../../theme';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Badge, type BadgeProps } from '../text/Badge';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Tile, type TileProps } from '../text/Tile';
import { RowContainer } from './RowContainer';

interface Selection {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The line limit of the title and of the subtitle. 0 means no limit. */
  lineCount?: number;
  tile?: TileProps;
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  subvalue?: string;
  subvalueColor?: ColorName;
  badge?: BadgeProps;
  /** May be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  selection?: Selection;
  /** Defaults to the row's texts, separated by commas. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress?(): unknown;
}

const VALUE_CHARACTER_WIDTH = 8.5;
/** The gutters, the padding, the tile and the shortest useful title. */
const RESERVED_WIDTH = 220;

/** Returns whether `value` must move under the title, because it would leave the title too little width. */
function useIsStacked(value = ''): boolean {
  const { width, fontScale } = useWindowDimensions();
  return useIsTextLarge() || value.length * VALUE_CHARACTER_WIDTH * fontScale > width - RESERVED_WIDTH;
}

function getSelectionIcon({ role, isChecked }: Selection): IconName {
  if (role === 'checkbox') return isChecked ? 'checkbox' : 'square-outline';
  return isChecked ? 'checkmark-circle' : 'ellipse-outline';
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, tile, value, subvalue, badge, selection, accessibilityLabel } = props;
  const isStacked = useIsStacked(value);
  const lineCountWithValue = isStacked ? 2 : 1;
  const lineCount = props.lineCount ?? (value ? lineCountWithValue : 3);
  return (
    <RowContainer
      labelParts={accessibilityLabel ? [accessibilityLabel] : [title, subtitle, value, subvalue, badge?.label]}
      minHeight={tile || subtitle ? SIZES.listRow : SIZES.fieldRow}
      role={selection?.role}
      aria-checked={selection?.isChecked}
      isDisabled={props.isDisabled}
      onPress={props.onPress}
    >
      {props.leading}
      {tile && <Tile {...tile} />}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && styles.titles}>
          <Text variant="bodyStrong" numberOfLines={lineCount}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!(value || subvalue || badge) && (
          <View style={isStacked ? styles.stackedValues : styles.values}>
            {!!value && (
              <Text
                variant="bodyStrong"
                color={props.valueColor}
                numberOfLines={1}
                adjustsFontSizeToFit={isStacked}
                style={styles.figure}
              >
                {value}
              </Text>
            )}
            {!!subvalue && (
              <Text variant="secondary" color={props.subvalueColor} numberOfLines={lineCount} style={styles.figure}>
                {subvalue}
              </Text>
            )}
            {badge && <Badge {...badge} />}
          </View>
        )}
      </View>
      {props.trailing}
      {selection && (
        <Icon name={getSelectionIcon(selection)} size={22} color={selection.isChecked ? 'accent' : 'secondaryText'} />
      )}
      {props.hasChevron && <Icon name="chevron-forward" size={16} color="secondaryText" />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedBody: { flex: 1 },
  titles: { flex: 1 },
  values: { alignItems: 'flex-end', maxWidth: '75%' },
  stackedValues: { alignItems: 'flex-start' },
  figure: { fontVariant: ['tabular-nums'] },
});
