import type { BrowserContext } from 'playwright-core';

import { type BrowserDevice, openDevice } from '../../test/browser/harness/openDevice';
import type { StackUrls } from '../../test/browser/harness/startStack';
import type { Scenario, StartState } from './scenario';

type PreparedState = Exclude<StartState, 'fresh'>;

const SET_UP_NAMES: Record<PreparedState, string> = {
  emptyLedger: 'startStates.createEmptyLedger',
  sampleLedger: 'startStates.createSampleLedger',
};

/** Each start state is prepared once, on a template device. A scenario runs on its own copy. */
export function createScenarioOpener(
  context: BrowserContext,
  urls: StackUrls,
): (scenario: Scenario) => Promise<BrowserDevice> {
  const preparations: Partial<Record<PreparedState, Promise<void>>> = {};

  async function prepareTemplate(startState: PreparedState): Promise<void> {
    const template = await openDevice(context, urls, { device: startState });
    await template.runSetUp(SET_UP_NAMES[startState]);
    // The first launch after a write verifies it. This spares every scenario that work.
    await template.restartApp();
    await template.waitForServices();
    await template.page.evaluate(() => window.counterfoil.flushStorage());
    await template.page.close();
    template.assertNoErrors();
  }

  return async ({ name, startState, query }) => {
    if (startState === 'fresh') return openDevice(context, urls, { ...query, device: name });
    await (preparations[startState] ??= prepareTemplate(startState));
    return openDevice(context, urls, { ...query, device: name, template: startState });
  };
}
