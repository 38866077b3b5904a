import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SIZES } from '../../theme';
import { Stack } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Tile, type TileProps } from '../text/Tile';
import { RowContainer } from './RowContainer';

export interface SwitchRowProps {
  label: string;
  description?: string;
  /** Use `icon` among field rows, and `tile` among list rows. */
  icon?: IconName;
  tile?: TileProps;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({
  label,
  description,
  icon,
  tile,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <RowContainer
      role="switch"
      aria-checked={value}
      labelParts={[label, description]}
      minHeight={tile || description ? SIZES.listRow : SIZES.fieldRow}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      {tile && <Tile {...tile} />}
      {icon && <Icon name={icon} color="secondaryText" />}
      <Stack gap="none" flex={1}>
        <Text variant={icon ? 'body' : 'bodyStrong'} color={icon ? 'secondaryText' : 'text'}>
          {label}
        </Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </RowContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADII.full, backgroundColor: colors.divider },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.full,
    backgroundColor: colors.secondaryText,
    transform: [{ scale: 0.7 }],
  },
  checkedThumb: { backgroundColor: colors.onAccent, transform: [{ scale: 1 }] },
}));
