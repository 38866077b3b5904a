import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, useTheme } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label, the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'text', label }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} role="img" aria-label={label} aria-hidden={!label} />;
}
