import fc from 'fast-check';
import fs from 'node:fs';
import { join } from 'node:path';

import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildAccount, buildTransactionRecord, commitRecords } from '../../../../test/utils/records';
import { listBalances, sumBalances } from '../../accounts/balances';
import { sumItems } from '../../collections';
import { addDays } from '../../dates/calendar';
import { convertAmount, Decimal, fromMinorUnits } from '../../money/amounts';
import { computeEffects } from '../effects';

const ACCOUNTS = ['bank', 'card'].map((id) => buildAccount({ id }));
const arbitraryDate = fc.integer({ min: -90, max: 0 }).map((dayCount) => addDays('2027-01-19', dayCount));
const arbitraryParts = fc.array(fc.integer({ min: 1, max: 9_999_999 }), { minLength: 1, maxLength: 6 });
const arbitraryRate = fc.integer({ min: 1, max: 999_999 }).map((digits) => `0.${digits}`);

/** Few ids, so that later transactions also replace earlier ones. */
const arbitraryTransaction = fc
  .record({
    id: fc.nat(40).map((index) => `transaction-${index}`),
    type: fc.constantFrom('expense', 'income', 'refund', 'adjustment'),
    accountId: fc.constantFrom('bank', 'card'),
    date: arbitraryDate,
    parts: arbitraryParts,
    rate: fc.option(arbitraryRate, { freq: 2 }),
  })
  .map(({ type, parts, rate, ...fields }) => {
    const toAmount = (minorUnits) => fromMinorUnits(type === 'expense' ? -minorUnits : minorUnits, 'GBP');
    const amount = toAmount(sumItems(parts, (part) => part));
    const homeAmount = convertAmount(amount, rate ?? '1', 'GBP');
    return buildTransactionRecord({
      ...fields,
      kind: type === 'refund' || type === 'adjustment' ? type : undefined,
      amount,
      homeAmount,
      splits:
        parts.length > 1
          ? parts.map((part, index) => ({ categoryId: `category-${index}`, amount: toAmount(part) }))
          : undefined,
      ...(rate && { currency: 'EUR', accountAmount: homeAmount }),
    });
  });

function readTransactionFiles(ledgerDirectory) {
  const directory = join(ledgerDirectory, 'transactions');
  const paths = fs.readdirSync(directory, { recursive: true }).filter((path) => path.endsWith('.json'));
  return paths.map((path) => JSON.parse(fs.readFileSync(join(directory, path), 'utf8')));
}

function sumPennies(files) {
  return Decimal.sum(0, ...files.map(({ homeAmount }) => new Decimal(homeAmount).times(100).round())).toNumber();
}

it('divides the home amount among splits exactly', () => {
  const context = { settings: { formatVersion: 1, homeCurrency: 'GBP' }, accountCurrencies: new Map() };
  const property = fc.property(
    arbitraryTransaction.filter(({ kind }) => kind !== 'adjustment'),
    (transaction) => {
      const { homeMinor, categoryEntries } = computeEffects(transaction, context);

      expect(sumItems(categoryEntries, (entry) => entry.homeMinor)).toBe(homeMinor);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 500 });
});

it('leaves net worth unchanged by a same-currency transfer', async () => {
  const { services } = await createTestDevice();
  await commitRecords(services, 'account', ...ACCOUNTS.map((account) => ({ ...account, openingBalance: '100.00' })));
  const property = fc.asyncProperty(
    arbitraryDate,
    arbitraryParts,
    fc.shuffledSubarray(['bank', 'card'], { minLength: 2 }),
    async (date, [minorUnits], [accountId, targetId]) => {
      const amount = fromMinorUnits(minorUnits, 'GBP');
      const transfer = { accountId: targetId, amount };

      await commitRecords(
        services,
        'transaction',
        buildTransactionRecord({ kind: 'transfer', date, accountId, amount: `-${amount}`, transfer }),
      );

      expect(sumBalances(listBalances(services)).homeMinor).toBe(20_000);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 30 });
});

it('gives SQL totals and balances that equal a plain decimal sum of the files', async () => {
  const { services, ledgerDirectory } = await createTestDevice();
  await commitRecords(services, 'account', ...ACCOUNTS);
  const batches = fc.uniqueArray(arbitraryTransaction, { selector: ({ id }) => id, minLength: 1 });
  const property = fc.asyncProperty(batches, async (transactions) => {
    await commitRecords(services, 'transaction', ...transactions);

    const files = readTransactionFiles(ledgerDirectory);
    const spending = files.filter(({ kind, amount }) => kind === 'refund' || (!kind && amount.startsWith('-')));
    const income = files.filter(({ kind, amount }) => !kind && !amount.startsWith('-'));
    expect(services.transactions.getTotals({})).toEqual({
      spentMinor: 0 - sumPennies(spending),
      incomeMinor: sumPennies(income),
      pendingCount: 0,
    });
    const bankBalance = listBalances(services).find(({ accountId }) => accountId === 'bank');
    expect(bankBalance.amountMinor).toBe(sumPennies(files.filter(({ accountId }) => accountId === 'bank')));
  });
  await fc.assert(property, { seed: 4, numRuns: 30 });
});
