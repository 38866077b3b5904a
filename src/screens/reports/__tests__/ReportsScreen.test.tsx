import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildTransactionRecord, commitRecords } from '../../../../test/utils/records';
import { pressControl, renderApp } from '../../../../test/utils/renderApp';
import { getDefaultCategoryId } from '../../../domain/categories/defaultCategories';
import type { Transaction } from '../../../domain/records/schemas';
import type { Services } from '../../../domain/services';

const SUBSCRIPTION = ['2026-11-09', '2026-12-09', '2027-01-09'].map((date) => ({ date, payee: 'Reelbox' }));

async function openReports(
  transactions: Partial<Transaction>[],
  prepareDevice?: (services: Services) => Promise<unknown>,
) {
  const { adapters, services } = await createTestDevice();
  await commitRecords(services, 'transaction', ...transactions.map(buildTransactionRecord));
  await prepareDevice?.(services);
  const device = await renderApp(adapters);
  await pressControl('Reports', 'tab');
  return device;
}

async function sharePdf(...parameters: Parameters<typeof openReports>) {
  const { sharedFiles } = (await openReports(...parameters)).adapters.documents;
  await pressControl('Share January 2027 as a PDF');
  await waitFor(() => expect(sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
  return new TextDecoder().decode(sharedFiles[0]!.bytes);
}

it('says what to do while the ledger is empty', async () => {
  await openReports([]);

  expect(screen.getByRole('button', { name: 'Add a transaction' })).toBeOnTheScreen();
});

it('shows the value of a touched bar', async () => {
  await openReports([{ date: '2026-11-05', amount: '-12.50' }]);

  await pressControl('November 2026, Spent £12.50');

  expect(screen.getByRole('button', { name: 'Spent, £12.50' })).toBeOnTheScreen();
});

it('opens only the transactions of a pressed row', async () => {
  await openReports([{ payee: 'Bakery', categoryId: getDefaultCategoryId('groceries') }, { payee: 'Garage' }]);

  await pressControl(/^Groceries, 50% of spending/);

  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
  expect(screen.queryByText('Garage')).not.toBeOnTheScreen();
});

it('lets a screen reader step through the net worth', async () => {
  await openReports([{ date: '2026-12-05' }, {}]);
  await pressControl('Net worth', 'tab');
  const chart = screen.getByLabelText('Net worth over time');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '−£40.00 on 31 Dec 2026' });
});

it('turns a repeating payment into a bill with one tap', async () => {
  const { services } = await openReports(SUBSCRIPTION);

  await pressControl('Add as a bill');

  await screen.findByText('Reelbox added to Bills');
  expect(services.ledger.listRecords('bill')).toMatchObject([{ payee: 'Reelbox', dueDate: '2027-02-09' }]);
});

it('removes a dismissed observation', async () => {
  await openReports(SUBSCRIPTION);

  await pressControl(/^Don’t show again/);

  expect(screen.queryByText('Reelbox looks like a bill')).not.toBeOnTheScreen();
});

it('keeps user text as text in the PDF', async () => {
  const text = '"><em>A & B</em>';

  const page = await sharePdf([{ payee: text, tags: [text], createdBy: text, categoryId: 'own' }, {}], (services) =>
    commitRecords(services, 'category', { id: 'own', name: text, color: text }),
  );

  expect(page).toContain('&#34;&#62;&#60;em&#62;A &#38; B');
  expect(page).not.toContain('<em>');
});

it('prints amounts in the PDF while the screens hide them', async () => {
  const page = await sharePdf([{}], ({ preferences }) => preferences.updateState({ areAmountsHidden: true }));

  expect(page).toContain('£40.00');
  expect(screen.queryByLabelText(/40\.00/)).not.toBeOnTheScreen();
});
