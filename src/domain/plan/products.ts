import { type Entitlement, PAID_PLANS, type PaidPlan } from './entitlement';

/** The same in both stores and on the server. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  monthly: 'counterfoil.ai.monthly',
  yearly: 'counterfoil.ai.yearly',
};

export interface TrialPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface PlanProduct {
  plan: PaidPlan;
  /** The recurring price, as the store formats it. */
  displayPrice: string;
  /** The recurring price in major units. Only for comparing plans. */
  price: number;
  currency: string;
  /** Present only if this store account is eligible. */
  trialPeriod?: TrialPeriod;
}

/** Returns the plan that the next renewal bills, also during a trial, or undefined if no renewal is ahead. */
export function getRenewalPlan({ status, autoRenew, pendingPlan, productId }: Entitlement): PaidPlan | undefined {
  if (status !== 'active' || !autoRenew) return undefined;
  return pendingPlan ?? PAID_PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export function getMonthlyPrice({ plan, price }: PlanProduct): number {
  return plan === 'yearly' ? price / 12 : price;
}

/** Returns by how many percent `product` undercuts the monthly plan of `products`, rounded down. */
export function getSavingPercent(product: PlanProduct, products: readonly PlanProduct[]): number {
  const monthlyPrice = products.find(({ plan }) => plan === 'monthly')?.price;
  if (!monthlyPrice) return 0;
  return Math.max(0, Math.floor(((monthlyPrice - getMonthlyPrice(product)) * 100) / monthlyPrice));
}
