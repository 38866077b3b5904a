import { addDays } from '../dates/calendar';
import type { Services } from '../services';
import { type BudgetPace, type BudgetPaceServices, listBudgetPaces } from './budgetPace';
import { type DuplicatePurchase, findDuplicatePurchases } from './duplicatePurchases';
import { findRepeatingPayment, type RepeatingPayment } from './repeatingPayments';

const MAX_OBSERVATION_COUNT = 2;
/** Long enough to hold three monthly payments on the day that the fourth is due. */
const LOOKBACK_DAY_COUNT = 100;

export type Observation = BudgetPace | DuplicatePurchase | RepeatingPayment;

/** Lists what is not dismissed, the most urgent first, and at most one of each type. */
export function listObservations(services: BudgetPaceServices & Pick<Services, 'dismissals'>): Observation[] {
  const { dismissals, observations, today } = services;
  const dismissedIds = new Set(dismissals.listDismissedIds());
  const paymentGroups = observations.listEqualPayments(addDays(today.getState().date, -LOOKBACK_DAY_COUNT));
  const candidatesByType: Observation[][] = [
    paymentGroups.flatMap((payments) => findDuplicatePurchases(services, payments)),
    listBudgetPaces(services),
    paymentGroups.flatMap((payments) => findRepeatingPayment(services, payments) ?? []),
  ];
  return candidatesByType
    .flatMap((candidates) => candidates.find(({ id }) => !dismissedIds.has(id)) ?? [])
    .slice(0, MAX_OBSERVATION_COUNT);
}
