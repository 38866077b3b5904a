import { buildEntitlement } from '../../../../test/utils/billingServer';
import { applyPeriodEnd, getPlanState, isHostedReadingAllowed } from '../entitlement';
import { getPaymentMethodUrl } from '../paymentMethodUrl';
import { getRenewalPlan, getSavingPercent } from '../products';

describe.each([
  ['free', false, { plan: 'free' }],
  ['trial', true, { plan: 'trial' }],
  ['renewing', true, { plan: 'yearly' }],
  ['cancelled', true, { autoRenew: false }],
  ['cancelled', true, { plan: 'trial', autoRenew: false }],
  ['grace', true, { status: 'grace' }],
  ['onHold', false, { status: 'on_hold' }],
  ['paused', false, { status: 'on_hold', isPaused: true }],
  ['expired', false, { plan: 'free', status: 'expired' }],
])('the state %s', (expectedState, isAllowed, fields) => {
  it(`follows from ${JSON.stringify(fields)}`, () => {
    expect(getPlanState(buildEntitlement(fields))).toBe(expectedState);
  });

  it(`${isAllowed ? 'allows' : 'refuses'} hosted reading`, () => {
    expect(isHostedReadingAllowed(buildEntitlement(fields))).toBe(isAllowed);
  });
});

describe('a cached entitlement', () => {
  const active = buildEntitlement({ expiresAt: '2027-02-01T12:00:00+00:00' });
  const grace = { ...active, status: 'grace', graceUntil: '2027-02-17T12:00:00+00:00' };

  it.each([
    ['holds until expiresAt', active, '2027-02-01T11:59:59Z', 'active'],
    ['expires at expiresAt', active, '2027-02-01T12:00:00Z', 'expired'],
    ['holds in grace until graceUntil', grace, '2027-02-17T11:59:59Z', 'grace'],
    ['goes on hold at graceUntil', grace, '2027-02-17T12:00:00Z', 'on_hold'],
  ])('%s', (_title, entitlement, now, expectedStatus) => {
    expect(applyPeriodEnd(entitlement, new Date(now)).status).toBe(expectedStatus);
  });
});

it.each([
  ['a trial', 'monthly', { plan: 'trial' }],
  ['a scheduled change', 'yearly', { pendingPlan: 'yearly' }],
  ['a cancellation', undefined, { autoRenew: false }],
])('after %s the next renewal bills the plan %s', (_title, expectedPlan, fields) => {
  expect(getRenewalPlan(buildEntitlement(fields))).toBe(expectedPlan);
});

it.each([
  ['rounds down', 30, 37],
  ['is never negative', 60, 0],
])('the yearly saving %s', (_title, price, expectedPercent) => {
  expect(getSavingPercent({ plan: 'yearly', price }, [{ plan: 'monthly', price: 4 }])).toBe(expectedPercent);
});

it("updates a Google Play payment on the subscription's own page", () => {
  expect(getPaymentMethodUrl(buildEntitlement({ store: 'google_play' }), 'app.counterfoil')).toBe(
    'https://play.google.com/store/account/subscriptions?sku=counterfoil.ai.monthly&package=app.counterfoil',
  );
});
