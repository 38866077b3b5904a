import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { getPlanState } from '../../domain/plan/entitlement';
import { useEntitlement } from './useEntitlement';

/** Invites a user whose subscription no longer allows hosted reading to renew it. */
export function RenewalBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planState = getPlanState(useEntitlement());
  if (planState !== 'onHold' && planState !== 'paused' && planState !== 'expired') return null;
  const label = t(planState === 'paused' ? 'plan.actions.resume' : 'plan.actions.renew');
  return (
    <Banner
      icon="sparkles"
      message={t(`plan.renewalBanner.${planState}`)}
      action={{ label, onPress: () => navigation.navigate('Plan') }}
    />
  );
}
