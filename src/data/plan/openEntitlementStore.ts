import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { applyPeriodEnd, type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from '../../domain/plan/entitlement';
import type { EntitlementStore } from '../../domain/plan/services';
import type { PlatformAdapters } from '../../domain/platform/adapters';
import { type ApiClient, ApiError, type ApiSchemas } from '../api/apiClient';
import { openPersistedState } from '../openPersistedState';

const cacheSchema = z.object({ entitlement: entitlementSchema.catch(FREE_ENTITLEMENT) });

export async function openEntitlementStore(
  { clock, keyValueStore }: Pick<PlatformAdapters, 'clock' | 'keyValueStore'>,
  api: ApiClient,
): Promise<EntitlementStore> {
  const cache = await openPersistedState(keyValueStore, 'entitlement', cacheSchema);
  const { getState, setState, subscribe } = createStore<Entitlement>(() => cache.getState().entitlement);

  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    setState(entitlement, true);
    await cache.updateState({ entitlement });
  }

  return {
    getState,
    subscribe,
    saveEntitlement,
    async refreshEntitlement() {
      try {
        await saveEntitlement(await api.sendInstallRequest<ApiSchemas['Entitlement']>({ url: '/entitlement' }));
        return true;
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        setState(applyPeriodEnd(cache.getState().entitlement, clock.getNow()), true);
        return false;
      }
    },
  };
}
