import { screen } from '@testing-library/react-native';

import { syncDevices } from '../../../../test/fakeRemote/connectDevices';
import {
  createHouseholdWithTransaction,
  editRecord,
  findTransaction,
  removeRecord,
} from '../../../../test/fakeRemote/householdRecords';
import { buildBill, commitRecords, getCashAccountId } from '../../../../test/utils/records';
import { pressControl, renderApp } from '../../../../test/utils/renderApp';
import { getDefaultCategoryId } from '../../../domain/categories/defaultCategories';

/** Syncs Ada's changes and then Ben's, and opens Ben's device offline. */
async function openSecondDevice({ first, second }) {
  await syncDevices(first, second);
  second.adapters.network.setOnline(false);
  return renderApp(second.adapters);
}

async function createHouseholdWithEdits(theirFields, myFields) {
  const household = await createHouseholdWithTransaction();
  await editRecord(household.first, 'transaction', household.id, theirFields);
  await editRecord(household.second, 'transaction', household.id, myFields);
  return household;
}

function listHighlights() {
  return screen
    .getAllByLabelText(/^Changed to /)
    .map((element) => element.props['aria-label'].replace('Changed to ', ''));
}

it('highlights only the field that each side changed', async () => {
  await openSecondDevice(await createHouseholdWithEdits({ note: 'Milk' }, { amount: '-42.00' }));

  await pressControl('Compare and choose');

  await screen.findByText('Theirs · Ada');
  expect(listHighlights()).toEqual(['−£42.00', 'Milk']);
});

it('keeps both changes when they are to different fields', async () => {
  const household = await createHouseholdWithEdits({ note: 'Milk' }, { amount: '-42.00' });
  const device = await openSecondDevice(household);
  await pressControl('Compare and choose');

  await pressControl('Keep both changes');

  await screen.findByText('Settled: Corner Shop');
  expect(findTransaction(device, household.id)).toMatchObject({ note: 'Milk', amount: '-42.00' });
});

it('shows both amounts while amounts are hidden', async () => {
  const household = await createHouseholdWithEdits({ amount: '-45.00' }, { amount: '-42.00' });
  await household.second.services.preferences.updateState({ areAmountsHidden: true });
  await openSecondDevice(household);

  await pressControl('Compare and choose');

  expect(listHighlights()).toEqual(['−£42.00', '−£45.00']);
});

it('leads from a record to its conflict, and back to the chosen version', async () => {
  await openSecondDevice(await createHouseholdWithEdits({ note: 'Milk' }, { note: 'Bread' }));
  await pressControl(/^Corner Shop/);
  await pressControl('Compare and choose');

  await pressControl('Keep mine');

  await screen.findByText('Settled: Corner Shop');
  expect(screen.getByText('Bread')).toBeOnTheScreen();
  expect(screen.queryByText('Compare and choose')).toBeNull();
});

it.each([
  { deleter: 'first', editor: 'second', choice: 'Keep it', expectedNote: 'Bread' },
  { deleter: 'second', editor: 'first', choice: 'Delete it', expectedNote: undefined },
])(
  'applies $choice when the $deleter device deleted an edited record',
  async ({ deleter, editor, choice, expectedNote }) => {
    const household = await createHouseholdWithTransaction();
    await removeRecord(household[deleter], 'transaction', household.id);
    await editRecord(household[editor], 'transaction', household.id, { note: 'Bread' });
    const device = await openSecondDevice(household);
    await pressControl('Compare and choose');

    await pressControl(choice);

    await screen.findByText('Settled: Corner Shop');
    expect(findTransaction(device, household.id)?.note).toBe(expectedNote);
  },
);

it('lists a conflict of every other kind of record, and formats its two values', async () => {
  const household = await createHouseholdWithTransaction();
  const { first, second } = household;
  const categoryId = getDefaultCategoryId('groceries');
  await commitRecords(first.services, 'bill', buildBill({ id: 'water' }));
  await commitRecords(first.services, 'budget', { id: 'food', categoryId, monthlyLimit: '200', startMonth: '2027-01' });
  await syncDevices(first, second);
  const cases = [
    ['account', getCashAccountId(first.services), 'openingBalance', ['5', '7'], /^Cash, Account/, ['£5.00', '£7.00']],
    ['category', categoryId, 'icon', ['cafe', 'rocket'], /^Groceries, Category/, ['Coffee cup', 'rocket']],
    ['budget', 'food', 'monthlyLimit', ['250', '300'], /^Groceries, Budget/, ['£250.00', '£300.00']],
    ['bill', 'water', 'remindDaysBefore', [0, 7], /^Valley Water, Bill/, ['On the day', '7 days before']],
    ['settings', 'ledger', 'monthStartDay', [15, 25], /^Currency and months/, ['Day 15', 'Day 25']],
  ] as const;
  for (const [kind, id, field, [myValue, theirValue]] of cases) {
    await editRecord(second, kind, id, { [field]: myValue });
    await editRecord(first, kind, id, { [field]: theirValue });
  }
  await openSecondDevice(household);
  await pressControl('Compare and choose');

  for (const [, , , , rowName, expectedHighlights] of cases) {
    await pressControl(rowName);
    expect(listHighlights()).toEqual(expectedHighlights);
    await pressControl('Back');
  }
});

it('asks to settle conflicts before disconnecting', async () => {
  await openSecondDevice(await createHouseholdWithEdits({ note: 'Milk' }, { note: 'Bread' }));
  await pressControl('Settings');
  await pressControl(/^Sync, Conflict/);

  await pressControl(/^Disconnect/);

  expect(await screen.findByText('Choose which version to keep for each conflict first.')).toBeOnTheScreen();
});
