// `npm run screenshots`: saves a picture of every scenario in each theme.
import { Semaphore } from 'async-mutex';
import fs from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'playwright-core';

import { runCommand } from '../../dev/commands/runCommand';
import { getTechnicalMessage } from '../../src/domain/errors';
import { type AddCleanup, runWithCleanups } from '../../test/browser/harness/cleanups';
import { launchChromium } from '../../test/browser/harness/launchChromium';
import { type BrowserDevice, createPhoneContext } from '../../test/browser/harness/openDevice';
import { startStack } from '../../test/browser/harness/startStack';
import { createScenarioOpener } from './createScenarioOpener';
import { loadScenarios } from './loadScenarios';
import { parseOptions, type ScreenshotOptions, THEMES } from './options';
import type { Scenario } from './scenario';

/** A spinner never gives two equal frames. */
const MAX_FRAME_COUNT = 5;

async function captureStableFrame(page: Page): Promise<Buffer> {
  let frame: Buffer = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    const previousFrame = frame;
    frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

async function saveScenario(device: BrowserDevice, scenario: Scenario, options: ScreenshotOptions): Promise<void> {
  const { page } = device;
  try {
    await scenario.runSteps(device);
    if (options.language) {
      await page.evaluate(
        (language) => window.counterfoil.services.preferences.updateState({ language }),
        options.language,
      );
    }
    for (const theme of options.theme ? [options.theme] : THEMES) {
      await page.emulateMedia({ colorScheme: theme });
      await fs.writeFile(
        join(options.outputDirectory, `${scenario.name}-${theme}.png`),
        await captureStableFrame(page),
      );
    }
  } catch (error) {
    await page.screenshot({ path: join(options.outputDirectory, `${scenario.name}-failed.png`) });
    throw error;
  } finally {
    await page.close();
    // Replaces a failed step's error, of which it is the likely cause.
    device.assertNoErrors();
  }
}

async function saveScreenshots(addCleanup: AddCleanup): Promise<void> {
  const options = parseOptions();
  const scenarios = await loadScenarios(options.only.split(','));
  await fs.mkdir(options.outputDirectory, { recursive: true });

  const urls = await startStack(addCleanup);
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  const openScenario = createScenarioOpener(await createPhoneContext(browser, options.width), urls);

  const failedNames: string[] = [];
  const semaphore = new Semaphore(Math.max(1, availableParallelism() - 1));
  async function runScenario(scenario: Scenario): Promise<void> {
    try {
      await saveScenario(await openScenario(scenario), scenario, options);
      console.log(`Saved ${scenario.name}`);
    } catch (error) {
      failedNames.push(scenario.name);
      console.error(`Failed ${scenario.name}: ${getTechnicalMessage(error)}`);
    }
  }
  await Promise.all(scenarios.map((scenario) => semaphore.runExclusive(() => runScenario(scenario))));
  if (failedNames.length > 0) throw new Error(`Failed scenarios: ${failedNames.join(', ')}`);
}

runCommand(() => runWithCleanups(saveScreenshots));
