import { test } from 'node:test';

import type { BrowserDevice } from './harness/openDevice';
import { openTestDevice } from './harness/openTestDevice';
import { runWithGitHost, submitConnectionForm } from './harness/runWithGitHost';

async function filePhrase({ fillField, tap }: BrowserDevice, phrase: string) {
  await tap('New transaction');
  await fillField('What did you spend?', phrase);
  await tap('Review draft');
  await tap('File it');
}

function setOnline({ page }: BrowserDevice, isOnline: boolean) {
  return page.evaluate((value) => window.counterfoil.fakes.network.setOnline(value), isOnline);
}

test('two windows that each file a transaction offline end with the same ledger', (testContext) =>
  runWithGitHost(async ({ origin: gitOrigin, url }) => {
    const first = await openTestDevice(testContext, { gitOrigin });
    await first.tap('Connect repository');
    await submitConnectionForm(first, { url, authorName: 'Ada' });
    await first.tap('Start a ledger here');
    await first.tap(/GBP/);
    await first.waitForText('Synced');
    const second = await openTestDevice(testContext, { gitOrigin });
    await second.tap('Connect repository');
    await submitConnectionForm(second, { url, authorName: 'Ben' });
    await second.tap('Open this ledger');
    await second.waitForText('Repository connected');

    await setOnline(first, false);
    await setOnline(second, false);
    await filePhrase(first, '£40 at Corner Shop');
    await filePhrase(second, '£5 at City Metro');
    for (const device of [first, second]) {
      await device.waitForText('Offline · pending 1');
      await setOnline(device, true);
      await device.waitForText('Synced');
    }
    await first.restartApp();

    for (const { page } of [first, second]) {
      await page.getByRole('button', { name: /^Corner Shop.*£40\.00/ }).waitFor();
      await page.getByRole('button', { name: /^City Metro.*£5\.00/ }).waitFor();
    }
  }));
