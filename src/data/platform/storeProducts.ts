import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type Purchase,
  type RequestSubscriptionAndroidProps,
  type SubscriptionOffer,
} from 'expo-iap';

import { AppError } from '../../domain/errors';
import { PAID_PLANS, type PaidPlan } from '../../domain/plan/entitlement';
import { type PlanProduct, PRODUCT_IDS, type TrialPeriod } from '../../domain/plan/products';

const UNITS_BY_ISO_DESIGNATOR: Record<string, TrialPeriod['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Google Play writes a period in ISO 8601, and ten days as `P1W3D`. */
function parseIsoPeriod(period: string): TrialPeriod | undefined {
  const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(period) ?? [];
  if (weekCount) return { unit: 'day', count: Number(weekCount) * 7 + Number(dayCount) };
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  const unit = UNITS_BY_ISO_DESIGNATOR[designator];
  return unit && { unit, count: Number(count) };
}

function listPhases(offer: SubscriptionOffer | undefined): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function findBaseOffer(product: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return product.subscriptionOffers.find((offer) => listPhases(offer).length === 1);
}

/** A free phase, then the base price. Google Play lists only the offers for which the account is eligible. */
function findTrialOffer(product: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return product.subscriptionOffers.find((offer) => {
    const phases = listPhases(offer);
    return phases.length === 2 && phases[0]?.priceAmountMicros === '0';
  });
}

/** The product's own `displayPrice` can be that of a trial, so the price comes from the base plan. */
function describeAndroidProduct(plan: PaidPlan, product: ProductSubscriptionAndroid): PlanProduct | undefined {
  const [basePhase] = listPhases(findBaseOffer(product));
  const [trialPhase] = listPhases(findTrialOffer(product));
  if (!basePhase) return undefined;
  return {
    plan,
    displayPrice: basePhase.formattedPrice,
    price: Number(basePhase.priceAmountMicros) / 1e6,
    currency: basePhase.priceCurrencyCode,
    trialPeriod: trialPhase && parseIsoPeriod(trialPhase.billingPeriod),
  };
}

async function findIosTrialPeriod(product: ProductSubscriptionIOS): Promise<TrialPeriod | undefined> {
  const { subscriptionOffers: offers, subscriptionGroupIdIOS: groupId } = product;
  const offer = offers?.find(({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial');
  if (!offer?.period || offer.period.unit === 'unknown') return undefined;
  if (!groupId || !(await isEligibleForIntroOfferIOS(groupId))) return undefined;
  return { unit: offer.period.unit, count: offer.period.value * (offer.periodCount ?? 1) };
}

async function describeIosProduct(plan: PaidPlan, product: ProductSubscriptionIOS): Promise<PlanProduct | undefined> {
  const { displayPrice, price, currency } = product;
  if (!price) return undefined;
  return { plan, displayPrice, price, currency, trialPeriod: await findIosTrialPeriod(product) };
}

export async function fetchStoreProduct(plan: PaidPlan): Promise<ProductSubscription | undefined> {
  const products = await fetchProducts({ skus: [PRODUCT_IDS[plan]], type: 'subs' });
  const product = products?.[0];
  return product?.type === 'subs' ? product : undefined;
}

async function fetchPlanProduct(plan: PaidPlan): Promise<PlanProduct | undefined> {
  const product = await fetchStoreProduct(plan);
  if (!product) return undefined;
  return product.platform === 'ios' ? describeIosProduct(plan, product) : describeAndroidProduct(plan, product);
}

/** Leaves out a plan that the store does not sell to this account. */
export async function fetchPlanProducts(): Promise<PlanProduct[]> {
  const products = await Promise.all(PAID_PLANS.map(fetchPlanProduct));
  return products.filter((product) => product !== undefined);
}

/** Without the replacement parameters, Google Play would bill a subscriber for both plans. */
export function buildAndroidRequest(
  product: ProductSubscriptionAndroid,
  ownedPurchases: readonly Purchase[],
): RequestSubscriptionAndroidProps {
  const replacedPurchase = ownedPurchases.find(
    ({ productId, purchaseState }) => productId !== product.id && purchaseState === 'purchased',
  );
  const offer = (replacedPurchase ? undefined : findTrialOffer(product)) ?? findBaseOffer(product);
  if (!offer?.offerTokenAndroid) throw new AppError('plan.storeUnavailable');
  return {
    skus: [product.id],
    subscriptionOffers: [{ sku: product.id, offerToken: offer.offerTokenAndroid }],
    ...(replacedPurchase && {
      purchaseToken: replacedPurchase.purchaseToken,
      subscriptionProductReplacementParams: { oldProductId: replacedPurchase.productId, replacementMode: 'deferred' },
    }),
  };
}
