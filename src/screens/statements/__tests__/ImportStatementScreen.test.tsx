import { screen } from '@testing-library/react-native';

import type { TestDevice } from '../../../../test/utils/createTestDevice';
import { fileTransaction } from '../../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';
import { buildCsv, createImportDevice, listTransactionRecords } from '../../../../test/utils/statementImports';

const CSV = buildCsv('2027-01-18,CORNER SHOP 12,-40.00', '2027-01-17,Garage,-55.00');

// Beside Node's Buffer, the decoding library takes Expo's UTF-8-only TextDecoder for Node's. It loads as on a phone.
beforeAll(() => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = jest.requireActual('buffer/').Buffer;
  jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
});

async function pickStatement({ adapters }: TestDevice, text: string) {
  const device = await renderApp(adapters);
  adapters.documents.setPickedFile({ name: 'statement.csv', bytes: new TextEncoder().encode(text) });
  await pressControl('Settings');
  await pressControl(/^Import a statement/);
  await pressControl('Choose a file');
  return device;
}

it('imports only after an open question is answered', async () => {
  const device = await pickStatement(await createImportDevice(), buildCsv('01/02/2026,Garage,-55.00'));
  await pressControl(/^Joint/, 'radio');
  expect(await screen.findByRole('button', { name: 'Answer the question first' })).toBeDisabled();

  await pressControl('Month, day, year', 'radio');
  await pressControl('Import 1 transaction');

  await screen.findByText('1 transaction imported');
  expect(listTransactionRecords(device)).toMatchObject([{ date: '2026-01-02', accountId: 'joint' }]);
});

it('leaves out the row of a ticked match', async () => {
  const preparedDevice = await createImportDevice();
  await fileTransaction(preparedDevice.services, { accountId: 'joint' });
  const device = await pickStatement(preparedDevice, CSV);
  await pressControl(/^Joint/, 'radio');

  await pressControl(/^1 likely match/);
  await pressControl(/^CORNER SHOP 12/, 'checkbox');
  await pressControl('Done');
  await pressControl('Import 1 transaction');

  await screen.findByText('1 transaction imported');
  expect(listTransactionRecords(device).map(({ payee }) => payee)).toEqual(['Garage', 'Corner Shop']);
});

it('undoes an import', async () => {
  const device = await pickStatement(await createImportDevice(), CSV);
  await pressControl(/^Joint/, 'radio');
  await pressControl('Import 2 transactions');

  await pressControl('Undo');

  await screen.findByText('Undone');
  expect(listTransactionRecords(device)).toEqual([]);
});

it('selects an account that is added on the way', async () => {
  await pickStatement(await createImportDevice(), CSV);

  await pressControl('Add a new account');
  await enterText('Name', 'Everyday');
  await pressControl('Save');

  expect(await screen.findByText('Net change in Everyday')).toBeOnTheScreen();
});

it('says why a file is refused', async () => {
  await pickStatement(await createImportDevice(), '%PDF-1.7');

  expect(await screen.findByText(/^PDF statements can’t be imported/)).toBeOnTheScreen();
});
