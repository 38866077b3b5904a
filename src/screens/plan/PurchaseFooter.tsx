import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Stack, Text } from '../../components';
import type { PlanProduct } from '../../domain/plan/products';

interface Offer {
  product: PlanProduct;
  isPlanChange: boolean;
}

interface PurchaseFooterProps extends Offer {
  isLoading: boolean;
  onPurchase(): unknown;
}

function describeOffer(t: TFunction, { product, isPlanChange }: Offer): { label: string; terms: string } {
  const { plan, displayPrice, trialPeriod } = product;
  const price = t(`plan.products.price.${plan}`, { price: displayPrice });
  if (isPlanChange)
    return { label: t(`plan.purchase.switch.${plan}`), terms: t('plan.purchase.switchTerms', { price }) };
  if (!trialPeriod) return { label: t('plan.purchase.subscribe'), terms: t('plan.purchase.terms', { price }) };
  return {
    label: t('plan.purchase.startTrial'),
    terms: t(`plan.purchase.trialTerms.${trialPeriod.unit}`, { count: trialPeriod.count, price }),
  };
}

export function PurchaseFooter({ isLoading, onPurchase, ...offer }: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation();
  const { label, terms } = describeOffer(t, offer);
  return (
    <Stack gap="sm">
      <Button label={label} isLoading={isLoading} onPress={onPurchase} />
      <Text variant="secondary" align="center">
        {terms}
      </Text>
    </Stack>
  );
}
