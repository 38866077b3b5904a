import { getDefaultCategoryId } from '../../../src/domain/categories/defaultCategories';
import { getRecordPath } from '../../../src/domain/records/paths';
import type { LedgerRecord, RecordKind } from '../../../src/domain/records/schemas';
import type { BrowserDevice } from '../../../test/browser/harness/openDevice';
import type { ContentByPath } from '../../../test/browser/harness/runWithGitHost';
import { buildBill } from '../../../test/utils/records';
import {
  buildGitHostScenario,
  buildPurchase,
  EARLIER_PURCHASES,
  type GitHostSteps,
  JOINT_ACCOUNT,
  toFiles,
} from '../gitHostScenario';
import { buildTapScenario, type Scenario } from '../scenario';

const CHIP = /^Sync status/;
const PURCHASE = buildPurchase();
const PURCHASE_PATH = getRecordPath('transaction', PURCHASE);
const BILL = buildBill();

function commitRecords(
  device: BrowserDevice,
  message: string,
  kind: RecordKind,
  ...records: LedgerRecord[]
): Promise<unknown> {
  return device.runSetUp('sync.commitRecords', { message, kind, records });
}

/** Connects a small ledger, runs `prepareState`, and taps each of `controlNames` in turn. */
function buildSyncScenario(
  name: string,
  prepareState: GitHostSteps | undefined,
  controlNames: (string | RegExp)[] = [],
): Scenario {
  return buildGitHostScenario(`sync-${name}`, async (device, host) => {
    await commitRecords(device, 'Add account', 'account', JOINT_ACCOUNT);
    await commitRecords(device, 'Add bill', 'bill', BILL);
    await commitRecords(device, 'Add purchases', 'transaction', PURCHASE, ...EARLIER_PURCHASES);
    await device.runSetUp('sync.connectDevice', { origin: host.origin, authorName: 'Alex' });
    await prepareState?.(device, host);
    for (const controlName of controlNames) await device.tap(controlName);
  });
}

function receiveFiles(contentByPath: ContentByPath): GitHostSteps {
  return async (device, host) => {
    host.commitFiles(contentByPath);
    await device.runSetUp('sync.syncOnline');
  };
}

function editPurchaseAgainst(contentByPath: ContentByPath): GitHostSteps {
  return async (device, host) => {
    await device.runSetUp('sync.setOffline');
    await commitRecords(device, 'Edit Corner Shop', 'transaction', { ...PURCHASE, amount: '-42.00' });
    await receiveFiles(contentByPath)(device, host);
  };
}

const fileOffline: GitHostSteps = async (device) => {
  await device.runSetUp('sync.setOffline');
  for (const payee of ['Millstone Bakery', 'Quayside Fish', 'Orchard Stall']) {
    await commitRecords(device, `Add ${payee}`, 'transaction', buildPurchase({ payee, amount: '-8.20' }));
  }
};

const rejectToken: GitHostSteps = async ({ page, runSetUp }) => {
  await page.evaluate(() => window.counterfoil.services.secureStore.setItem('sync.token', 'expired'));
  await runSetUp('sync.syncOnline');
};

const rewriteRemote: GitHostSteps = async (device, host) => {
  host.commitFiles({}, 'main~1');
  await device.runSetUp('sync.syncOnline');
};

const editSeveralRecords: GitHostSteps = async (device, host) => {
  await device.runSetUp('sync.setOffline');
  await commitRecords(device, 'Edit account', 'account', { ...JOINT_ACCOUNT, name: 'Everyday' });
  await commitRecords(device, 'Edit bill', 'bill', {
    ...BILL,
    amount: '36.00',
    payee: 'Valley Water and Wastewater Services for the Northern Counties',
  });
  await editPurchaseAgainst({
    ...toFiles('account', { ...JOINT_ACCOUNT, name: 'Household' }),
    ...toFiles('bill', { ...BILL, amount: '38.20', remindDaysBefore: 7 }),
    [PURCHASE_PATH]: undefined,
  })(device, host);
};

const editOtherField = editPurchaseAgainst(
  toFiles('transaction', { ...PURCHASE, categoryId: getDefaultCategoryId('home') }),
);
const deletePurchases = receiveFiles(
  Object.fromEntries(EARLIER_PURCHASES.map((record) => [getRecordPath('transaction', record), undefined])),
);
const breakFiles = receiveFiles({
  ...toFiles('transaction', { ...PURCHASE, amount: '40,00' }),
  'bills/gym.json': '{"payee": "Gym",',
});

export const scenarios: Scenario[] = [
  {
    name: 'sync-ledger-local-only',
    startState: 'sampleLedger',
    async runSteps({ runSetUp, waitForText }) {
      await runSetUp('sync.showBackupNotice');
      await waitForText('No backup yet');
    },
  },
  buildTapScenario('sync-screen-local-only', [CHIP]),
  buildTapScenario('sync-issues-none', ['Settings', /^Sync issues/]),
  buildSyncScenario('ledger-offline', fileOffline),
  buildSyncScenario('ledger-conflict', editOtherField),
  buildSyncScenario('ledger-token', rejectToken),
  buildSyncScenario('ledger-question', deletePurchases),
  buildSyncScenario('ledger-issues', breakFiles),
  buildSyncScenario('ledger-read-only', receiveFiles(toFiles('settings', { formatVersion: 2, homeCurrency: 'GBP' }))),
  buildSyncScenario('settings', undefined, ['Settings']),
  buildSyncScenario('screen-synced', undefined, [CHIP]),
  buildSyncScenario('screen-offline', fileOffline, [CHIP]),
  buildSyncScenario('screen-error', rejectToken, [CHIP]),
  buildSyncScenario('author-name', undefined, [CHIP, /^Your name/]),
  buildSyncScenario('replace-token', rejectToken, ['Replace token']),
  buildSyncScenario('disconnect', receiveFiles({ 'receipts/large.jpg': 'x'.repeat(30_000) }), [CHIP, /^Disconnect/]),
  buildSyncScenario('question-deletion', deletePurchases, ['Choose what to do']),
  buildSyncScenario('question-rewritten', rewriteRemote, ['Choose what to do', 'Accept the change']),
  buildSyncScenario('issues-list', breakFiles, ['See sync issues']),
  buildSyncScenario('conflict-edits', editOtherField, [CHIP]),
  buildSyncScenario('conflict-deletion', editPurchaseAgainst({ [PURCHASE_PATH]: undefined }), [CHIP]),
  buildSyncScenario('conflict-unreadable', editPurchaseAgainst({ [PURCHASE_PATH]: '{' }), [CHIP]),
  buildSyncScenario('conflict-list', editSeveralRecords, [CHIP]),
  buildSyncScenario('conflict-bill', editSeveralRecords, [CHIP, /^Valley Water/]),
  buildSyncScenario('conflict-record', editOtherField, [/^Corner Shop/]),
];
