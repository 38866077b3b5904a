import type { BrowserContext } from 'playwright-core';

import { type BrowserDevice, openDevice } from '../../test/browser/harness/openDevice';
import { startLocalLedger } from '../../test/browser/harness/startLocalLedger';
import type { StackUrls } from '../../test/browser/harness/startStack';
import type { Scenario, StartState } from './scenario';

type PreparedState = Exclude<StartState, 'fresh'>;

const PREPARATIONS: Record<PreparedState, (device: BrowserDevice) => Promise<unknown>> = {
  emptyLedger: startLocalLedger,
  sampleLedger: (device) => device.runSetUp('sample.loadLedger'),
};

/** Each start state is prepared once, on a template device. A scenario runs on its own copy. */
export function createScenarioOpener(
  context: BrowserContext,
  urls: StackUrls,
): (scenario: Scenario) => Promise<BrowserDevice> {
  const templates: Partial<Record<PreparedState, Promise<BrowserDevice>>> = {};

  async function prepareTemplate(startState: PreparedState): Promise<BrowserDevice> {
    const template = await openDevice(context, urls, { device: `template-${startState}` });
    await PREPARATIONS[startState](template).finally(template.assertNoErrors);
    return template;
  }

  return async ({ name, startState, query }) => {
    if (startState !== 'fresh') {
      const template = await (templates[startState] ??= prepareTemplate(startState));
      await template.page.evaluate((deviceName) => window.counterfoil.copyDevice(deviceName), name);
    }
    return openDevice(context, urls, { ...query, device: name });
  };
}
