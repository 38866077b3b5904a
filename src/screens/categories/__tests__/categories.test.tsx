import { screen } from '@testing-library/react-native';

import { GROCERIES_ID } from '../../../../test/utils/budgets';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { fileTransaction } from '../../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';
import { getDefaultCategoryId } from '../../../domain/categories/defaultCategories';
import { HUES } from '../../../theme';

async function openCategories() {
  const { adapters, services } = await createTestDevice();
  await fileTransaction(services, { categoryId: GROCERIES_ID });
  const device = await renderApp(adapters);
  await pressControl('Settings');
  await pressControl(/^Categories/);
  return device;
}

it('adds a category with its kind, colour and icon', async () => {
  const { services } = await openCategories();
  await pressControl('Add category');

  await enterText('Name', 'Dog walking');
  await pressControl('Income', 'tab');
  await pressControl('Teal', 'radio');
  await pressControl('Paw', 'radio');
  await pressControl('Save');
  await screen.findByText('Category saved');

  expect(services.ledger.listRecords('category')).toContainEqual(
    expect.objectContaining({ name: 'Dog walking', kind: 'income', color: HUES.teal, icon: 'paw' }),
  );
});

it('archives a category', async () => {
  await openCategories();
  await pressControl('Groceries');

  await pressControl(/^Archive category/);

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
});

it('merges a category into another', async () => {
  const { services } = await openCategories();
  await pressControl('Groceries');

  await pressControl(/^Merge into another/);
  await pressControl('Eating out', 'radio');
  await pressControl('Merge');
  await screen.findByText('Merged into Eating out');

  expect(services.transactions.countTransactions({ categoryIds: [getDefaultCategoryId('eatingOut')] })).toBe(1);
});
