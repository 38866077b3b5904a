import { buildBill, buildTransactionRecord } from '../../../../test/utils/records';
import { advanceBill } from '../../bills/recurrence';
import type { ConversionContext } from '../../rates/convertTransaction';
import type { Transaction } from '../../records/schemas';
import { combineVersions } from '../combineVersions';
import { mergeRecord } from '../mergeRecord';

const conversion: ConversionContext = {
  homeCurrency: 'GBP',
  findAccountCurrency: () => 'EUR',
  findRate: () => undefined,
};
const base = buildTransactionRecord({ amount: '-100.00', currency: 'EUR' });
const FINAL_RATE = { homeAmount: '-86.00', rate: '0.86' };

function buildVersions(local: Partial<Transaction> | undefined, remote: Partial<Transaction> | undefined) {
  return { base, local: local && { ...base, ...local }, remote: remote && { ...base, ...remote } };
}

function mergeChanges(...changes: Parameters<typeof buildVersions>) {
  return mergeRecord('transaction', buildVersions(...changes), { conversion });
}

describe('mergeRecord', () => {
  it('takes an edit over a later timestamp', () => {
    const result = mergeChanges({ payee: 'Baker' }, { updatedAt: '2099-01-01T00:00:00Z', createdBy: 'Ada' });

    expect(result).toMatchObject({ isConflict: false, record: { payee: 'Baker' } });
  });

  it('accepts the same edit from both sides', () => {
    expect(mergeChanges({ payee: 'Baker' }, { payee: 'Baker' }).isConflict).toBe(false);
  });

  it('accepts a deletion from both sides', () => {
    expect(mergeChanges(undefined, undefined)).toEqual({ isConflict: false, record: undefined });
  });

  it('never replaces a final rate with a provisional one', () => {
    const provisionalRate = { homeAmount: '-85.00', rate: '0.85', isRateProvisional: true };

    expect(mergeChanges(FINAL_RATE, provisionalRate).record).toMatchObject(FINAL_RATE);
    expect(mergeChanges(provisionalRate, FINAL_RATE).record).toMatchObject(FINAL_RATE);
  });

  it('does not apply a filled rate to a transaction whose date changed', () => {
    expect(mergeChanges({ date: '2027-03-01' }, FINAL_RATE).record).toMatchObject({ homeAmount: null });
  });

  it.each([
    ['equal', '-100.0', false],
    ['different', '-90.00', true],
  ])('decides an imported row that both added with %s amounts', (_, amount, isConflict) => {
    const versions = {
      ...buildVersions({ source: 'import', amount, note: 'Mine' }, { source: 'import' }),
      base: undefined,
    };

    const result = mergeRecord('transaction', versions, { conversion });

    expect(result).toEqual({ isConflict, record: isConflict ? versions.local : versions.remote });
  });

  describe('for a bill', () => {
    const bill = buildBill({ dueDate: '2027-01-31' });
    const paidOnce = advanceBill(bill, bill.dueDate);
    const paidTwice = advanceBill(paidOnce, paidOnce.dueDate);

    it.each([
      ['local', { local: paidTwice, remote: paidOnce }],
      ['remote', { local: paidOnce, remote: paidTwice }],
    ])('takes the later due date from the %s side', (_, versions) => {
      expect(mergeRecord('bill', { base: bill, ...versions }, { conversion })).toEqual({
        isConflict: false,
        record: paidTwice,
      });
    });

    it('reports a conflict if one side also edited it', () => {
      const versions = { base: bill, local: paidTwice, remote: { ...paidOnce, amount: '50.00' } };

      expect(mergeRecord('bill', versions, { conversion }).isConflict).toBe(true);
    });
  });
});

describe('combineVersions', () => {
  function combineChanges(...changes: Parameters<typeof buildVersions>) {
    return combineVersions('transaction', buildVersions(...changes), conversion);
  }

  it('combines different fields, and converts the result again', () => {
    const combined = combineChanges({ amount: '-10.00' }, { payee: 'Baker', ...FINAL_RATE });

    expect(combined).toMatchObject({ payee: 'Baker', amount: '-10.00', homeAmount: '-8.60' });
  });

  it('allows a field that both sides changed alike', () => {
    const combined = combineChanges({ payee: 'Baker', note: 'Bread' }, { payee: 'Baker', tags: ['food'] });

    expect(combined).toMatchObject({ payee: 'Baker', note: 'Bread', tags: ['food'] });
  });

  it('counts the amount and the currency as one field', () => {
    expect(combineChanges({ amount: '-10.00' }, { currency: 'USD' })).toBeUndefined();
  });

  it('cannot combine an edit with a deletion', () => {
    expect(combineChanges({ payee: 'Baker' }, undefined)).toBeUndefined();
  });
});
