import { getReceiptPath } from '../../src/domain/records/paths';
import type { SetUpContext } from '../browser/pageApi';

/** Commits a receipt whose blob is not on this device, as after disconnecting without downloading it. */
export async function addMissingReceipt({ services }: SetUpContext): Promise<void> {
  const files = [{ path: getReceiptPath('missing'), content: { blobId: '1'.repeat(40) } }];
  await services.ledger.commitChanges(() => ({ message: 'Add a receipt', records: [], files }));
}
