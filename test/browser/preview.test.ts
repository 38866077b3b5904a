import assert from 'node:assert/strict';
import { test } from 'node:test';

import { type BrowserDevice, openDevice } from './harness/openDevice';
import { getStackUrls, openTestDevice } from './harness/openTestDevice';

async function countAccounts({ page, waitForServices }: BrowserDevice) {
  await waitForServices();
  return page.evaluate(() => window.counterfoil.services.ledger.listRecords('account').length);
}

test('the dev menu loads the sample ledger', async (testContext) => {
  const device = await openTestDevice(testContext, { devMenu: 'true' });

  await device.tap('Dev menu');
  await device.tap('Load sample ledger');
  await device.page.getByText('Reset to a fresh install').waitFor({ state: 'detached', timeout: 120_000 });

  assert.ok((await countAccounts(device)) > 1);
});

test('the dev menu resets to a fresh install', async (testContext) => {
  const device = await openTestDevice(testContext, { devMenu: 'true' });
  await device.runSetUp('startStates.createEmptyLedger');

  await device.tap('Dev menu');
  await Promise.all([device.page.waitForEvent('load'), device.tap('Reset to a fresh install')]);

  assert.equal(await countAccounts(device), 0);
});

test('a second window with another device name is a fresh install', async (testContext) => {
  const firstDevice = await openTestDevice(testContext);
  await firstDevice.runSetUp('startStates.createEmptyLedger');
  await firstDevice.restartApp();

  const secondDevice = await openDevice(firstDevice.page.context(), getStackUrls(), { device: 'second' });

  assert.deepEqual([await countAccounts(firstDevice), await countAccounts(secondDevice)], [1, 0]);
});

test('the page reaches a healthy server', async (testContext) => {
  const { page } = await openTestDevice(testContext);

  const status = await page.evaluate(async () => {
    return (await fetch(`${window.counterfoil.services.configuration.serverUrl}/health`)).status;
  });

  assert.equal(status, 200);
});
