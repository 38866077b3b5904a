import { launchDevice } from '../../../../../test/utils/createTestDevice';
import { buildCsv, createImportDevice, readText } from '../../../../../test/utils/statementImports';
import { assignColumn } from '../../csv/assignColumn';
import { previewImport } from '../previewImport';
import { changeChoices, chooseAccount, readStatement, rememberChoices } from '../readStatement';

const CSV = 'Date,Description,Reference,Amount\n2027-01-05,Card payment,Bakery,-3.10';
const TWO_CURRENCIES = 'Date,Description,Amount,Currency\n2027-01-05,Hotel,-90.00,EUR\n2027-01-06,Taxi,-12.00,GBP';

async function createDeviceWithMapping() {
  const device = await createImportDevice();
  const reading = await readText(device, CSV);
  const { mapping, signature } = reading.statement.layout!;
  const layout = { signature, mapping: assignColumn(mapping, 'payee', 2) };
  await rememberChoices(
    device.services,
    await changeChoices(device.services, reading, { layout, isSignReversed: true }),
  );
  return launchDevice(device.adapters);
}

it('remembers a mapping and a reversed sign for the account', async () => {
  const { sections } = await readText(await createDeviceWithMapping(), CSV);

  expect(sections).toMatchObject([{ rows: [{ payee: 'Bakery', amount: '3.10' }] }]);
});

it('applies no remembered choice to another account', async () => {
  const { sections } = await readText(await createDeviceWithMapping(), CSV, 'savings');

  expect(sections).toMatchObject([{ rows: [{ payee: 'Card payment', amount: '-3.10' }] }]);
});

it('drops the remembered choices when the user picks another account instead', async () => {
  const device = await createDeviceWithMapping();

  const { sections } = await chooseAccount(device.services, await readText(device, CSV), {
    label: '',
    accountId: 'savings',
  });

  expect(sections).toMatchObject([{ rows: [{ payee: 'Card payment', amount: '-3.10' }] }]);
});

it('applies no remembered choice to a file with other columns', async () => {
  const { sections } = await readText(await createDeviceWithMapping(), buildCsv('2027-01-05,Garage,-3.10'));

  expect(sections).toMatchObject([{ rows: [{ payee: 'Garage', amount: '-3.10' }] }]);
});

it('keeps an answered question, so that the answer can be changed', async () => {
  const device = await createImportDevice();
  const reading = await readText(device, buildCsv('05/02/2027,Garage,-3.10'));

  const answered = await changeChoices(device.services, reading, { answers: { dateOrder: 'monthFirst' } });

  expect(answered).toMatchObject({
    questions: [{ code: 'dateOrder' }],
    statement: { ambiguities: [], rows: [{ date: '2027-05-02' }] },
  });
});

it('gives each currency a section that needs an account', async () => {
  const { sections } = await readText(await createImportDevice(), TWO_CURRENCIES);

  expect(sections).toMatchObject([
    { label: 'EUR', accountId: undefined },
    { label: 'GBP', accountId: undefined },
  ]);
});

it('lists the rows of a section that is left out as skipped', async () => {
  const device = await createImportDevice();
  let reading = await readText(device, TWO_CURRENCIES);
  reading = await chooseAccount(device.services, reading, { label: 'EUR', accountId: null });
  reading = await chooseAccount(device.services, reading, { label: 'GBP', accountId: 'joint' });

  const { omittedRows } = await previewImport(device.services, { ...reading, createsCategories: true });

  expect(omittedRows).toMatchObject([{ lineNumber: 2, reason: 'excludedAccount' }]);
});

it('refuses a file over 20 MB without reading it', async () => {
  const file = { name: 'large.csv', byteCount: 21 * 1024 * 1024, readBytes: jest.fn() };

  await expect(readStatement((await createImportDevice()).services, file)).rejects.toMatchObject({
    code: 'statements.fileTooLarge',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('unmaps the amount column when a debit column is mapped', () => {
  expect(assignColumn({ date: 0, amount: 1 }, 'debit', 2)).toEqual({ date: 0, debit: 2 });
});
