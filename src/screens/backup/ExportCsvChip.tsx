import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { exportCsv } from '../../domain/backup/exportCsv';
import type { TransactionFilter } from '../../domain/transactions/queries';
import { useAction } from '../../hooks/useAction';
import { useLookups } from '../../hooks/useLookups';
import { useServices } from '../../hooks/useServices';

export function ExportCsvChip({ filter }: { filter: TransactionFilter }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const names = useLookups();
  const { isRunning, run } = useAction(() => exportCsv(services, { filter, names }));
  return (
    <Chip icon="share-outline" label={t(isRunning ? 'backup.export.writing' : 'backup.export.csvChip')} onPress={run} />
  );
}
