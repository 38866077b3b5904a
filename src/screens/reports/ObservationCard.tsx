import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  IconButton,
  type LabeledAction,
  Row,
  Stack,
  Text,
  Tile,
  type TileProps,
  Touchable,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { FONT_FAMILIES, SIZES, SPACING } from '../../theme';

interface ObservationCardProps {
  id: string;
  tile: TileProps;
  title: string;
  message: string;
  action: LabeledAction;
}

export function ObservationCard({ id, tile, title, message, action }: ObservationCardProps): ReactElement {
  const { t } = useTranslation();
  const { dismissals } = useServices();
  const mainAction = useAction(action.onPress);
  const dismissAction = useAction(() => dismissals.dismissObservation(id));
  return (
    <Card gap="none" padding="none" style={styles.card}>
      <Row gap="md" align="flex-start" style={styles.content}>
        <Tile {...tile} />
        <Stack gap="none" flex={1} align="flex-start">
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
          <Touchable label={action.label} onPress={mainAction.run} style={styles.action}>
            <Text variant="label" color="accent" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        </Stack>
      </Row>
      <Stack style={styles.dismissButton}>
        <IconButton
          icon="close"
          variant="plain"
          label={t('reports.observations.dismiss', { title })}
          onPress={dismissAction.run}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  title: { paddingRight: SPACING.xxl },
  dismissButton: { position: 'absolute', top: 0, right: 0 },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginTop: -SPACING.sm },
  actionLabel: { fontFamily: FONT_FAMILIES.extraBold },
});
