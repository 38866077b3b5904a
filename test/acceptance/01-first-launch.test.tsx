import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../utils/renderApp';

async function startLocalLedger() {
  const device = await renderApp();
  await pressControl('Start local only');
  await pressControl(/GBP/, 'radio');
  await screen.findByText('No transactions yet');
  return device;
}

it('opens an empty Ledger with Capture and Add manually', async () => {
  await startLocalLedger();

  expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add manually' })).toBeOnTheScreen();
});

it('creates a Cash account in the chosen currency', async () => {
  const { services } = await startLocalLedger();

  expect(services.ledger.listRecords('account')).toMatchObject([{ name: 'Cash', currency: 'GBP' }]);
});
