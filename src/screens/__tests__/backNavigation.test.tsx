import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/utils/createTestDevice';
import { enterText, pressControl, renderApp } from '../../../test/utils/renderApp';

async function openCashAccount() {
  await renderApp((await createTestDevice()).adapters);
  await pressControl('Accounts', 'tab');
  await pressControl(/^Cash/);
}

async function pressInOneBatch(...names: string[]) {
  const buttons = names.map((name) => screen.getByRole('button', { name }));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
}

it('goes back one screen for two taps on Close', async () => {
  await openCashAccount();
  await pressControl('Edit account');

  await pressInOneBatch('Close', 'Close');

  expect(screen.getByText('Balance today')).toBeOnTheScreen();
});

it('goes back one screen when the form is closed during its save', async () => {
  await openCashAccount();
  await pressControl('Add');
  await enterText('Amount', '12');

  await pressInOneBatch('File it', 'Close');
  await screen.findByText('Filed');

  expect(screen.getByText('Balance today')).toBeOnTheScreen();
});

it('asks before discarding a typed real balance', async () => {
  await openCashAccount();
  await pressControl('Reconcile');
  await enterText('Real balance', '1234.56');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before archiving discards a typed name', async () => {
  await openCashAccount();
  await pressControl('Edit account');
  await enterText('Name', 'Old wallet');

  await pressControl(/^Archive account/);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
