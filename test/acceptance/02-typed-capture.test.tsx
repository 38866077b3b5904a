import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../utils/createTestDevice';
import { runGit } from '../utils/git';
import { capturePhrase, pressControl, renderApp } from '../utils/renderApp';

async function openDraft() {
  const device = await renderApp((await createTestDevice({ isOnline: false })).adapters);
  await capturePhrase('£40 at Corner Shop');
  return device;
}

it("drafts −40.00 GBP at Corner Shop with today's date", async () => {
  await openDraft();

  expect(await screen.findByText('−£40.00', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Currency, GBP' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Payee, Corner Shop' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
});

it('shows nothing in the ledger before File it', async () => {
  await openDraft();

  await pressControl('Close');

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
});

it('shows the row after File it', async () => {
  await openDraft();

  await pressControl('File it');

  expect(await screen.findByRole('button', { name: /^Corner Shop, Today.*−£40.00/ })).toBeOnTheScreen();
});

it('makes a commit that adds one JSON file', async () => {
  const { ledgerDirectory } = await openDraft();

  await pressControl('File it');
  await screen.findByText('Filed');

  expect(runGit(ledgerDirectory, 'log', '-1', '--name-status', '--format=')).toMatch(
    /^A\ttransactions\/2027\/01\/[\w-]{36}\.json$/,
  );
});
