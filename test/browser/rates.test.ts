import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openTestDevice } from './harness/openTestDevice';

test("converts a foreign amount at the real server's rate", async (testContext) => {
  const { fillField, page, runSetUp, tap, waitForText } = await openTestDevice(testContext);
  await runSetUp('startStates.createEmptyLedger');
  await tap('Capture');
  await fillField('What did you spend?', '12,000,000 VND at Lotus Hotel on 3 March 2026');

  await tap('Review draft');
  await tap('File it');

  await waitForText('Net −£333.33');
  assert.equal(await page.getByRole('button', { name: /^Lotus Hotel.*−£333.33/ }).count(), 1);
});
