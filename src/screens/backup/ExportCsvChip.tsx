import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { exportCsv } from '../../domain/backup/exportCsv';
import type { Services } from '../../domain/services';
import type { TransactionFilter } from '../../domain/transactions/queries';
import { useAction } from '../../hooks/useAction';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';

function hasMatches({ transactions }: Services, filter: TransactionFilter): boolean {
  return transactions.listTransactions({ filter, limit: 1 }).length > 0;
}

export function ExportCsvChip({ filter }: { filter: TransactionFilter }): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const names = useLookups();
  const { isRunning, run } = useAction(() => exportCsv(services, { filter, names }));
  if (!useQuery(hasMatches, filter)) return null;
  return (
    <Chip icon="share-outline" label={t(isRunning ? 'backup.export.writing' : 'backup.export.csvChip')} onPress={run} />
  );
}
