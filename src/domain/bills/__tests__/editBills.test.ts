import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { payBill } from '../../../../test/utils/payBill';
import { buildAccount, buildBill, commitRecords } from '../../../../test/utils/records';
import { saveDraftEdits } from '../../drafts/manageDrafts';
import { getRecord } from '../../ledger/changes';
import type { Bill } from '../../records/schemas';
import type { Services } from '../../services';
import { deleteTransaction, updateTransaction } from '../../transactions/editTransactions';
import { type BillFormValues, parseBillForm, toBillFormValues } from '../billForm';
import { getBillOverview } from '../billOverview';
import { createBill, deleteBill, skipBill, updateBill } from '../editBills';
import { getPaymentDraft } from '../getPaymentDraft';
import { getNextDueDate, getPaymentId } from '../recurrence';

let services: Services;

async function addBill(fields?: Partial<Bill>) {
  const bill = buildBill(fields);
  await commitRecords(services, 'bill', bill);
  return bill;
}

function readBill({ id }: Bill) {
  return getRecord(services.ledger, 'bill', id);
}

function countPayments({ id }: Bill) {
  return services.transactions.countTransactions({ billId: id });
}

function parseEdits(bill: Bill, edits: Partial<BillFormValues> = {}) {
  return parseBillForm({ ...toBillFormValues(bill, '.'), ...edits }, '.');
}

function editBill(original: Bill, edits: Partial<BillFormValues>) {
  return updateBill(services, { original, fields: parseEdits(original, edits) });
}

describe('parseBillForm', () => {
  it.each(['-1', '15', '1.5', '1e1', '', 'soon'])('refuses remindDaysBefore %j', (remindDaysBefore) => {
    expect(() => parseEdits(buildBill(), { remindDaysBefore })).toThrow('Invalid form fields: remindDaysBefore');
  });

  it.each([0, 14])('accepts remindDaysBefore %d', (dayCount) => {
    expect(parseEdits(buildBill(), { remindDaysBefore: String(dayCount) }).remindDaysBefore).toBe(dayCount);
  });
});

