import { act, screen } from '@testing-library/react-native';

import { GROCERIES_ID, listLimits, setLimit } from '../../../test/utils/budgets';
import { createTestDevice } from '../../../test/utils/createTestDevice';
import { buildAccount, commitRecords, fileTransaction } from '../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../test/utils/renderApp';
import { deleteAccount } from '../../domain/accounts/editAccounts';
import { deleteRecord } from '../../domain/ledger/changes';
import { HUES } from '../../theme';

const ACCOUNT = buildAccount();

async function launchApp() {
  const { adapters, services } = await createTestDevice();
  await commitRecords(services, 'account', ACCOUNT);
  await setLimit(services);
  return (await renderApp(adapters)).services;
}

async function openAccountEditor() {
  const services = await launchApp();
  await pressControl('Accounts', 'tab');
  await pressControl(/^Joint/);
  await pressControl('Edit account');
  return services;
}

async function openCategoryEditor() {
  const services = await launchApp();
  await pressControl('Settings');
  await pressControl(/^Categories/);
  await pressControl('Groceries');
  return services;
}

describe('a record that changes while its editor is open', () => {
  it("keeps an account's new opening balance", async () => {
    const services = await openAccountEditor();
    await enterText('Name', 'Household');

    await act(() => commitRecords(services, 'account', { ...ACCOUNT, openingBalance: '-250.00' }));
    await pressControl('Save');
    await screen.findByText('Account saved');

    expect(services.ledger.findRecord('account', ACCOUNT.id)).toMatchObject({
      name: 'Household',
      openingBalance: '-250.00',
    });
  });

  it('still asks before discarding the typed text', async () => {
    const services = await openAccountEditor();
    await enterText('Name', 'Household');

    await act(() => commitRecords(services, 'account', { ...ACCOUNT, type: 'savings' }));
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it("keeps a category's new name", async () => {
    const services = await openCategoryEditor();
    const category = services.ledger.findRecord('category', GROCERIES_ID)!;
    await pressControl('Teal', 'radio');

    await act(() => commitRecords(services, 'category', { ...category, name: 'Food' }));
    await pressControl('Save');
    await screen.findByText('Category saved');

    expect(services.ledger.findRecord('category', GROCERIES_ID)).toMatchObject({ name: 'Food', color: HUES.teal });
  });

  it("keeps a budget's new limit", async () => {
    const services = await launchApp();
    await pressControl('Budgets', 'tab');
    await pressControl(/^Groceries/);
    await pressControl('Edit budget');
    await pressControl(/^Roll over/, 'switch');

    await act(() => setLimit(services, { monthlyLimit: '300.00' }));
    await pressControl('Save');
    await screen.findByText('Budget saved');

    expect(listLimits(services, ['2027-01'])).toEqual([30_000]);
  });
});

describe('a record that is deleted while its editor is open', () => {
  it('cannot be saved as a new account', async () => {
    const services = await openAccountEditor();

    await act(() => deleteAccount(services, ACCOUNT.id));

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('cannot be saved as a new category', async () => {
    const services = await openCategoryEditor();

    await act(() =>
      services.ledger.commitChanges(() => ({
        message: 'Delete category',
        records: [deleteRecord('category', GROCERIES_ID)],
      })),
    );

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});

it('lists a commit that is made while Activity is open', async () => {
  const services = await launchApp();
  await pressControl('Settings');
  await pressControl(/^Activity/);
  await screen.findByText('Added Joint');

  await act(() => fileTransaction(services));

  expect(await screen.findByText('Added Corner Shop')).toBeOnTheScreen();
});
