import type { BrowserDevice } from '../../../test/browser/harness/openDevice';
import type { Scenario } from '../scenario';

async function openTransaction({ runSetUp, tap }: BrowserDevice, isFileMissing = false): Promise<void> {
  await runSetUp('capture.fileReceipt', { isFileMissing });
  await tap(/^Corner Shop/);
}

async function openReceipt(device: BrowserDevice, isFileMissing = false): Promise<void> {
  await openTransaction(device, isFileMissing);
  await device.tap(/^Receipt, /);
}

export const scenarios: Scenario[] = [
  { name: 'receipts-card', startState: 'emptyLedger', runSteps: (device) => openTransaction(device) },
  { name: 'receipts-viewer', startState: 'emptyLedger', runSteps: (device) => openReceipt(device) },
  { name: 'receipts-missing', startState: 'emptyLedger', runSteps: (device) => openReceipt(device, true) },
  {
    name: 'receipts-zoomed',
    startState: 'emptyLedger',
    async runSteps(device) {
      await openReceipt(device);
      await device.page.getByLabel('Photo of the receipt').dblclick();
    },
  },
  {
    name: 'receipts-remove',
    startState: 'emptyLedger',
    async runSteps(device) {
      await openReceipt(device);
      await device.tap('Remove receipt');
    },
  },
];
