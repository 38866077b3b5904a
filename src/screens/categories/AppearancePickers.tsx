import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row, SectionHeader, Tile, Touchable } from '../../components';
import { splitIntoChunks } from '../../domain/collections';
import { createThemedStyles, getTileColors, HUES, RADII, SIZES, useTheme } from '../../theme';

const HUE_NAMES = Object.keys(HUES) as (keyof typeof HUES)[];
const HUE_COLUMN_COUNT = 4;
const ICON_ROWS = [
  ['pricetag', 'basket', 'restaurant', 'cafe', 'wine', 'bag-handle'],
  ['bus', 'car', 'bicycle', 'airplane', 'shirt', 'cut'],
  ['home', 'flash', 'water', 'wifi', 'phone-portrait', 'construct'],
  ['film', 'musical-notes', 'game-controller', 'book', 'barbell', 'leaf'],
  ['people', 'school', 'paw', 'gift', 'heart', 'medkit'],
  ['briefcase', 'cash', 'card', 'trending-up', 'umbrella', 'shapes'],
] as const;

interface PickerProps {
  value: string;
  onChange(value: string): void;
}

interface GridOptionProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function GridOption({ isSelected, ...props }: GridOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
    />
  );
}

function OptionGrid({ label, rows }: { label: string; rows: ReactElement[][] }): ReactElement {
  return (
    <>
      <SectionHeader title={label} />
      <Card gap="none" padding="sm" role="radiogroup" aria-label={label}>
        {rows.map((options, rowIndex) => (
          <Row key={rowIndex} gap="none">
            {options}
          </Row>
        ))}
      </Card>
    </>
  );
}

export function ColorPicker({ value, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const options = HUE_NAMES.map((name) => (
    <GridOption
      key={name}
      label={t(`categories.colors.${name}`)}
      isSelected={HUES[name] === value}
      onPress={() => onChange(HUES[name])}
    >
      <View style={[styles.swatch, { backgroundColor: getTileColors(HUES[name], colorScheme).fill }]} />
    </GridOption>
  ));
  return <OptionGrid label={t('categories.fields.color')} rows={splitIntoChunks(options, HUE_COLUMN_COUNT)} />;
}

export function IconPicker({ value, color, onChange }: PickerProps & { color: string }): ReactElement {
  const { t } = useTranslation();
  const rows = ICON_ROWS.map((icons) =>
    icons.map((icon) => (
      <GridOption
        key={icon}
        label={t(`categories.icons.${icon}`)}
        isSelected={icon === value}
        onPress={() => onChange(icon)}
      >
        <Tile icon={icon} color={color} />
      </GridOption>
    )),
  );
  return <OptionGrid label={t('categories.fields.icon')} rows={rows} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.fieldRow,
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent },
  swatch: { alignSelf: 'stretch', height: SIZES.tile, marginHorizontal: 4, borderRadius: RADII.sm },
}));
