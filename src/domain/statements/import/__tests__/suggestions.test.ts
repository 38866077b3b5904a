import { editRecord } from '../../../../../test/fakeRemote/householdRecords';
import { fileTransaction } from '../../../../../test/utils/records';
import {
  buildCsv,
  createImportDevice,
  importText,
  listTransactionRecords,
  previewText,
} from '../../../../../test/utils/statementImports';

const PURCHASE = buildCsv('2027-01-18,CARD 1234 CORNER SHOP,-40.00');
const STATEMENTS = {
  joint: buildCsv('2027-01-15,To savings,-250.00'),
  savings: buildCsv('2027-01-16,From joint,250.00'),
};
const TRANSFER = {
  kind: 'transfer',
  accountId: 'joint',
  amount: '-250.00',
  transfer: { accountId: 'savings', amount: '250.00' },
} as const;

async function createDeviceWithEntry(fields = {}) {
  const device = await createImportDevice();
  return {
    device,
    entry: await fileTransaction(device.services, { accountId: 'joint', date: '2027-01-16', ...fields }),
  };
}

describe('a match', () => {
  it('is suggested for a manual entry of the same amount a few days apart', async () => {
    const { device, entry } = await createDeviceWithEntry();

    expect((await previewText(device, PURCHASE)).suggestions).toMatchObject([
      { kind: 'match', entry: { transactionId: entry.id } },
    ]);
  });

  it.each([{ date: '2027-01-13' }, { amount: '-40.01' }, { accountId: 'savings' }])(
    'is not suggested for %j',
    async (fields) => {
      const { device } = await createDeviceWithEntry(fields);

      expect((await previewText(device, PURCHASE)).suggestions).toEqual([]);
    },
  );

  it('goes to the row with a similar payee rather than the nearer one', async () => {
    const { device } = await createDeviceWithEntry();

    const { suggestions } = await previewText(device, `${PURCHASE}\n2027-01-16,Garage,-40.00`);

    expect(suggestions).toMatchObject([{ row: { transaction: { date: '2027-01-18' } } }]);
  });

  it('is suggested for a row that another file worded differently', async () => {
    const device = await createImportDevice();
    await importText(device, buildCsv('2027-01-18,Corner Shop,-40.00'));

    expect((await previewText(device, PURCHASE)).suggestions).toMatchObject([{ kind: 'match' }]);
  });

  it('is not suggested for a second identical row', async () => {
    const device = await createImportDevice();
    await importText(device, PURCHASE);

    expect((await previewText(device, `${PURCHASE}\n2027-01-18,CARD 1234 CORNER SHOP,-40.00`)).suggestions).toEqual([]);
  });

  it('is not applied unless it is accepted', async () => {
    const { device, entry } = await createDeviceWithEntry();

    await importText(device, PURCHASE);

    expect(listTransactionRecords(device)).toEqual([entry, expect.objectContaining({ source: 'import' })]);
  });

  it('keeps the manual entry and adds no row once accepted', async () => {
    const { device, entry } = await createDeviceWithEntry();

    await importText(device, PURCHASE, { acceptsSuggestions: true });

    expect(listTransactionRecords(device)).toMatchObject([entry]);
  });

  it('holds when the entry is edited and the file is imported again', async () => {
    const { device, entry } = await createDeviceWithEntry();
    await importText(device, PURCHASE, { acceptsSuggestions: true });
    await editRecord(device, 'transaction', entry.id, { date: '2026-06-01' });

    expect(await importText(device, PURCHASE)).toBeUndefined();
  });
});

describe('a transfer', () => {
  it.each([
    ['joint', 'savings'],
    ['savings', 'joint'],
  ] as const)('joins the rows of %s and %s for good', async (...accountIds) => {
    const device = await createImportDevice();

    for (const accountId of accountIds)
      await importText(device, STATEMENTS[accountId], { accountId, acceptsSuggestions: true });
    for (const accountId of accountIds) await importText(device, STATEMENTS[accountId], { accountId });

    expect(listTransactionRecords(device)).toMatchObject([{ ...TRANSFER, homeAmount: '-250.00' }]);
  });

  it('is not applied unless it is accepted', async () => {
    const device = await createImportDevice();

    for (const [accountId, text] of Object.entries(STATEMENTS)) await importText(device, text, { accountId });

    expect(listTransactionRecords(device).map(({ kind }) => kind)).toEqual([undefined, undefined]);
  });

  it('that was entered by hand matches a row of each account', async () => {
    const { device, entry } = await createDeviceWithEntry(TRANSFER);

    for (const [accountId, text] of Object.entries(STATEMENTS))
      await importText(device, text, { accountId, acceptsSuggestions: true });

    expect(listTransactionRecords(device)).toMatchObject([entry]);
  });

  it('is found between two accounts of one file', async () => {
    const device = await createImportDevice();
    const text =
      '!Account\nNJoint\n^\n!Type:Bank\nD15/01/2027\nT-250.00\n^\n!Account\nNSavings\n^\n!Type:Bank\nD15/01/2027\nT250.00\n^';

    await importText(device, text, { acceptsSuggestions: true });
    await importText(device, text);

    expect(listTransactionRecords(device)).toMatchObject([TRANSFER]);
  });
});
