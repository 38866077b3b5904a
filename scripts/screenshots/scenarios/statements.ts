import type { BrowserDevice } from '../../../test/browser/harness/openDevice';
import { pickFile } from '../pickFile';
import type { Scenario } from '../scenario';

/** Two rows repeat bills of the sample ledger, and one mirrors its card subscription. */
const STATEMENT = `Everyday account statement
Date,Description,Category,Amount,Status
18/01/2027,LANTERN BISTRO,Eating out,-46.20,Pending
17/01/2027,HILLTOP GARDEN CENTRE,Garden,-23.98,Completed
16/01/2027,DD NORTHERN ENERGY,,-96.00,Completed
13/01/2027,Greenway Market,,-61.17,Completed
12/01/2027,TAX REPAYMENT,Other income,1412.60,Completed
10/01/2027,FROM CARD 4410,,10.99,Completed
08/01/2027,WAGS AND WHISKERS,Pets,-18.45,Completed
05/01/2027,CARD CHECK,,0.00,Completed
02/01/2027,SO OAK LETTINGS,,-950.00,Completed`;
const AMBIGUOUS_STATEMENT =
  'Date,Description,Amount\n01/02/2026,Bookshop,12.99\n03/04/2026,Cinema,24.00\n05/06/2026,Taxi,18.40';
const SEVERAL_ACCOUNTS = ['Cash', 'Old current account', 'Holiday fund']
  .map((name) => `!Account\nN${name}\n^\n!Type:Bank\nD15/01/2026\nT-25.00\nPMarket\n^`)
  .join('\n');

async function openImport({ tap }: BrowserDevice): Promise<void> {
  await tap('Settings');
  await tap(/^Import a statement/);
}

async function openPreview(device: BrowserDevice, accountName: RegExp, content = STATEMENT): Promise<void> {
  await openImport(device);
  await pickFile(device, 'statement-january.csv', content);
  await device.tap(accountName);
  await device.waitForText(/^Net change in/);
}

export const scenarios: Scenario[] = [
  {
    name: 'statements-start',
    startState: 'emptyLedger',
    async runSteps(device) {
      await openImport(device);
      await device.waitForText('Bring your history in');
    },
  },
  {
    name: 'statements-accounts',
    startState: 'emptyLedger',
    async runSteps(device) {
      await openImport(device);
      await pickFile(device, 'everything.qif', SEVERAL_ACCOUNTS);
      await device.waitForText('Holiday fund');
    },
  },
  {
    name: 'statements-questions',
    startState: 'emptyLedger',
    runSteps: (device) => openPreview(device, /^Cash/, AMBIGUOUS_STATEMENT),
  },
  { name: 'statements-preview', startState: 'sampleLedger', runSteps: (device) => openPreview(device, /^Joint/) },
  {
    name: 'statements-rows',
    startState: 'emptyLedger',
    async runSteps(device) {
      await openPreview(device, /^Cash/);
      await device.page.getByText('How the file is read').evaluate((heading) => heading.scrollIntoView());
      await device.waitForText('SO OAK LETTINGS');
    },
  },
  {
    name: 'statements-unreviewed',
    startState: 'sampleLedger',
    async runSteps(device) {
      await openPreview(device, /^Joint/);
      await device.tap(/^Import 7/);
      await device.waitForText('Import anyway');
    },
  },
  {
    name: 'statements-matches',
    startState: 'sampleLedger',
    async runSteps(device) {
      await openPreview(device, /^Joint/);
      await device.tap(/^2 likely matches/);
      await device.tap(/^DD NORTHERN ENERGY/);
    },
  },
  ...[
    { name: 'statements-skipped', control: /^3 rows skipped/, expectedText: 'Still pending' },
    { name: 'statements-columns', control: /^Columns/, expectedText: 'In or out' },
    { name: 'statements-done', control: /^Import 7/, expectedText: '7 transactions imported' },
  ].map(({ name, control, expectedText }): Scenario => ({
    name,
    startState: 'emptyLedger',
    async runSteps(device) {
      await openPreview(device, /^Cash/);
      await device.tap(control);
      await device.waitForText(expectedText);
    },
  })),
];
