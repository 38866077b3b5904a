import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, FONT_FAMILIES, GUTTER, RADII, SIZES, SPACING } from '../../theme';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Includes the segments' padding. */
const WIDTH_PER_CHARACTER = 9.5;

/** Labels that do not fit use a smaller size, and then wrap to a second line. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const characterCount = options.reduce((count, option) => count + option.label.length, 0);
  const isCompact = characterCount * WIDTH_PER_CHARACTER > width - 2 * GUTTER;
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
                style={[styles.label, isCompact && styles.compactLabel]}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: colors.inset,
  },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: colors.inset,
  },
  selectedSegment: { backgroundColor: colors.card },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14 },
  compactLabel: { fontSize: 12 },
}));
