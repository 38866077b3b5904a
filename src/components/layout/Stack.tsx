import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  paddingHorizontal?: SpacingName;
  paddingVertical?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Stack({
  gap = 'md',
  padding,
  paddingHorizontal = padding,
  paddingVertical = padding,
  align,
  justify,
  flex,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: SPACING[gap],
    paddingHorizontal: paddingHorizontal && SPACING[paddingHorizontal],
    paddingVertical: paddingVertical && SPACING[paddingVertical],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Stack gap="sm" align="center" style={[layout, style]} {...props} />;
}
