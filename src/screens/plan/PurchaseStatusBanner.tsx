import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

export function PurchaseStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { status } = useObservable(billing.purchaseState);
  const syncPurchases = useAction(billing.syncPurchases);
  if (status === 'settled') return null;
  return (
    <Banner
      icon="time"
      title={t(`plan.purchase.${status}.title`)}
      message={t(`plan.purchase.${status}.message`)}
      action={status === 'unconfirmed' ? { label: t('common.actions.retry'), onPress: syncPurchases.run } : undefined}
    />
  );
}
