import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps, Icon, Row, Stack, Text, Touchable, useIsTextLarge } from '../../components';
import { getMonthlyPrice, type PlanProduct } from '../../domain/plan/products';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, RADII } from '../../theme';

interface ProductOptionProps {
  product: PlanProduct;
  badge?: BadgeProps;
  isSelected: boolean;
  onSelect(): void;
}

export function ProductOption({ product, badge, isSelected, onSelect }: ProductOptionProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { plan, displayPrice, currency } = product;
  const name = t(`plan.names.${plan}`);
  const monthlyPrice = getMonthlyPrice(product).toLocaleString(locale, { style: 'currency', currency });
  const description =
    plan === 'yearly'
      ? t('plan.products.monthlyEquivalent', { price: monthlyPrice })
      : t('plan.products.billedMonthly');
  const labelParts = [name, t(`plan.products.price.${plan}`, { price: displayPrice }), description, badge?.label];
  const price = (
    <Stack gap="none" align={isTextLarge ? 'flex-start' : 'flex-end'}>
      <Text variant="section">{displayPrice}</Text>
      <Text variant="secondary">{t(`plan.products.period.${plan}`)}</Text>
    </Stack>
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Row gap="md" paddingHorizontal="lg" paddingVertical="md">
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'secondaryText'}
        />
        <Stack gap="none" flex={1}>
          <Row wraps>
            <Text variant="section">{name}</Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Text variant="secondary">{description}</Text>
          {isTextLarge && price}
        </Stack>
        {!isTextLarge && price}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { backgroundColor: colors.card, borderRadius: RADII.lg, borderWidth: 2, borderColor: colors.card },
  selectedOption: { borderColor: colors.accent },
}));
