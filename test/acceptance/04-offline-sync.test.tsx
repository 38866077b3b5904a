import { act, screen } from '@testing-library/react-native';

import { createConnectedDevice } from '../fakeRemote/connectDevices';
import { createFakeRemote } from '../fakeRemote/createFakeRemote';
import { capturePhrase, pressControl, renderApp } from '../utils/renderApp';

async function fileThreeTransactionsOffline() {
  const remote = await createFakeRemote();
  const { adapters } = await createConnectedDevice(remote);
  adapters.network.setOnline(false);
  await renderApp(adapters);
  for (const phrase of ['£40 at Corner Shop', '£5 at City Metro', '£3 at Daybreak Coffee']) {
    await capturePhrase(phrase);
    await pressControl('File it');
  }
  return { remote, network: adapters.network };
}

it('shows pending 3 after three transactions are filed offline', async () => {
  const { remote } = await fileThreeTransactionsOffline();

  expect(await screen.findByText('Offline · pending 3')).toBeOnTheScreen();
  expect(remote.listFiles('transactions')).toEqual([]);
});

it('becomes synced on reconnect, with three new files on the remote', async () => {
  const { remote, network } = await fileThreeTransactionsOffline();
  await screen.findByText('Offline · pending 3');

  act(() => network.setOnline(true));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  const payees = remote.listFiles('transactions').map((path) => JSON.parse(remote.readFile(path)).payee);
  expect(payees.sort()).toEqual(['City Metro', 'Corner Shop', 'Daybreak Coffee']);
});
