import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, Screen } from '../../components';
import { MAX_BACKUP_MEGABYTES, MAX_ENTRY_COUNT } from '../../domain/backup/limits';
import { type Backup, readBackup } from '../../domain/backup/readBackup';
import { planRestore, restoreBackup, type RestorePlan } from '../../domain/backup/restoreBackup';
import type { PickedFile } from '../../domain/platform/documents';
import type { ProgressListener } from '../../domain/scheduling';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routeParams';
import { type CommitResult, CommitResultScreen } from '../shared/CommitResultScreen';
import { PickFileScreen } from '../shared/PickFileScreen';
import { ProgressScreen } from '../shared/ProgressScreen';
import { RestorePreview } from './RestorePreview';

/** Onboarding also opens it, so it must not assume that the ledger exists. */
export function RestoreBackupScreen({ navigation }: ScreenProps<'RestoreBackup'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [preview, setPreview] = useState<{ backup: Backup; plan: RestorePlan }>();
  const [result, setResult] = useState<CommitResult>();

  const restoring = useProgressAction(async (onProgress, backup: Backup) => {
    const isOnboarding = !services.ledger.isCreated();
    const commit = await restoreBackup(services, backup, onProgress);
    if (!isOnboarding) setResult({ title: t('backup.restore.done'), commit });
    else if (services.ledger.isCreated()) showToast({ message: t('backup.restore.done') });
    else navigation.replace('ChooseHomeCurrency');
  });

  async function readFile(file: PickedFile, onProgress: ProgressListener): Promise<void> {
    const backup = await readBackup(services, file, onProgress);
    setPreview({ backup, plan: await planRestore(services, backup) });
  }

  if (result) return <CommitResultScreen {...result} />;
  if (restoring.isRunning)
    return <ProgressScreen title={t('backup.restore.restoring')} fraction={restoring.fraction} />;
  if (!preview) {
    const limits = t('backup.restore.intro.limits', { megabytes: MAX_BACKUP_MEGABYTES, fileCount: MAX_ENTRY_COUNT });
    return (
      <PickFileScreen
        title={t('backup.restore.title')}
        intro={{ icon: 'archive', title: t('backup.restore.intro.title'), message: t('backup.restore.intro.message') }}
        notes={[
          { icon: 'git-merge-outline', text: t('backup.restore.intro.merge') },
          { icon: 'document-outline', text: limits },
        ]}
        readingTitle={t('backup.restore.reading')}
        readFile={readFile}
      />
    );
  }
  const footer = preview.plan.hasChanges ? (
    <Button label={t('backup.restore.confirm')} onPress={() => restoring.run(preview.backup)} />
  ) : (
    <Button variant="tinted" label={t('backup.chooseAnotherFile')} onPress={() => setPreview(undefined)} />
  );
  return (
    <Screen header={<Header title={t('backup.restore.title')} />} footer={footer}>
      <RestorePreview {...preview} />
    </Screen>
  );
}
