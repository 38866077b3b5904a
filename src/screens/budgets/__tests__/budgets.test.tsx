import { screen } from '@testing-library/react-native';

import { GROCERIES_ID, listLimits, setLimit } from '../../../../test/utils/budgets';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { fileTransaction } from '../../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';

async function openGroceriesBudget() {
  const { adapters, services } = await createTestDevice();
  await setLimit(services, { month: '2026-12' });
  await fileTransaction(services, { categoryId: GROCERIES_ID, payee: 'Market', amount: '-142.10', date: '2026-12-05' });
  await fileTransaction(services, { categoryId: GROCERIES_ID, payee: 'Bakery' });
  const device = await renderApp(adapters);
  await pressControl('Budgets', 'tab');
  await pressControl(/^Groceries, £40.00 of £200/);
  return device;
}

it("opens the month's transactions from a row", async () => {
  await openGroceriesBudget();

  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
  expect(screen.queryByText('Market')).toBeNull();
});

it.each(['0', '-5'])('shows an inline message for the limit %s', async (text) => {
  await openGroceriesBudget();
  await pressControl('Edit budget');

  await enterText('Monthly limit', text);
  await pressControl('Save');

  expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
});

it('saves the suggested limit from this month on', async () => {
  const { services } = await openGroceriesBudget();
  await pressControl('Edit budget');

  await pressControl('Use £150');
  await pressControl('Save');
  await screen.findByText('Budget saved');

  expect(listLimits(services, ['2026-12', '2027-01', '2027-02'])).toEqual([20_000, 15_000, 15_000]);
});

it('still shows a deleted budget in the previous month', async () => {
  await openGroceriesBudget();
  await pressControl('Edit budget');

  await pressControl('Delete budget');
  await pressControl('Delete');
  await screen.findByText('No budgets this month');
  await pressControl('Previous month');

  expect(await screen.findByText('£142.10 of £200')).toBeOnTheScreen();
});

it('sets the month start day in Settings', async () => {
  const { services } = await renderApp((await createTestDevice()).adapters);
  await pressControl('Settings');

  await pressControl(/^Month starts on/);
  await pressControl(/^Day 5,/, 'radio');
  await screen.findByText('Months now start on day 5');

  expect(services.ledger.getSettings().monthStartDay).toBe(5);
});
