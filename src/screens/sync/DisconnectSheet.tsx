import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Footnote, ProgressView, Sheet, Text } from '../../components';
import type { Progress } from '../../domain/scheduling';
import { useAction } from '../../hooks/useAction';
import { useCancellation } from '../../hooks/useCancellation';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToast } from '../../hooks/useToast';
import { GitErrorCard } from './GitErrorCard';

interface DisconnectSheetProps {
  /** How many of the repository's files, mostly receipts, are not on this device. */
  missingFileCount: number;
  onClose(): void;
}

/** Open while it is mounted. Closing it cancels a download, and the remote then stays connected. */
export function DisconnectSheet({ missingFileCount: count, onClose }: DisconnectSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { pendingCount } = useSyncStatus();
  const showToast = useToast();
  const { createSignal } = useCancellation();
  const [progress, setProgress] = useState<Progress>();
  const sheetProps = { isOpen: true, title: t('sync.disconnect.title'), onClose };

  async function disconnectRemote({ downloadsFiles }: { downloadsFiles: boolean }): Promise<void> {
    const signal = createSignal();
    if (downloadsFiles) {
      setProgress({ completedCount: 0, totalCount: count });
      await sync.downloadMissingFiles({ signal, onProgress: setProgress }).finally(() => setProgress(undefined));
    }
    if (signal.aborted) return;
    await sync.disconnectRemote();
    showToast({ message: t('sync.disconnect.done') });
  }

  const disconnect = useAction(disconnectRemote, { errorDisplay: 'inline' });
  if (progress) {
    const fraction = progress.completedCount / progress.totalCount;
    return (
      <Sheet {...sheetProps}>
        <ProgressView title={t('sync.disconnect.downloading')} fraction={fraction} onCancel={onClose} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {count > 0 && (
        <Button label={t('sync.disconnect.download')} onPress={() => disconnect.run({ downloadsFiles: true })} />
      )}
      <Button
        variant="destructive"
        label={count > 0 ? t('sync.disconnect.leaveFiles', { count }) : t('sync.disconnect.action')}
        isLoading={disconnect.isRunning}
        onPress={() => disconnect.run({ downloadsFiles: false })}
      />
      <Button variant="plain" label={t('common.actions.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="secondaryText">{t('sync.disconnect.message')}</Text>
      {count > 0 && <Banner icon="receipt" message={t('sync.disconnect.missingFiles', { count })} />}
      {pendingCount > 0 && (
        <Footnote icon="cloud-upload" tone="warning" text={t('sync.disconnect.pending', { count: pendingCount })} />
      )}
      {!!disconnect.error && <GitErrorCard error={disconnect.error} />}
    </Sheet>
  );
}
