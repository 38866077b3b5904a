import { act, screen } from '@testing-library/react-native';

import { startRateServer } from '../../dev/node/startRateServer';
import { createTestDevice } from '../utils/createTestDevice';
import { capturePhrase, pressControl, renderApp } from '../utils/renderApp';

let server;

beforeAll(async () => {
  server = await startRateServer();
  server.setRate('EUR/GBP', '0.86');
});
afterAll(() => server.stopServer());

async function fileEuroIncome(adapters) {
  const device = await renderApp(adapters);
  await capturePhrase('received 100 EUR from Studio');
  await pressControl('File it');
  await screen.findByText('Filed');
  return device;
}

it('files 100 EUR as 86.00 GBP from the cached rate, offline', async () => {
  const { adapters, services: onlineServices } = await createTestDevice({ isOnline: true, serverUrl: server.url });
  await onlineServices.downloadRates([{ base: 'EUR', quote: 'GBP', date: '2027-01-19' }]);
  adapters.network.setOnline(false);

  const { services } = await fileEuroIncome(adapters);

  const [{ id }] = services.transactions.listTransactions({ filter: {}, limit: 1 });
  expect(services.ledger.findRecord('transaction', id)).toMatchObject({ homeAmount: '86.00', homeCurrency: 'GBP' });
});

it('shows "rate pending" with no cached rate, and fills it on reconnect', async () => {
  const { adapters } = await fileEuroIncome((await createTestDevice({ serverUrl: server.url })).adapters);
  expect(await screen.findByText('rate pending')).toBeOnTheScreen();

  await act(async () => adapters.network.setOnline(true));

  expect(await screen.findByRole('button', { name: /^Studio.*\+£86.00/ })).toBeOnTheScreen();
});
