import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { BrowserDevice } from './harness/openDevice';
import { openTestDevice } from './harness/openTestDevice';

const RECEIPT_TEXT = `
     HARBOUR BOOKS
   2 Quay Street, Hull

17/01/2027        11:05

Road atlas        14.99
Notebook           8.50

TOTAL            £23.49
Cash             £30.00
Change            £6.51
`;

/** The server loads its OCR model at the first read. */
const FIRST_READ_TIMEOUT_MS = 60_000;

async function drawReceipt({ page }: BrowserDevice): Promise<Buffer> {
  const receiptPage = await page.context().newPage();
  await receiptPage.setContent(`<pre style="width: 900px; padding: 80px; font-size: 60px">${RECEIPT_TEXT}</pre>`);
  const image = await receiptPage.locator('pre').screenshot();
  await receiptPage.close();
  return image;
}

async function openCapture(testContext: TestContext, mode: string): Promise<BrowserDevice> {
  const device = await openTestDevice(testContext);
  await device.runSetUp('startStates.createEmptyLedger');
  await device.tap('Capture');
  await device.tap(mode);
  await device.tap('Continue');
  return device;
}

async function holdRecordButton({ page, waitForText }: BrowserDevice): Promise<void> {
  await page.getByRole('button', { name: 'Record', exact: true }).hover();
  await page.mouse.down();
  await waitForText(/^0:(?!00)/);
}

test('a receipt is read by the server and filed with its image', async (testContext) => {
  const device = await openCapture(testContext, 'Camera');
  const { page, tap } = device;
  const buffer = await drawReceipt(device);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Choose from photos')]);
  await fileChooser.setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
  await tap('Use photo');
  await tap('Allow');
  await page.getByRole('button', { name: /^Payee, Harbour Books/i }).waitFor({ timeout: FIRST_READ_TIMEOUT_MS });

  await tap('File it');

  await tap(/^Harbour Books, 17 Jan.*−£23\.49/i);
  await tap('Receipt, Kept with your ledger');
  const image = page.getByAltText('Photo of the receipt');
  assert.equal(
    await image.evaluate((element: HTMLImageElement) => Math.max(element.naturalWidth, element.naturalHeight)),
    1600,
  );
});

test('releasing the record button sends the recording to the server', async (testContext) => {
  const device = await openCapture(testContext, 'Voice');
  await holdRecordButton(device);

  await device.page.mouse.up();
  await device.tap('Allow');

  await device.waitForText('Harbour Coffee');
});

test('sliding left cancels the recording', async (testContext) => {
  const device = await openCapture(testContext, 'Voice');
  await holdRecordButton(device);

  await device.page.mouse.move(20, 560, { steps: 8 });
  await device.page.mouse.up();

  await device.waitForText('Hold to record');
  assert.deepEqual(await device.page.evaluate(() => window.counterfoil.services.drafts.getState().drafts), []);
});
