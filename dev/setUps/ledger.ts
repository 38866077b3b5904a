import { getDefaultCategoryId } from '../../src/domain/categories/defaultCategories';
import { putRecord } from '../../src/domain/ledger/changes';
import type { Transaction } from '../../src/domain/records/schemas';
import type { SetUpContext } from '../browser/pageApi';

/** Adds the longest names and largest amounts that layouts must hold, a pending rate and a missing account. */
export async function addExtremeRecords({ fakes, services }: SetUpContext): Promise<void> {
  fakes.network.setOnline(false);
  const createdAt = services.clock.getNow().toISOString();
  const { date } = services.today.getState();
  const base = {
    date,
    currency: 'VND',
    accountId: 'hanoi',
    homeAmount: null,
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
  } as const;
  const transactions: Transaction[] = [
    {
      ...base,
      id: 'hotel',
      payee: 'The Royal Lotus Riverside Hotel, Spa and Conference Pavilion',
      amount: '-240000000',
      homeAmount: '-6666.67',
      note: 'Three weeks for the whole family, with the wedding dinner and the boat trip on the last day.',
      tags: ['holiday', 'wedding'],
      splits: [
        { categoryId: getDefaultCategoryId('travel'), amount: '-200000000' },
        { categoryId: getDefaultCategoryId('eatingOut'), amount: '-40000000', note: 'Wedding dinner' },
      ],
    },
    { ...base, id: 'noodles', payee: 'Phở Thìn', amount: '-90000' },
    {
      ...base,
      id: 'house',
      payee: 'House sale',
      amount: '1250000.00',
      currency: 'GBP',
      accountId: 'missing',
      categoryId: 'missing',
    },
  ];
  const name = 'Family savings account at the Hanoi branch';
  await services.ledger.commitChanges(() => ({
    message: 'Add extreme records',
    records: [
      putRecord('account', {
        id: 'hanoi',
        name,
        type: 'savings',
        currency: 'VND',
        openingBalance: '980000000',
        archived: false,
      }),
      putRecord('account', {
        id: 'old',
        name: 'Old card',
        type: 'card',
        currency: 'GBP',
        openingBalance: '0',
        archived: true,
      }),
      ...transactions.map((transaction) => putRecord('transaction', transaction)),
    ],
  }));
}
