import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { getPlanState } from '../../domain/plan/entitlement';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

/** Invites a user whose subscription no longer allows hosted reading to renew it. */
export function RenewalBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planState = getPlanState(useObservable(useServices().entitlement));
  if (planState !== 'onHold' && planState !== 'paused' && planState !== 'expired') return null;
  return (
    <Banner
      icon="sparkles"
      message={t(`plan.renewalBanner.${planState}.message`)}
      action={{ label: t(`plan.renewalBanner.${planState}.action`), onPress: () => navigation.navigate('Plan') }}
    />
  );
}
