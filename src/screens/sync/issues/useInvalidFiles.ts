import type { InvalidFile } from '../../../domain/ledger/ledger';
import type { Services } from '../../../domain/services';
import { useQuery } from '../../../hooks/useQuery';

function listInvalidFiles({ ledger }: Services): InvalidFile[] {
  return ledger.listInvalidFiles();
}

export function useInvalidFiles(): InvalidFile[] {
  return useQuery(listInvalidFiles);
}
