import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, type Tone, TONES, useTheme } from '../../theme';
import { Row } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: RADII.sm, paddingHorizontal: 10, paddingVertical: SPACING.xs },
});
