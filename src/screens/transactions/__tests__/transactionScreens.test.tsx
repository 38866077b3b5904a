import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { interruptWrites } from '../../../../test/utils/interruptWrites';
import { commitRecords, fileTransaction } from '../../../../test/utils/records';
import { capturePhrase, enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';
import { getDefaultCategoryId } from '../../../domain/categories/defaultCategories';

async function openLedger(...transactions) {
  const { adapters, services } = await createTestDevice();
  for (const fields of transactions) await fileTransaction(services, fields);
  return renderApp(adapters);
}

describe('typed capture', () => {
  it.each([
    ['', /Type an amount/],
    ['£4.999 at Deli', /decimal/],
    ['x'.repeat(501), /500 characters/],
  ])('explains bad input %# and keeps it', async (text, expectedMessage) => {
    await openLedger();

    await capturePhrase(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('What did you spend?')).toHaveDisplayValue(text);
  });
});

describe('the transaction form', () => {
  it.each([
    ['', /Enter an amount/],
    ['4x', /4x/],
    ['4.999', /decimal/],
    ['99999999999', /9999999999.99/],
  ])('explains the amount "%s" and keeps it', async (text, expectedMessage) => {
    await openLedger();
    await pressControl('Add manually');
    await enterText('Amount', text);

    await pressControl('File it');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
  });

  it('files once for two taps in one event batch', async () => {
    const { services } = await openLedger();
    await capturePhrase('£40 at Corner Shop');
    const button = screen.getByRole('button', { name: 'File it' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('Filed')).toBeOnTheScreen();
    expect(services.transactions.countTransactions({})).toBe(1);
  });

  it('keeps an unfinished manual entry as a draft', async () => {
    await openLedger();
    await pressControl('Add manually');
    await enterText('Amount', '12.50');

    await pressControl('Close');

    expect(await screen.findByText('1 draft to review')).toBeOnTheScreen();
  });

  it('suggests a category once the payee is chosen', async () => {
    await openLedger({ categoryId: getDefaultCategoryId('groceries') });
    await pressControl('New transaction');
    await pressControl('Add manually');

    await pressControl(/^Payee/);
    await pressControl('Corner Shop');

    expect(await screen.findByRole('button', { name: 'Category, Groceries' })).toBeOnTheScreen();
  });

  it('explains splits that do not add up', async () => {
    await openLedger();
    await capturePhrase('£40 at Corner Shop');
    await pressControl(/^Category/);
    await pressControl('Split across categories');
    await enterText('Amount 1', '30');
    await enterText('Amount 2', '9');
    await pressControl('Done');

    await pressControl('File it');

    expect(await screen.findByText('The parts add up to 1.00 GBP less than the amount.')).toBeOnTheScreen();
  });

  it('explains a transfer to the same account', async () => {
    await openLedger();
    await capturePhrase('£40 at Corner Shop');
    await pressControl('Transfer', 'tab');
    await pressControl(/^To,/);
    await pressControl(/^Cash/, 'radio');

    await pressControl('File it');

    expect(await screen.findByText('Choose two different accounts.')).toBeOnTheScreen();
  });

  it('shows a failed save and keeps the draft', async () => {
    const interrupter = interruptWrites((await createTestDevice()).adapters);
    const { services } = await renderApp(interrupter.adapters);
    await capturePhrase('£40 at Corner Shop');
    interrupter.stopAfter(0);

    await pressControl('File it');

    expect(await screen.findByRole('alert')).toHaveTextContent(/disk is full/);
    expect(services.drafts.getState().drafts).toHaveLength(1);
  });
});

describe('transaction detail', () => {
  it('shows an edit in the Ledger', async () => {
    await openLedger({});
    await pressControl(/^Corner Shop/);
    await pressControl('Edit');
    await enterText('Amount', '42');

    await pressControl('Save');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Corner Shop.*−£42.00/ })).toBeOnTheScreen();
  });

  it('brings a deleted transaction back on Undo', async () => {
    await openLedger({});
    await pressControl(/^Corner Shop/);
    await pressControl('Delete');
    await pressControl('Delete');
    await screen.findByText('No transactions yet');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /^Corner Shop/ })).toBeOnTheScreen();
  });
});

describe('the Ledger', () => {
  it('groups the same day of two years separately', async () => {
    await openLedger({ date: '2015-01-05' }, { date: '2026-01-05' });

    expect(await screen.findAllByText('January 2015')).not.toHaveLength(0);
    expect(screen.getAllByText('January 2026')).not.toHaveLength(0);
  });

  it('narrows the rows to a search', async () => {
    await openLedger({}, { payee: 'Café Lumière' });

    await enterText('Search payees and notes', 'cafe');

    expect(screen.getByText('Café Lumière')).toBeOnTheScreen();
    expect(screen.queryByText('Corner Shop')).toBeNull();
  });

  it('explains an unreadable filter bound', async () => {
    await openLedger({});
    await pressControl('Filter');
    await enterText('At least', 'ten');

    await pressControl('Apply');

    expect(screen.getByRole('alert')).toHaveTextContent(/ten/);
  });
});

it("does not show a draft's phrase while amounts are hidden", async () => {
  const { services } = await openLedger();
  await act(() => services.preferences.updateState({ areAmountsHidden: true }));
  await capturePhrase('£4321');
  await pressControl('Close');

  await pressControl(/^1 draft to review/);

  expect(screen.queryByText(/4321/)).not.toBeOnTheScreen();
});

it('asks for an account when a transaction of an archived account is duplicated', async () => {
  const { services } = await openLedger({});
  const [account] = services.ledger.listRecords('account');
  await act(() => commitRecords(services, 'account', { ...account!, archived: true }));
  await pressControl(/^Corner Shop/);

  await pressControl('Duplicate');

  expect(screen.getByRole('button', { name: 'Account, Choose one' })).toBeOnTheScreen();
});

it("shows the error of a payee that a transfer's form hides", async () => {
  await openLedger();
  await pressControl('Add manually');
  await pressControl(/^Payee/);
  await enterText('Shop, company or person', 'x'.repeat(201));
  await pressControl('Done');
  await pressControl('Transfer', 'tab');

  await pressControl('File it');

  expect(screen.getByRole('alert', { name: /200/ })).toBeOnTheScreen();
});
