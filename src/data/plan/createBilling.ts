import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { AppError, type ErrorCode } from '../../domain/errors';
import type { StorePurchase } from '../../domain/plan/adapters';
import { getPaymentMethodUrl } from '../../domain/plan/paymentMethodUrl';
import type { Billing, PurchaseStatus } from '../../domain/plan/services';
import { runInBackground } from '../../domain/scheduling';
import type { Services } from '../../domain/services';

function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Joins the store, which takes the payment, and the server, which decides the entitlement. */
export function createBilling({
  configuration,
  entitlement,
  storeClient,
  system,
}: Pick<Services, 'configuration' | 'entitlement' | 'storeClient' | 'system'>): Billing {
  const purchaseState = createStore<{ status: PurchaseStatus }>(() => ({ status: 'settled' }));
  const redemptionMutex = new Mutex();
  // The App Store lists no purchase while it waits for an approval (Ask to Buy), and reports no refusal.
  let isAwaitingApproval = false;

  /** Resolves to the errors of the purchases that the server did not accept. Those stay unfinished. */
  function redeemPurchases(shouldRedeem: (purchase: StorePurchase) => boolean = () => true): Promise<unknown[]> {
    return redemptionMutex.runExclusive(async () => {
      const purchases = await storeClient.listPurchases();
      const paidPurchases = purchases.filter(({ state }) => state !== 'pending');
      const errors: unknown[] = [];
      for (const purchase of paidPurchases.filter(shouldRedeem)) {
        try {
          await entitlement.redeemPurchase(purchase);
          if (purchase.state === 'unfinished') runInBackground(purchase.finishPurchase());
        } catch (error) {
          errors.push(error);
        }
      }

      if (purchases.some(({ state }) => state !== 'finished')) isAwaitingApproval = false;
      const storeStatus = isAwaitingApproval || paidPurchases.length < purchases.length ? 'pending' : 'settled';
      const needsRetry = errors.some((error) => !hasErrorCode(error, 'plan.purchaseInvalid'));
      purchaseState.setState({ status: needsRetry ? 'unconfirmed' : storeStatus });
      return errors;
    });
  }

  return {
    purchaseState,
    getEntitlement: entitlement.getState,
    onChange: entitlement.subscribe,

    async getProducts() {
      const products = await storeClient.listProducts();
      if (products.length === 0) throw new AppError('plan.storeUnavailable');
      return products;
    },

    async purchase(plan) {
      // No payment starts while the server could not confirm it.
      if (!(await entitlement.refreshEntitlement())) throw new AppError('plan.serverUnreachable');
      const outcome = await storeClient.requestPurchase(plan);
      if (outcome === 'cancelled') return;
      isAwaitingApproval = outcome === 'pending';
      const errors = await redeemPurchases();
      // An outage is not a failed purchase: `purchaseState` reports it, and `syncPurchases` retries.
      const refusal = errors.find((error) => !hasErrorCode(error, 'plan.serverUnreachable', 'plan.storeUnavailable'));
      if (refusal) throw refusal;
    },

    async restorePurchases() {
      const outcome = await storeClient.reloadPurchases();
      if (outcome === 'cancelled') return outcome;
      const [error] = await redeemPurchases();
      if (error) throw error;
      if (entitlement.getState().plan === 'free') throw new AppError('plan.nothingToRestore');
      return outcome;
    },

    async syncPurchases() {
      if (!(await entitlement.refreshIfRegistered())) return;
      // A finished purchase may be unlinked too: the install was replaced, or the server acknowledged it by itself.
      await redeemPurchases(({ state }) => state === 'unfinished' || entitlement.getState().plan === 'free');
    },

    async openManage() {
      await storeClient.openManage(entitlement.getState().productId);
      await entitlement.refreshIfRegistered();
    },

    openPaymentMethod: () => system.openUrl(getPaymentMethodUrl(entitlement.getState(), configuration.applicationId)),
  };
}
