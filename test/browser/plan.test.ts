import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { BrowserDevice } from './harness/openDevice';
import { openTestDevice } from './harness/openTestDevice';

const CHANGE_TIMEOUT_MS = 10_000;
const CONNECT_PACKET_PREFIX = '40';

async function openSettings(testContext: TestContext): Promise<BrowserDevice> {
  const device = await openTestDevice(testContext);
  await device.runSetUp('startStates.createEmptyLedger');
  await device.tap('Settings');
  return device;
}

function waitForSocketConnection({ page }: BrowserDevice): Promise<unknown> {
  return new Promise((resolve) =>
    page.once('websocket', (socket) =>
      resolve(socket.waitForEvent('framereceived', ({ payload }) => `${payload}`.startsWith(CONNECT_PACKET_PREFIX))),
    ),
  );
}

test("the store's signed cancellation shows the end date with no interaction", async (testContext) => {
  const device = await openSettings(testContext);
  const { page, runSetUp, serverUrl } = device;
  await Promise.all([waitForSocketConnection(device), runSetUp('plan.setSubscriptionState', 'monthly')]);
  const renewalText = await page.getByText(/^Renews on/).innerText();
  const notification = await runSetUp('plan.signNotification', 'cancelled');

  const response = await page.request.post(`${serverUrl}/notifications/app-store`, { data: notification });

  assert.ok(response.ok());
  await page.getByText(renewalText.replace('Renews', 'Ends')).waitFor({ timeout: CHANGE_TIMEOUT_MS });
});

test('the paywall starts a trial of the chosen plan', async (testContext) => {
  const { tap, waitForText } = await openSettings(testContext);
  await tap('See AI plans');

  await tap('Start free trial');

  await waitForText('Your yearly plan starts then');
});

test('a plan can be restored after deleting the server data', async (testContext) => {
  const { runSetUp, tap, waitForText } = await openSettings(testContext);
  await runSetUp('plan.setSubscriptionState', 'yearly');
  await tap(/^Your plan, Yearly/);
  await tap('Delete my data from the server');
  await tap('Delete');
  await waitForText('Skip the typing');

  await tap('Restore purchases');

  await waitForText(/^Renews on/);
});
