import { findReceiptPath, loadReceiptUri, type ReceiptOwner } from '../../domain/capture/receipts';
import { AppError } from '../../domain/errors';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

export type ReceiptState =
  | { status: 'none' | 'loading' | 'offline' }
  | { status: 'failed'; error: unknown; retryLoad(): void }
  | { status: 'loaded'; uri: string };

/** Loads the receipt of `owner`, and again when it is replaced or the device reconnects. */
export function useReceipt(owner: ReceiptOwner): ReceiptState {
  const services = useServices();
  useObservable(services.drafts);
  const { revision } = useObservable(services.ledger);
  const { isOnline } = useObservable(services.network);
  const path = findReceiptPath(services, owner);
  const cacheKey = [path, revision, isOnline].join();
  const { value: uri, error, reloadValue } = useAsyncValue(() => loadReceiptUri(services, owner), cacheKey);

  if (!path) return { status: 'none' };
  if (uri) return { status: 'loaded', uri };
  if (error instanceof AppError && error.code === 'sync.offline') return { status: 'offline' };
  return error ? { status: 'failed', error, retryLoad: reloadValue } : { status: 'loading' };
}
