import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BadgeProps, Banner, SkeletonRows, Stack } from '../../components';
import type { PaidPlan } from '../../domain/plan/entitlement';
import { getSavingPercent, type PlanProduct } from '../../domain/plan/products';
import type { AsyncValue } from '../../hooks/useAsyncValue';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { ProductOption } from './ProductOption';

interface ProductPickerProps {
  products: AsyncValue<PlanProduct[]>;
  currentPlan: PaidPlan | undefined;
  selectedPlan: PaidPlan | undefined;
  onSelect(plan: PaidPlan): void;
}

export function ProductPicker({ products, currentPlan, selectedPlan, onSelect }: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const getErrorMessage = useErrorMessage();

  function getBadge(product: PlanProduct): BadgeProps | undefined {
    if (product.plan === currentPlan) return { label: t('plan.products.current') };
    const percent = getSavingPercent(product, products.value ?? []);
    if (percent === 0) return undefined;
    return { label: t('plan.products.saving', { percent: formatPercent(percent) }), tone: 'positive' };
  }

  if (products.error) {
    return (
      <Banner
        icon="cloud-offline"
        title={t('plan.products.unavailable')}
        message={getErrorMessage(products.error)}
        action={{ label: t('common.actions.retry'), onPress: products.reloadValue }}
      />
    );
  }
  if (!products.value) return <SkeletonRows rowCount={2} />;
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('plan.title')}>
      {products.value.map((product) => (
        <ProductOption
          key={product.plan}
          product={product}
          badge={getBadge(product)}
          isSelected={product.plan === selectedPlan}
          onSelect={() => onSelect(product.plan)}
        />
      ))}
    </Stack>
  );
}
