import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { payBill } from '../../../../test/utils/payBill';
import { buildBill, buildTransactionRecord, commitRecords } from '../../../../test/utils/records';
import { getPaymentDraft } from '../../bills/getPaymentDraft';
import { getPaymentId } from '../../bills/recurrence';
import { toJpegDataUri } from '../../capture/encodeReceipt';
import { loadReceiptUri, setReceipt } from '../../capture/receipts';

it('gives its receipt to the payment that another device filed meanwhile', async () => {
  const { services } = await createTestDevice();
  const bill = buildBill();
  const receipt = Uint8Array.of(1, 2, 3);
  const transactionId = getPaymentId(bill);
  await commitRecords(services, 'bill', bill);
  await setReceipt(services, { owner: { draft: getPaymentDraft(services, { bill, decimalMark: '.' }) }, receipt });
  await commitRecords(services, 'transaction', buildTransactionRecord({ id: transactionId }));

  await payBill(services, bill);

  expect(await loadReceiptUri(services, { transactionId })).toBe(toJpegDataUri(receipt));
});
