// The native side of expo-iap, so that tests run the library's own JavaScript.
import { EventEmitter } from 'node:events';

export const iapEvents = new EventEmitter();

const DEFAULT_RESULTS = {
  initConnection: true,
  fetchProducts: [],
  getAvailableItems: [],
  requestPurchase: [],
  finishTransaction: true,
  acknowledgePurchaseAndroid: true,
  deepLinkToSubscriptionsAndroid: undefined,
  isEligibleForIntroOfferIOS: true,
  showManageSubscriptionsIOS: [],
  syncIOS: true,
};

export const iapModule = {
  ...Object.fromEntries(Object.keys(DEFAULT_RESULTS).map((name) => [name, jest.fn()])),
  addListener(eventName, listener) {
    iapEvents.on(eventName, listener);
    return { remove: () => iapEvents.off(eventName, listener) };
  },
};

export function resetIapModule() {
  iapEvents.removeAllListeners();
  for (const [name, result] of Object.entries(DEFAULT_RESULTS)) iapModule[name].mockReset().mockResolvedValue(result);
}

export const YEARLY_ID = 'counterfoil.ai.yearly';

export const IOS_PRODUCT = {
  id: YEARLY_ID,
  platform: 'ios',
  type: 'subs',
  displayPrice: '£29.99',
  price: 29.99,
  currency: 'GBP',
  subscriptionGroupIdIOS: 'group',
  subscriptionOffers: [
    { type: 'promotional', paymentMode: 'free-trial', period: { unit: 'month', value: 3 }, periodCount: 1 },
    { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 }, periodCount: 1 },
  ],
};

function buildAndroidOffer(offerTokenAndroid, ...firstPhases) {
  const basePhase = { billingPeriod: 'P1Y', formattedPrice: '£29.99', priceAmountMicros: '29990000' };
  const pricingPhaseList = [...firstPhases, basePhase].map((phase) => ({ ...phase, priceCurrencyCode: 'GBP' }));
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

export function buildAndroidProduct(trialPeriod) {
  const trialPhase = { billingPeriod: trialPeriod, formattedPrice: 'Free', priceAmountMicros: '0' };
  const trialOffers = trialPeriod ? [buildAndroidOffer('trial-offer', trialPhase)] : [];
  return {
    id: YEARLY_ID,
    platform: 'android',
    type: 'subs',
    displayPrice: trialPeriod ? 'Free' : '£29.99',
    subscriptionOffers: [...trialOffers, buildAndroidOffer('base-offer')],
  };
}

export function buildPurchase(store, overrides = {}) {
  return {
    id: 'transaction-id',
    transactionId: 'transaction-id',
    transactionDate: 0,
    productId: YEARLY_ID,
    purchaseState: 'purchased',
    purchaseToken: 'token',
    quantity: 1,
    isAutoRenewing: true,
    store,
    ...overrides,
  };
}
