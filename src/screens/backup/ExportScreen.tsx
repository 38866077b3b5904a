import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, EmptyState, Footnote, Header, ListRow, RowCard, Screen } from '../../components';
import { exportBackup, type MissingFiles, prepareBackup } from '../../domain/backup/exportBackup';
import { exportCsv } from '../../domain/backup/exportCsv';
import { exportJournal } from '../../domain/backup/exportJournal';
import { useCancellation } from '../../hooks/useCancellation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLookups } from '../../hooks/useLookups';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routeParams';
import { HUES } from '../../theme';
import { ProgressScreen } from '../shared/ProgressScreen';

const FORMATS = [
  { format: 'zip', tile: { icon: 'archive', color: HUES.orange } },
  { format: 'csv', tile: { icon: 'grid', color: HUES.green } },
  { format: 'journal', tile: { icon: 'reader', color: HUES.purple } },
] as const;

type Format = (typeof FORMATS)[number]['format'];

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const names = useLookups();
  const getErrorMessage = useErrorMessage();
  const { conflictCount } = useSyncStatus();
  const [missingFiles, setMissingFiles] = useState<MissingFiles>();
  const { createSignal, cancelTask } = useCancellation();

  const writing = useProgressAction((onProgress, format: Format) => {
    if (format === 'csv') return exportCsv(services, { filter: {}, names }, onProgress);
    return format === 'zip' ? exportBackup(services, onProgress) : exportJournal(services, names, onProgress);
  });
  const downloading = useProgressAction(async (onProgress) => {
    const signal = createSignal();
    const result = await prepareBackup(services, { onProgress, signal });
    if (result) setMissingFiles(result);
    else if (!signal.aborted) await writing.run('zip');
  });

  if (writing.isRunning) return <ProgressScreen title={t('backup.export.writing')} fraction={writing.fraction} />;
  if (downloading.isRunning) {
    return (
      <ProgressScreen title={t('backup.export.downloading')} fraction={downloading.fraction} onCancel={cancelTask} />
    );
  }
  return (
    <Screen header={<Header title={t('backup.export.title')} />}>
      {conflictCount > 0 && (
        <Banner
          message={t('backup.errors.conflictsOpen', { count: conflictCount })}
          action={{ label: t('backup.export.settle'), onPress: () => navigation.navigate('Conflicts') }}
        />
      )}
      <EmptyState icon="share" title={t('backup.export.heading')} message={t('backup.export.message')} />
      <RowCard>
        {FORMATS.map(({ format, tile }) => (
          <ListRow
            key={format}
            hasChevron
            tile={tile}
            title={t(`backup.export.${format}.title`)}
            subtitle={t(`backup.export.${format}.text`)}
            isDisabled={conflictCount > 0}
            onPress={() => (format === 'zip' ? downloading.run() : writing.run(format))}
          />
        ))}
      </RowCard>
      <Footnote icon="lock-closed-outline" text={t('backup.export.privacy')} />
      {missingFiles && (
        <ConfirmSheet
          isOpen
          title={t('backup.export.missing.title', { count: missingFiles.count })}
          message={getErrorMessage(missingFiles.error)}
          confirmLabel={t('backup.export.missing.confirm')}
          onConfirm={() => writing.run('zip')}
          onClose={() => setMissingFiles(undefined)}
        />
      )}
    </Screen>
  );
}