describe('on one device', () => {
  beforeEach(async () => {
    ({ services } = await createTestDevice());
  });

  it('writes a positive amount', async () => {
    await createBill(services, { ...parseEdits(buildBill()), amount: '-34.50' });

    expect(services.ledger.listRecords('bill')).toMatchObject([{ amount: '34.50' }]);
  });

  it.each<[Partial<BillFormValues>, string]>([
    [{ amount: '40' }, '2027-03-31'],
    [{ dueDate: '2027-02-15' }, '2027-03-15'],
    [{ repeat: 'yearly' }, '2028-02-28'],
  ])('after the edit %j, a bill anchored on the 31st is next due on %s', async (edits, expectedDate) => {
    const bill = await addBill({ anchorDate: '2027-01-31', dueDate: '2027-02-28' });

    await editBill(bill, edits);

    expect(getNextDueDate(readBill(bill))).toBe(expectedDate);
  });

  it('keeps a payment that was filed while the editor was open', async () => {
    const bill = await addBill();
    await payBill(services, bill);

    await editBill(bill, { amount: '40' });

    expect(readBill(bill)).toMatchObject({ amount: '40.00', dueDate: '2027-02-22' });
  });

  it('reopens a paid one-off bill that gets a new due date', async () => {
    const bill = await addBill({ repeat: 'none', isPaid: true });

    await editBill(bill, { dueDate: '2027-03-01' });

    expect(getBillOverview(services).upcoming).toHaveLength(1);
  });

  it('skips an occurrence once, without a payment', async () => {
    const bill = await addBill();

    await Promise.all([skipBill(services, bill), skipBill(services, bill)]);

    expect([readBill(bill).dueDate, countPayments(bill)]).toEqual(['2027-02-22', 0]);
  });

  it('keeps one payment and the next due date when the payment is redated', async () => {
    const bill = await addBill({ dueDate: '2027-06-20' });
    await payBill(services, bill, { date: '2027-06-20' });
    const original = getRecord(services.ledger, 'transaction', getPaymentId(bill));

    await updateTransaction(services, { original, fields: { ...original, date: '2027-06-16' } });

    expect([readBill(bill).dueDate, countPayments(bill)]).toEqual(['2027-07-20', 1]);
  });

  it('reopens a bill when its latest payment is deleted', async () => {
    const bill = await addBill({ dueDate: '2027-01-31' });
    await payBill(services, bill);

    await deleteTransaction(services, getPaymentId(bill));

    expect(readBill(bill).dueDate).toBe('2027-01-31');
  });

  it('keeps the payments of a deleted bill', async () => {
    const bill = await addBill();
    await payBill(services, bill);

    await deleteBill(services, bill.id);

    expect(countPayments(bill)).toBe(1);
  });

  describe('getPaymentDraft', () => {
    it('prefills an unsigned amount with the decimal mark', () => {
      const bill = buildBill({ amount: '-34.5' });

      expect(getPaymentDraft(services, { bill, decimalMark: ',' }).edits.amount).toBe('34,50');
    });

    it('leaves out an archived account', async () => {
      const account = buildAccount({ archived: true });
      await commitRecords(services, 'account', account);
      const bill = buildBill({ accountId: account.id });

      expect(getPaymentDraft(services, { bill, decimalMark: '.' }).edits).not.toHaveProperty('accountId');
    });

    it('returns the draft that was started for the same occurrence', () => {
      const bill = buildBill();
      const draft = getPaymentDraft(services, { bill, decimalMark: '.' });
      saveDraftEdits(services, { draft, edits: { amount: '36' } });

      expect(getPaymentDraft(services, { bill, decimalMark: '.' }).id).toBe(draft.id);
    });
  });

  describe('getBillOverview', () => {
    it('lists a bill as overdue from the day after its due date', async () => {
      const overdueBill = await addBill({ dueDate: '2027-01-18' });
      const upcomingBill = await addBill({ dueDate: '2027-01-19' });

      expect(getBillOverview(services)).toMatchObject({ overdue: [overdueBill], upcoming: [upcomingBill] });
    });

    it('moves a one-off bill to the paid list', async () => {
      await payBill(services, await addBill({ repeat: 'none' }));

      expect(getBillOverview(services)).toMatchObject({
        upcoming: [],
        paid: [{ date: '2027-01-19' }],
        dueTotal: { homeMinor: 0 },
      });
    });

    it('totals every occurrence up to the 30th day, overdue ones included', async () => {
      await addBill({ repeat: 'weekly', dueDate: '2027-01-14', amount: '-10.00' });
      await addBill({ dueDate: '2027-02-19' });

      expect(getBillOverview(services).dueTotal).toEqual({ homeMinor: 6_000, occurrenceCount: 6, pendingCount: 0 });
    });

    it('converts at the latest rate', async () => {
      await addBill({ amount: '100.00', currency: 'EUR' });
      const date = '2027-01-18';

      services.rates.storeRates([
        {
          base: 'EUR',
          quote: 'GBP',
          value: '0.86',
          source: 'ecb',
          isFinal: true,
          date,
          startDate: date,
          endDate: date,
        },
      ]);

      expect(getBillOverview(services).dueTotal.homeMinor).toBe(8_600);
    });

    it('counts the occurrences that await a rate', async () => {
      await addBill({ currency: 'EUR' });

      expect(getBillOverview(services).dueTotal).toEqual({ homeMinor: 0, occurrenceCount: 1, pendingCount: 1 });
    });
  });
});

it('records one payment and advances once when both devices mark a bill paid', async () => {
  const { first, second } = await createHousehold();
  services = first.services;
  const bill = await addBill();
  await syncDevices(first, second);

  await payBill(first.services, bill);
  await payBill(second.services, bill, { date: '2027-01-20' });
  await syncDevices(first, second, first);

  expect([readBill(bill).dueDate, countPayments(bill)]).toEqual(['2027-02-22', 1]);
  expect(second.services.sync.listConflicts()).toEqual([]);
});
