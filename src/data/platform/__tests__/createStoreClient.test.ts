import { Platform } from 'react-native';

import { createStoreClient } from '../createStoreClient';
import {
  buildAndroidProduct,
  buildPurchase,
  iapEvents,
  iapModule,
  IOS_PRODUCT,
  resetIapModule,
  YEARLY_ID,
} from './fakeIapModule';

const YEARLY_PRODUCT = { plan: 'yearly', displayPrice: '£29.99', price: 29.99, currency: 'GBP' };

function connectClient(os, product) {
  jest.replaceProperty(Platform, 'OS', os);
  globalThis.expo.modules.ExpoIap = iapModule;
  resetIapModule();
  iapModule.fetchProducts.mockResolvedValue([product]);
  const client = createStoreClient('app.counterfoil');
  client.subscribeToPurchases(jest.fn());
  return client;
}

function endSheetWithEvent(eventName, payload) {
  iapModule.requestPurchase.mockImplementation(async () => {
    setTimeout(() => iapEvents.emit(eventName, payload));
    return [];
  });
}

describe('the App Store', () => {
  let client;
  beforeEach(() => {
    client = connectClient('ios', IOS_PRODUCT);
  });

  it.each([
    [true, { unit: 'week', count: 1 }],
    [false, undefined],
  ])('with eligibility %s offers the trial %j', async (isEligible, trialPeriod) => {
    iapModule.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

    expect(await client.listProducts()).toEqual([{ ...YEARLY_PRODUCT, trialPeriod }]);
  });

  it('connects again after a failed connection', async () => {
    iapModule.initConnection.mockRejectedValueOnce({ code: 'init-connection' });

    await expect(client.listProducts()).rejects.toMatchObject({ code: 'plan.storeUnavailable' });

    expect(await client.listProducts()).toHaveLength(1);
  });

  it('requests the product of the plan', async () => {
    endSheetWithEvent('purchase-updated', buildPurchase('apple'));

    expect(await client.requestPurchase('yearly')).toBe('completed');
    expect(iapModule.requestPurchase).toHaveBeenCalledWith({ type: 'subs', request: { apple: { sku: YEARLY_ID } } });
  });

  it('completes a plan change that ends without an event', async () => {
    expect(await client.requestPurchase('yearly')).toBe('completed');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'completed'],
  ])('treats the rejection %s as %s', async (code, expectedOutcome) => {
    iapModule.requestPurchase.mockRejectedValue({ code, message: code });

    expect(await client.requestPurchase('yearly')).toBe(expectedOutcome);
  });

  it('keeps a delivered transaction unfinished', async () => {
    iapEvents.emit('purchase-updated', buildPurchase('apple', { id: 'redelivered' }));

    expect(await client.listPurchases()).toMatchObject([
      { store: 'app_store', purchaseToken: 'token', state: 'unfinished' },
    ]);
    expect(iapModule.finishTransaction).not.toHaveBeenCalled();
  });

  it('finishes a transaction on request', async () => {
    const transaction = buildPurchase('apple', { id: 'accepted' });
    iapModule.getAvailableItems.mockResolvedValue([transaction]);
    iapEvents.emit('purchase-updated', transaction);
    const [purchase] = await client.listPurchases();

    await purchase.finishPurchase();

    expect(iapModule.finishTransaction).toHaveBeenCalledWith(transaction, false);
    expect(await client.listPurchases()).toMatchObject([{ state: 'finished' }]);
  });

  it('treats a dismissed sign-in as a cancelled restore', async () => {
    iapModule.syncIOS.mockRejectedValue({ code: 'user-cancelled' });

    expect(await client.reloadPurchases()).toBe('cancelled');
  });

  it('manages the plan in a sheet', async () => {
    await client.openManage(YEARLY_ID);

    expect(iapModule.showManageSubscriptionsIOS).toHaveBeenCalledTimes(1);
  });
});

describe('Google Play', () => {
  let client;
  beforeEach(() => {
    client = connectClient('android', buildAndroidProduct('P1W'));
    endSheetWithEvent('purchase-updated', buildPurchase('google'));
  });

  it.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1M', { unit: 'month', count: 1 }],
    ['P4W2D', { unit: 'day', count: 30 }],
    [undefined, undefined],
  ])("lists the base plan's price with the trial %s", async (isoPeriod, trialPeriod) => {
    iapModule.fetchProducts.mockResolvedValue([buildAndroidProduct(isoPeriod)]);

    expect(await client.listProducts()).toEqual([{ ...YEARLY_PRODUCT, trialPeriod }]);
  });

  it('buys the trial offer for a new subscriber', async () => {
    await client.requestPurchase('yearly');

    expect(iapModule.requestPurchase.mock.lastCall[0]).toMatchObject({
      skus: [YEARLY_ID],
      subscriptionOffers: [{ sku: YEARLY_ID, offerToken: 'trial-offer' }],
      purchaseToken: undefined,
    });
  });

  it('replaces the current plan at its next renewal', async () => {
    const oldProductId = 'counterfoil.ai.monthly';
    iapModule.getAvailableItems.mockResolvedValue([buildPurchase('google', { productId: oldProductId })]);

    await client.requestPurchase('yearly');

    expect(iapModule.requestPurchase.mock.lastCall[0]).toMatchObject({
      subscriptionOffers: [{ sku: YEARLY_ID, offerToken: 'base-offer' }],
      purchaseToken: 'token',
      subscriptionProductReplacementParams: { oldProductId, replacementMode: 'deferred' },
    });
  });

  it.each([
    ['pending', 'purchase-updated', buildPurchase('google', { purchaseState: 'pending' })],
    ['cancelled', 'purchase-error', { code: 'user-cancelled' }],
    ['completed', 'purchase-error', { code: 'already-owned' }],
  ])('takes the outcome %s from the event %s', async (expectedOutcome, eventName, payload) => {
    endSheetWithEvent(eventName, payload);

    expect(await client.requestPurchase('yearly')).toBe(expectedOutcome);
  });

  it('fails on any other error event', async () => {
    endSheetWithEvent('purchase-error', { code: 'billing-unavailable' });

    await expect(client.requestPurchase('yearly')).rejects.toMatchObject({ code: 'plan.purchaseFailed' });
  });

  it.each([
    [{ isAcknowledgedAndroid: true }, 'finished'],
    [{ isAcknowledgedAndroid: false }, 'unfinished'],
    [{ isAcknowledgedAndroid: false, purchaseState: 'pending' }, 'pending'],
  ])('lists a purchase with %j as %s', async (fields, state) => {
    iapModule.getAvailableItems.mockResolvedValue([buildPurchase('google', fields)]);

    expect(await client.listPurchases()).toMatchObject([{ store: 'google_play', state }]);
  });

  it('finishes a purchase by acknowledging it', async () => {
    await client.requestPurchase('yearly');
    const [purchase] = await client.listPurchases();

    await purchase.finishPurchase();

    expect(iapModule.acknowledgePurchaseAndroid).toHaveBeenCalledWith('token');
  });

  it("manages the plan on the subscription's page", async () => {
    await client.openManage(YEARLY_ID);

    expect(iapModule.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
      skuAndroid: YEARLY_ID,
      packageNameAndroid: 'app.counterfoil',
    });
  });
});
