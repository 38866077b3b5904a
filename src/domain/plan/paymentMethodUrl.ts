import type { Entitlement } from './entitlement';

export function getPaymentMethodUrl({ store, productId }: Entitlement, applicationId: string): string {
  // Google Play keeps a payment method for each subscription, on that subscription's page.
  return store === 'google_play'
    ? `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${applicationId}`
    : 'https://apps.apple.com/account/billing';
}
