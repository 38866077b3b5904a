import { useSyncExternalStore } from 'react';

import type { Entitlement } from '../../domain/plan/entitlement';
import { useServices } from '../../hooks/useServices';

export function useEntitlement(): Entitlement {
  const { billing } = useServices();
  return useSyncExternalStore(billing.onChange, billing.getEntitlement);
}
