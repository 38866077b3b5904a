import { ErrorCode } from 'expo-iap';

import { AppError } from '../../domain/errors';
import type { StoreOutcome } from '../../domain/plan/adapters';

const OUTCOMES_BY_CODE = new Map<unknown, StoreOutcome>([
  [ErrorCode.AlreadyOwned, 'completed'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.UserCancelled, 'cancelled'],
]);

/** Returns the outcome that expo-iap reports as `error`, and rethrows a real failure. */
export function convertErrorToOutcome(error: { code?: unknown }): StoreOutcome {
  const outcome = OUTCOMES_BY_CODE.get(error.code);
  if (!outcome) throw error;
  return outcome;
}

export function throwPurchaseFailed(error: unknown): never {
  throw new AppError('plan.purchaseFailed', {}, { cause: error });
}
