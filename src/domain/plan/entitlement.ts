import { z } from 'zod';

export const PAID_PLANS = ['yearly', 'monthly'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

const STORE_NAMES = ['app_store', 'google_play'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export const entitlementSchema = z.object({
  plan: z.enum(['free', 'trial', ...PAID_PLANS]),
  status: z.enum(['active', 'grace', 'on_hold', 'expired']),
  /** The renewal instant, or the end instant if `autoRenew` is false. */
  expiresAt: z.string().nullable(),
  graceUntil: z.string().nullable(),
  autoRenew: z.boolean(),
  /** Null exactly when the install has never had a subscription. */
  store: z.enum(STORE_NAMES).nullable(),
  productId: z.string().nullable(),
  /** True if `on_hold` is the user's pause, not a failed payment. */
  isPaused: z.boolean(),
  /** A different plan that starts at the next renewal. */
  pendingPlan: z.enum(PAID_PLANS).nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'free',
  status: 'active',
  expiresAt: null,
  graceUntil: null,
  autoRenew: false,
  store: null,
  productId: null,
  isPaused: false,
  pendingPlan: null,
};

export type PlanState = 'free' | 'trial' | 'renewing' | 'cancelled' | 'grace' | 'onHold' | 'paused' | 'expired';

export function getPlanState({ plan, status, autoRenew, isPaused }: Entitlement): PlanState {
  if (status === 'on_hold') return isPaused ? 'paused' : 'onHold';
  if (status !== 'active') return status;
  if (plan === 'free') return 'free';
  if (!autoRenew) return 'cancelled';
  return plan === 'trial' ? 'trial' : 'renewing';
}

export function isHostedReadingAllowed({ plan, status }: Entitlement): boolean {
  return plan !== 'free' && (status === 'active' || status === 'grace');
}

export function getPeriodEnd({ graceUntil, expiresAt }: Entitlement): Date | undefined {
  const instant = graceUntil ?? expiresAt;
  return instant ? new Date(instant) : undefined;
}

/** Returns whether `entitlement` allows hosted reading for a period that ended before `now`. */
export function isPastPeriodEnd(entitlement: Entitlement, now: Date): boolean {
  const periodEnd = getPeriodEnd(entitlement);
  return isHostedReadingAllowed(entitlement) && periodEnd !== undefined && periodEnd <= now;
}

/** Returns what a cached entitlement grants at `now` while the server cannot confirm it. */
export function applyPeriodEnd(entitlement: Entitlement, now: Date): Entitlement {
  if (!isPastPeriodEnd(entitlement, now)) return entitlement;
  if (entitlement.status === 'grace') return { ...entitlement, status: 'on_hold', graceUntil: null };
  return { ...entitlement, plan: 'free', status: 'expired', autoRenew: false, pendingPlan: null };
}
