import { createHousehold, syncDevices } from '../../../../../test/fakeRemote/connectDevices';
import { editRecord } from '../../../../../test/fakeRemote/householdRecords';
import type { TestDevice } from '../../../../../test/utils/createTestDevice';
import { runGit } from '../../../../../test/utils/git';
import { fileTransaction, getCashAccountId } from '../../../../../test/utils/records';
import {
  buildCsv,
  createImportDevice,
  importText,
  listTransactionRecords,
  previewText,
} from '../../../../../test/utils/statementImports';
import { listBalances } from '../../../accounts/balances';
import { getDefaultCategoryId } from '../../../categories/defaultCategories';
import { undoCommit } from '../../../ledger/undoCommit';
import { deriveId } from '../../../records/ids';
import { commitImport, NO_DECISIONS } from '../commitImport';
import { summarizeImport } from '../summarizeImport';

const TWO_FARES = buildCsv('2026-05-01,City Metro,-3.10', '2026-05-01,City Metro,-3.10');
const HISTORY = buildCsv('2026-03-01,Salary,1800.00', '2026-03-02,Rent,-200.00', '2026-03-03,Market,-100.00');
const buildCategoryCsv = (name: string) => `Date,Description,Amount,Category\n2026-05-01,Corner Shop,-3.10,${name}`;

function getJointBalance({ services }: TestDevice) {
  return listBalances(services).find(({ accountId }) => accountId === 'joint')?.amountMinor;
}

it('records nothing for a preview', async () => {
  const device = await createImportDevice();

  expect((await previewText(device, HISTORY)).newRows).toHaveLength(3);
  expect(listTransactionRecords(device)).toEqual([]);
});

it('derives each id from the account, date, amount, description and index', async () => {
  const { newRows } = await previewText(
    await createImportDevice(),
    buildCsv('2026-05-01,Métro 東,-3.1', '2026-05-01,METRO 東,-3.10'),
  );

  expect(newRows.map(({ transaction }) => transaction.id)).toEqual(
    [0, 1].map((index) => deriveId('import', 'joint', '2026-05-01', '-3.10', 'metro 東', index)),
  );
});

it('has two identical fares after each import of one file', async () => {
  const device = await createImportDevice();
  await importText(device, TWO_FARES);

  expect(await importText(device, TWO_FARES)).toBeUndefined();
  expect(listTransactionRecords(device)).toHaveLength(2);
});

it('keeps an equal fare of an earlier file apart', async () => {
  const device = await createImportDevice();
  await importText(device, buildCsv('2026-04-29,City Metro,-3.10'));

  await importText(device, TWO_FARES, { acceptsSuggestions: true });

  expect(listTransactionRecords(device)).toHaveLength(3);
});

it('leaves an imported transaction that was edited alone', async () => {
  const device = await createImportDevice();
  await importText(device, HISTORY);
  await editRecord(device, 'transaction', listTransactionRecords(device)[0]!.id, { payee: 'Pay', date: '2025-01-01' });

  expect(await importText(device, HISTORY)).toBeUndefined();
});

it('adds nothing when two phones import the same file before they sync', async () => {
  const { first, second } = await createHousehold();
  for (const device of [first, second])
    await importText(device, buildCategoryCsv('Snacks'), { accountId: getCashAccountId(first.services) });

  await syncDevices(first, second, first);

  expect(listTransactionRecords(first)).toHaveLength(1);
  expect(second.services.ledger.listConflictIds()).toEqual([]);
});

it('overwrites no row that arrived after the preview', async () => {
  const device = await createImportDevice();
  const preview = await previewText(device, HISTORY);
  await importText(device, HISTORY);
  await editRecord(device, 'transaction', preview.newRows[0]!.transaction.id, { note: 'March' });

  expect(await commitImport(device.services, { preview, decisions: NO_DECISIONS })).toBeUndefined();
});

