import { screen } from '@testing-library/react-native';

import { createBillingDevice } from '../utils/billingDevices';
import { buildEntitlement } from '../utils/billingServer';
import { createReaderDevice, readSamplePhoto } from '../utils/readerDevices';
import { pressControl, renderApp } from '../utils/renderApp';

const GRACE_ENTITLEMENT = buildEntitlement({
  status: 'grace',
  expiresAt: new Date(2027, 0, 18, 12).toISOString(),
  graceUntil: new Date(2027, 1, 3, 12).toISOString(),
});

async function openSettings() {
  const device = await renderApp((await createBillingDevice(GRACE_ENTITLEMENT)).adapters);
  await pressControl('Settings');
  return device;
}

it('says in Settings how long AI stays on', async () => {
  await openSettings();

  expect(await screen.findByText('AI stays on until 3 February 2027')).toBeOnTheScreen();
});

it("opens the store's payment page", async () => {
  const { adapters } = await openSettings();

  await pressControl('Update payment method');

  expect(adapters.system.openedUrls).toEqual(['https://apps.apple.com/account/billing']);
});

it('still reads a receipt with the hosted reader', async () => {
  const { services, server } = await createReaderDevice({ hasConsent: true });
  server.setReply('/entitlement', { body: GRACE_ENTITLEMENT });
  await services.entitlement.refreshEntitlement();

  const draft = await readSamplePhoto(services);

  expect(server.listRequests('/read')).toHaveLength(1);
  expect(draft.status).toBe('ready');
});
