import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { GUTTER, MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { Row } from './Stack';

interface LargeHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

interface HeaderProps extends LargeHeaderProps {
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?(): void;
}

/** The header of a tab. */
export function LargeHeader({ title, children }: LargeHeaderProps): ReactElement {
  return (
    <Row wraps justify="space-between" style={styles.header}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      <Row gap="xs" style={styles.trailing}>
        {children}
      </Row>
    </Row>
  );
}

/** The header of a pushed screen. */
export function Header({ title, leading = 'back', onLeadingPress, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <Row style={styles.header}>
      <Row style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.actions.${leading}`)}
            onPress={onLeadingPress ?? closeScreen}
          />
        )}
      </Row>
      <Text
        variant="section"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
      <Row gap="xs" justify="flex-end" style={styles.side}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    alignContent: 'center',
    minHeight: SIZES.touchTarget + SPACING.xl,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  trailing: { marginLeft: 'auto', flexShrink: 1 },
  side: { flexGrow: 1, minWidth: SIZES.touchTarget },
});
