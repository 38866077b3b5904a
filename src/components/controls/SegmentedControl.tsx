import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, FONT_FAMILIES, RADII, SIZES, SPACING } from '../../theme';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Segments wrap to a second line when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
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
              <Text color={isSelected ? 'text' : 'secondaryText'} align="center" style={styles.label}>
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
    paddingHorizontal: 6,
    borderRadius: RADII.sm,
    backgroundColor: colors.inset,
  },
  selectedSegment: { backgroundColor: colors.card },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14 },
}));
