import type { BrowserDevice } from './openDevice';

/** Takes a fresh install through onboarding to an empty local ledger in pounds. */
export async function startLocalLedger({ page, tap }: BrowserDevice): Promise<void> {
  await tap(/^Start local only/);
  await tap(/GBP/);
  await page.getByRole('button', { name: 'Capture', exact: true }).waitFor();
}
