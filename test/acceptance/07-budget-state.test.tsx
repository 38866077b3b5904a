import { act, screen } from '@testing-library/react-native';

import { GROCERIES_ID } from '../utils/budgets';
import { createTestDevice } from '../utils/createTestDevice';
import { fileTransaction } from '../utils/records';
import { enterText, pressControl, renderApp } from '../utils/renderApp';

it('shows a budget of 200 as near at 170, and as over after a further 40', async () => {
  const { services } = await renderApp((await createTestDevice()).adapters);
  const fileGroceries = (amount: string) => act(() => fileTransaction(services, { amount, categoryId: GROCERIES_ID }));
  await pressControl('Budgets', 'tab');
  await pressControl('Add budget');
  await enterText('Monthly limit', '200');
  await pressControl(/^Category/);
  await pressControl('Groceries', 'radio');
  await pressControl('Save');
  await screen.findByText('Under budget');

  await fileGroceries('-100.00');
  await fileGroceries('-70.00');
  expect(
    screen.getByRole('button', { name: 'Groceries, £170.00 of £200, £30.00 left, Near the limit' }),
  ).toBeOnTheScreen();

  await fileGroceries('-40.00');
  expect(
    screen.getByRole('button', { name: 'Groceries, £210.00 of £200, £10.00 over, Over budget' }),
  ).toBeOnTheScreen();
});
