import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, Row, Stack, Text, Touchable } from '../../components';
import { type Entitlement, getPlanState, type PlanState } from '../../domain/plan/entitlement';
import { createThemedStyles, type Tone } from '../../theme';

const BADGE_TONES: Partial<Record<PlanState, Tone>> = {
  trial: 'accent',
  renewing: 'accent',
  grace: 'warning',
  onHold: 'negative',
};

interface PlanCardHeaderProps {
  entitlement: Entitlement;
  onPress?(): void;
}

export function PlanCardHeader({ entitlement, onPress }: PlanCardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const planState = getPlanState(entitlement);
  const planName = t(`plan.names.${entitlement.plan}`);
  const badgeLabel = planState === 'free' ? undefined : t(`plan.panel.badges.${planState}`);
  const content = (
    <Row paddingHorizontal="xl" paddingVertical="lg" style={styles.header}>
      <Row wraps flex={1} justify="space-between">
        <Stack gap="none" style={styles.titles}>
          <Text variant="secondary" color="onSummarySecondary">
            {t(entitlement.plan === 'free' ? 'plan.panel.label' : 'plan.productName')}
          </Text>
          <Text variant="title" color="onSummary">
            {planName}
          </Text>
        </Stack>
        {!!badgeLabel && <Badge label={badgeLabel} tone={BADGE_TONES[planState]} />}
      </Row>
      {onPress && <Icon name="chevron-forward" size={16} color="onSummarySecondary" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={[t('plan.panel.label'), planName, badgeLabel].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.summary },
  titles: { flexShrink: 1 },
}));
