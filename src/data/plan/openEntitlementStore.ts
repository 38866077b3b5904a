import { Mutex } from 'async-mutex';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { AppError, type ErrorCode } from '../../domain/errors';
import { applyPeriodEnd, type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from '../../domain/plan/entitlement';
import type { EntitlementStore } from '../../domain/plan/services';
import type { PlatformAdapters } from '../../domain/platform/adapters';
import { type ApiClient, ApiError, type ApiSchemas } from '../api/apiClient';
import { openPersistedState } from '../openPersistedState';

const cacheSchema = z.object({ entitlement: entitlementSchema.catch(FREE_ENTITLEMENT) });

const ERROR_CODES: Record<string, ErrorCode> = {
  purchase_invalid: 'plan.purchaseInvalid',
  store_not_configured: 'plan.storeNotConfigured',
  store_unavailable: 'plan.storeUnavailable',
};

function throwAppError(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  throw new AppError(ERROR_CODES[error.code] ?? 'plan.serverUnreachable', {}, { cause: error });
}

export async function openEntitlementStore(
  { clock, keyValueStore }: Pick<PlatformAdapters, 'clock' | 'keyValueStore'>,
  api: ApiClient,
): Promise<EntitlementStore> {
  const cache = await openPersistedState(keyValueStore, 'entitlement', cacheSchema);
  const { getState, setState, subscribe } = createStore<Entitlement>(() => cache.getState().entitlement);
  // Requests run one at a time, so that a slow answer never replaces a newer one.
  const requestMutex = new Mutex();

  function publishEntitlement(entitlement: Entitlement): void {
    if (!shallow(entitlement, getState())) setState(entitlement, true);
  }

  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    publishEntitlement(entitlement);
    await cache.updateState({ entitlement });
  }

  async function requestEntitlement(config: AxiosRequestConfig): Promise<void> {
    const answer = entitlementSchema.safeParse(await api.sendInstallRequest(config));
    if (!answer.success) throw new ApiError('unreachable');
    await saveEntitlement(answer.data satisfies ApiSchemas['Entitlement']);
  }

  async function refreshEntitlement(): Promise<boolean> {
    try {
      await requestEntitlement({ url: '/entitlement' });
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      publishEntitlement(applyPeriodEnd(cache.getState().entitlement, clock.getNow()));
      return false;
    }
  }

  /** A phone restored from a backup has the cached subscription but not the install's token. */
  async function isRegistered(): Promise<boolean> {
    return getState().store !== null || (await api.findInstall()) !== undefined;
  }

  async function deleteServerData(): Promise<void> {
    await api.deleteInstall();
    await saveEntitlement(FREE_ENTITLEMENT);
  }

  return {
    getState,
    subscribe,
    saveEntitlement,
    refreshEntitlement: () => requestMutex.runExclusive(refreshEntitlement),
    refreshIfRegistered: () => requestMutex.runExclusive(async () => (await isRegistered()) && refreshEntitlement()),
    deleteServerData: () => requestMutex.runExclusive(deleteServerData).catch(throwAppError),
    redeemPurchase({ store, purchaseToken }) {
      const data: ApiSchemas['Purchase'] = { store, purchaseToken };
      return requestMutex
        .runExclusive(() => requestEntitlement({ method: 'POST', url: '/purchases', data }))
        .catch(throwAppError);
    },
  };
}
