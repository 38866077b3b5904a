import { test } from 'node:test';

import { openTestDevice } from './harness/openTestDevice';

test('a filed transaction is in the ledger after a reload', async (testContext) => {
  const device = await openTestDevice(testContext);
  const row = device.page.getByRole('button', { name: /Corner Shop.*£40\.00/ });
  await device.tap(/^Start local only/);
  await device.tap(/GBP/);
  await device.tap('Capture');
  await device.fillField('What did you spend?', '£40 at Corner Shop');
  await device.tap('Review draft');
  await device.tap('File it');
  await row.waitFor();

  await device.restartApp();

  await row.waitFor();
});
