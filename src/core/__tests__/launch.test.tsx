import { render, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { join } from 'node:path';

import { createTestDevice, launchDevice } from '../../../test/utils/createTestDevice';
import { createTestViews } from '../../../test/utils/createTestViews';
import { fileTransaction } from '../../../test/utils/records';
import { pressControl } from '../../../test/utils/renderApp';
import { App } from '../App';

async function launchAfterDamage(damageDevice) {
  const device = await createTestDevice();
  await fileTransaction(device.services);
  await launchDevice(device.adapters);
  await device.adapters.databaseDriver.closeDatabase();
  damageDevice(device);
  render(<App adapters={device.adapters} views={createTestViews(device.adapters)} />);
}

it('recovers the ledger from an unreadable history once the user confirms', async () => {
  await launchAfterDamage(({ ledgerDirectory }) =>
    fs.rmSync(join(ledgerDirectory, '.git/objects'), { recursive: true }),
  );

  await pressControl('Recover my records');
  await pressControl('Recover');

  expect(await screen.findByText('Corner Shop')).toBeOnTheScreen();
});

it('rebuilds a corrupt database once the user confirms', async () => {
  await launchAfterDamage(({ adapters }) => fs.writeFileSync(adapters.databasePath, 'not a database'));

  await pressControl('Rebuild from my files');
  await pressControl('Rebuild');

  expect(await screen.findByText('Corner Shop')).toBeOnTheScreen();
});

it('opens the ledger once when the app is mounted twice', async () => {
  const { adapters } = await createTestDevice();
  const openDatabase = jest.spyOn(adapters.databaseDriver, 'openDatabase');
  const app = <App adapters={adapters} views={createTestViews(adapters)} />;
  render(app).unmount();

  render(app);

  await screen.findByText('No transactions yet');
  expect(openDatabase).toHaveBeenCalledTimes(1);
});