it('is undone in one step, with its categories and its change to the opening balance', async () => {
  const device = await createImportDevice();
  const treeId = runGit(device.ledgerDirectory, 'rev-parse', 'HEAD^{tree}');
  const commit = await importText(device, buildCategoryCsv('Snacks'), { keptBalanceAccountIds: new Set(['joint']) });

  await undoCommit(device.services, commit!);

  expect(runGit(device.ledgerDirectory, 'rev-parse', 'HEAD^{tree}')).toBe(treeId);
});

it('skips a zero amount with its reason', async () => {
  const { omittedRows } = await previewText(await createImportDevice(), `${TWO_FARES}\n2026-05-02,Card check,0.00`);

  expect(omittedRows).toMatchObject([{ lineNumber: 4, reason: 'zeroAmount' }]);
});

describe('the balance', () => {
  it('is previewed with the totals', async () => {
    const device = await createImportDevice({ openingBalance: '2000' });

    expect(summarizeImport(device.services, (await previewText(device, HISTORY)).newRows)).toMatchObject([
      { inflowMinor: 180_000, outflowMinor: -30_000, balanceMinor: 200_000, balanceChangeMinor: 150_000 },
    ]);
  });

  it('changes by default', async () => {
    const device = await createImportDevice({ openingBalance: '2000' });

    await importText(device, HISTORY);

    expect(getJointBalance(device)).toBe(350_000);
  });

  it.each([undefined, '2026-03-02'])('stays on request, with the opening date %s', async (openingDate) => {
    const device = await createImportDevice({ openingBalance: '2000', openingDate });

    await importText(device, `${HISTORY}\n2027-06-01,In the future,-5.00`, {
      keptBalanceAccountIds: new Set(['joint']),
    });

    expect(getJointBalance(device)).toBe(200_000);
  });

  it('takes a row in another currency at its rate', async () => {
    const device = await createImportDevice();
    const date = '2026-05-01';
    device.services.rates.storeRates([
      { base: 'EUR', quote: 'GBP', value: '0.86', source: 'ecb', isFinal: true, date, startDate: date, endDate: date },
    ]);

    await importText(device, `Date,Description,Amount,Currency\n${date},Hotel,-100.00,EUR`);

    expect(listTransactionRecords(device)).toMatchObject([{ amount: '-100.00', currency: 'EUR' }]);
    expect(getJointBalance(device)).toBe(-8600);
  });
});

describe('the category', () => {
  it.each(['GROCERIES', 'Food:Groceries', 'Groceries:Fruit'])('is the known one for %s', async (name) => {
    const device = await createImportDevice();

    await importText(device, buildCategoryCsv(name));

    expect(listTransactionRecords(device)[0]?.categoryId).toBe(getDefaultCategoryId('groceries'));
  });

  it('is created for an unknown name', async () => {
    const device = await createImportDevice();

    await importText(device, buildCategoryCsv('Snacks'));

    const category = device.services.ledger.findRecord('category', listTransactionRecords(device)[0]!.categoryId!);
    expect(category).toMatchObject({ name: 'Snacks', kind: 'expense' });
  });

  it('comes from the history of the payee if none is created', async () => {
    const device = await createImportDevice();
    const categoryId = getDefaultCategoryId('groceries');
    await fileTransaction(device.services, { payee: 'CORNER SHOP', categoryId });

    const commit = await importText(device, buildCategoryCsv('Snacks'), { createsCategories: false });

    expect(commit?.records).toMatchObject([{ after: { categoryId } }]);
  });

  it('is set for each split', async () => {
    const device = await createImportDevice();

    await importText(device, '!Type:Bank\nD19/01/2027\nT-30.00\nPMarket\nSGroceries\n$-20.00\nSGifts\n$-10.00\n^');

    expect(listTransactionRecords(device)[0]?.splits).toEqual([
      { categoryId: getDefaultCategoryId('groceries'), amount: '-20.00' },
      { categoryId: getDefaultCategoryId('gifts'), amount: '-10.00' },
    ]);
  });
});
