import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PlanCard } from './PlanCard';
import { PurchaseStatusBanner } from './PurchaseStatusBanner';

export function PlanPanel(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <PurchaseStatusBanner />
      <PlanCard onOpen={() => navigation.navigate('Plan')} />
    </>
  );
}
