import type { Browser, BrowserContext, ConsoleMessage, Page } from 'playwright-core';

import type { PageApi } from '../../../dev/browser/pageApi';
import type { PreviewQuery } from '../../../dev/browser/previewParameters';
import type { StackUrls } from './startStack';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 20_000;
const DEFAULT_QUERY = { now: '2027-01-19T10:00', devMenu: 'false', insets: 'true' };

/** One page of the preview. */
export interface BrowserDevice extends Pick<PageApi, 'runSetUp'> {
  page: Page;
  serverUrl: string;
  /** Taps the visible button, tab, option or link whose label is `name`. */
  tap(name: string | RegExp): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Reloads the page once every change is stored. The app may then stop at its lock or recovery screen. */
  restartApp(): Promise<void>;
  /** Waits until the app runs and `window.counterfoil` exists. */
  waitForServices(): Promise<void>;
  /** Throws if the page had an uncaught exception or logged an error. */
  assertNoErrors(): void;
}

export async function createPhoneContext(browser: Browser, width = PHONE_VIEWPORT.width): Promise<BrowserContext> {
  const context = await browser.newContext({
    viewport: { ...PHONE_VIEWPORT, width },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return context;
}

/** Chromium logs each refused request, also one that the app expects. A missing file of the preview is an error. */
function isRefusedRequest(message: ConsoleMessage, previewUrl: string): boolean {
  if (message.text().startsWith('WebSocket connection to')) return true;
  return message.text().startsWith('Failed to load resource') && !message.location().url.startsWith(previewUrl);
}

export async function openDevice(
  context: BrowserContext,
  { previewUrl, serverUrl }: StackUrls,
  query: PreviewQuery = {},
): Promise<BrowserDevice> {
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isRefusedRequest(message, previewUrl)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });

  function assertNoErrors(): void {
    if (errors.length > 0) throw new Error(`The page reported errors:\n${errors.join('\n')}`);
  }

  async function waitForServices(): Promise<void> {
    await page.waitForFunction(() => 'counterfoil' in window).finally(assertNoErrors);
  }

  await page.goto(`${previewUrl}/?${new URLSearchParams({ ...DEFAULT_QUERY, serverUrl, ...query })}`);
  await waitForServices();

  return {
    page,
    serverUrl,
    assertNoErrors,
    waitForServices,
    tap: (name) =>
      (['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const)
        .map((role) => page.getByRole(role, { name, exact: true }))
        .reduce((union, locator) => union.or(locator))
        .click(),
    fillField: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    runSetUp: (name, argument) =>
      page.evaluate((call) => window.counterfoil.runSetUp(call.name, call.argument), { name, argument }),
    async restartApp() {
      await page.evaluate(() => window.counterfoil.flushStorage());
      await page.reload();
    },
  };
}
