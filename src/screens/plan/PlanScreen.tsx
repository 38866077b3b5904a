import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, SectionHeader } from '../../components';
import type { PaidPlan } from '../../domain/plan/entitlement';
import { getRenewalPlan } from '../../domain/plan/products';
import { useAction } from '../../hooks/useAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { FreeFeaturesCard, PaidFeaturesCard } from './FeatureCards';
import { PlanCard } from './PlanCard';
import { LegalLinks, StoreLinks } from './PlanLinks';
import { ProductPicker } from './ProductPicker';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchaseStatusBanner } from './PurchaseStatusBanner';
import { useEntitlement } from './useEntitlement';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const entitlement = useEntitlement();
  const isUnconfirmed = useObservable(billing.purchaseState).status === 'unconfirmed';
  // A purchase uses up the trial, so the products load again when the plan changes.
  const products = useAsyncValue(billing.getProducts, entitlement.plan);
  const purchase = useAction(billing.purchase);
  const [chosenPlan, setChosenPlan] = useState<PaidPlan>();

  const isSubscriber = entitlement.plan !== 'free';
  const currentPlan = getRenewalPlan(entitlement);
  const canChangePlan = currentPlan !== undefined && !entitlement.pendingPlan;
  const canChoosePlan = !isSubscriber || canChangePlan;
  const product = products.value?.find(({ plan }) => plan === (chosenPlan ?? currentPlan)) ?? products.value?.[0];
  const footer = canChoosePlan && !isUnconfirmed && product && product.plan !== currentPlan && (
    <PurchaseFooter
      product={product}
      isPlanChange={isSubscriber}
      isLoading={purchase.isRunning}
      onPurchase={() => purchase.run(product.plan)}
    />
  );

  return (
    <Screen header={<Header title={t(isSubscriber ? 'plan.title' : 'plan.productName')} />} footer={footer}>
      <PurchaseStatusBanner />
      {isSubscriber ? <PlanCard /> : <PaidFeaturesCard hasExpired={entitlement.status === 'expired'} />}
      {canChangePlan && <SectionHeader title={t('plan.products.changeTitle')} />}
      {canChoosePlan && (
        <ProductPicker
          products={products}
          currentPlan={currentPlan}
          selectedPlan={product?.plan}
          onSelect={setChosenPlan}
        />
      )}
      {!isSubscriber && <FreeFeaturesCard />}
      <StoreLinks isSubscriber={isSubscriber} />
      {!canChoosePlan && <FreeFeaturesCard />}
      <LegalLinks />
    </Screen>
  );
}
