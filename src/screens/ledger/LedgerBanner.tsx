import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import type { Services } from '../../domain/services';
import { useQuery } from '../../hooks/useQuery';

function getLedgerHealth({ ledger }: Services): { isReadOnly: boolean; invalidFileCount: number } {
  return { isReadOnly: ledger.isReadOnly(), invalidFileCount: ledger.listInvalidFiles().length };
}

/** Shows the most urgent notice about the ledger, if there is one. */
export function LedgerBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isReadOnly, invalidFileCount } = useQuery(getLedgerHealth);
  if (isReadOnly) return <Banner message={t('ledger.errors.readOnly')} />;
  if (invalidFileCount > 0) return <Banner message={t('ledger.invalidFiles', { count: invalidFileCount })} />;
  return null;
}
