import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, type Tone, TONES, useTheme } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { type LabeledAction, Touchable } from '../controls/Touchable';
import { Row, Stack } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

export interface BannerProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  onDismiss?(): unknown;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  return (
    <Row gap="none" align="flex-start" style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Row gap="md" align="flex-start" flex={1} style={[styles.content, action && styles.contentWithAction]}>
        <Icon name={icon} color={text} />
        <Stack gap="none" flex={1}>
          {!!title && <Text variant="bodyStrong">{title}</Text>}
          <Text variant={title ? 'secondary' : 'body'} color="text">
            {message}
          </Text>
          {action && (
            <Touchable {...action} style={styles.action}>
              <Text variant="bodyStrong" color={text}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Stack>
      </Row>
      {onDismiss && <IconButton icon="close" variant="plain" label={t('common.actions.dismiss')} onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.md },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  contentWithAction: { paddingBottom: 0 },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginTop: -SPACING.xs },
});
