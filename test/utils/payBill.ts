import { getPaymentDraft } from '../../src/domain/bills/getPaymentDraft';
import { fileDraft } from '../../src/domain/drafts/fileDraft';
import type { Bill } from '../../src/domain/records/schemas';
import type { Services } from '../../src/domain/services';
import type { TransactionFields } from '../../src/domain/transactions/transactionForm';
import { getCashAccountId } from './records';

/** Acts as Mark paid followed by File it. */
export function payBill(services: Services, bill: Bill, fields: Partial<TransactionFields> = {}) {
  const draft = getPaymentDraft(services, { bill, decimalMark: '.' });
  const { payee, amount, currency } = bill;
  const accountId = getCashAccountId(services);
  return fileDraft(services, {
    draft,
    fields: { date: draft.captureDate, payee, amount: `-${amount}`, currency, accountId, ...fields },
  });
}
