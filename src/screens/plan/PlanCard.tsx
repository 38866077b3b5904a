import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Button, Card, type LabeledAction, Stack, Text } from '../../components';
import { toLocalDate } from '../../domain/dates/calendar';
import { getPeriodEnd, getPlanState, type PlanState } from '../../domain/plan/entitlement';
import { getRenewalPlan } from '../../domain/plan/products';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { PlanCardHeader } from './PlanCardHeader';
import { useEntitlement } from './useEntitlement';

const NOTCH_RADIUS = 9;

/** Drawn over the edge between the card's header and its body. */
function Perforation(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.perforation}>
      <Svg width="100%" height="100%">
        <Line
          x1="0"
          y1="50%"
          x2="100%"
          y2="50%"
          stroke={colors.card}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray="0.1 12"
        />
        <Circle cx="0" cy="50%" r={NOTCH_RADIUS} fill={colors.page} />
        <Circle cx="100%" cy="50%" r={NOTCH_RADIUS} fill={colors.page} />
      </Svg>
    </View>
  );
}

function usePlanAction(planState: PlanState, onOpen: (() => void) | undefined): LabeledAction | undefined {
  const { t } = useTranslation();
  const { billing } = useServices();
  const openManage = useAction(billing.openManage);
  const openPaymentMethod = useAction(billing.openPaymentMethod);
  const updatePayment = { label: t('plan.actions.updatePayment'), onPress: openPaymentMethod.run };
  const actions: Partial<Record<PlanState, LabeledAction>> = {
    free: onOpen && { label: t('plan.actions.seePlans'), onPress: onOpen },
    expired: onOpen && { label: t('plan.actions.renew'), onPress: onOpen },
    cancelled: { label: t('plan.actions.keep'), onPress: openManage.run },
    paused: { label: t('plan.actions.resume'), onPress: openManage.run },
    grace: updatePayment,
    onHold: updatePayment,
  };
  return actions[planState];
}

/** The current plan, its next date and the action that it calls for. `onOpen` opens the plan screen. */
export function PlanCard({ onOpen }: { onOpen?(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const entitlement = useEntitlement();
  const planState = getPlanState(entitlement);
  const action = usePlanAction(planState, onOpen);
  const periodEnd = getPeriodEnd(entitlement);
  const date = periodEnd && formatDate(toLocalDate(periodEnd), 'long');
  const renewalPlan = getRenewalPlan(entitlement);
  return (
    <Card gap="none" padding="none">
      <PlanCardHeader entitlement={entitlement} onPress={onOpen} />
      <Perforation />
      <Stack padding="xl">
        <Stack gap="xs" aria-live="polite">
          <Text variant="section">{t(`plan.panel.${planState}.headline`, { date })}</Text>
          <Text variant="secondary">
            {renewalPlan && renewalPlan !== entitlement.plan
              ? t(`plan.panel.nextPlan.${renewalPlan}`)
              : t(`plan.panel.${planState}.detail`)}
          </Text>
        </Stack>
        {action && <Button {...action} variant="tinted" />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  perforation: { height: 2 * NOTCH_RADIUS, marginVertical: -NOTCH_RADIUS, pointerEvents: 'none' },
});
