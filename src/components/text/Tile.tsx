import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTileColors, SIZES, useTheme } from '../../theme';
import type { IconName } from './Icon';

/** `icon` and `color` may come from a user's file: an unknown value gives a grey tile or a tag glyph. */
export interface TileProps {
  icon?: string | null;
  color?: string | null;
  size?: number;
}

const RADIUS_RATIO = 13 / SIZES.tile;

function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

export function Tile({ icon, color, size = SIZES.tile }: TileProps): ReactElement {
  const { background, glyph } = getTileColors(color, useTheme().colorScheme);
  const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO, backgroundColor: background };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Ionicons name={icon && isIconName(icon) ? icon : 'pricetag'} size={size / 2} color={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
