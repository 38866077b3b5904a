import { useEffect } from 'react';

import { getReaderAccess, type ReaderAccess } from '../../domain/capture/selectReader';
import { runInBackground } from '../../domain/scheduling';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

export function useReaderAccess(): ReaderAccess {
  const services = useServices();
  useObservable(services.entitlement);
  useObservable(services.network);
  useObservable(services.readerSettings);
  return getReaderAccess(services);
}

/** Asks the server for an entitlement, which registers the install, only if there is no other reader to use. */
export function useEntitlementCheck(): void {
  const { entitlement } = useServices();
  const { agent, consent, isEntitled, isOnline } = useReaderAccess();
  const isCheckNeeded = isOnline && !isEntitled && !agent && consent !== 'declined';
  useEffect(() => {
    if (isCheckNeeded) runInBackground(entitlement.refreshEntitlement());
  }, [entitlement, isCheckNeeded]);
}
