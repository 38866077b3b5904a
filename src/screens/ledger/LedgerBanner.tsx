import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps, RowCard } from '../../components';
import type { Services } from '../../domain/services';
import { isSyncError } from '../../domain/sync/syncErrors';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useInvalidFiles } from '../sync/issues/useInvalidFiles';
import { NoBackupNotice } from '../sync/NoBackupNotice';
import { isTokenError } from '../sync/syncStatusLabels';

/** A smaller ledger is still being tried out, and has little to lose. */
const BACKUP_NOTICE_TRANSACTION_COUNT = 5;

function isLedgerReadOnly({ ledger }: Services): boolean {
  return ledger.isReadOnly();
}

function needsBackup({ transactions }: Services): boolean {
  const limit = BACKUP_NOTICE_TRANSACTION_COUNT;
  return transactions.listTransactions({ filter: {}, limit }).length === limit;
}

function openAppStore({ configuration, system }: Services): Promise<void> {
  const playStoreUrl = `https://play.google.com/store/apps/details?id=${configuration.applicationId}`;
  return system.openUrl(system.os === 'android' ? playStoreUrl : 'itms-apps://apps.apple.com');
}

/** Returns the banner of the most urgent problem, if there is one. */
function useProblemBanner(): BannerProps | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const services = useServices();
  const { conflictCount, error, question } = useSyncStatus();
  const isReadOnly = useQuery(isLedgerReadOnly);
  const invalidFileCount = useInvalidFiles().length;
  const update = useAction(() => openAppStore(services));

  if (isReadOnly || isSyncError(error, 'newerFormat')) {
    return {
      icon: 'arrow-up-circle',
      message: t('ledger.errors.readOnly'),
      action: { label: t('sync.updateApp'), onPress: update.run },
    };
  }
  if (question) {
    return {
      icon: 'pause-circle',
      title: t(`sync.question.${question.kind}.title`),
      message: t('sync.stateMessages.question'),
      action: { label: t('sync.question.open'), onPress: () => navigate('SyncQuestion') },
    };
  }
  if (conflictCount > 0) {
    return {
      icon: 'git-compare',
      message: t('sync.conflicts.banner', { count: conflictCount }),
      action: { label: t('sync.conflicts.open'), onPress: () => navigate('Conflicts') },
    };
  }
  if (isTokenError(error)) {
    return {
      tone: 'negative',
      icon: 'key',
      message: t('sync.token.banner'),
      action: { label: t('sync.token.replace'), onPress: () => navigate('ReplaceToken') },
    };
  }
  if (invalidFileCount > 0) {
    return {
      icon: 'warning',
      message: t('ledger.invalidFiles', { count: invalidFileCount }),
      action: { label: t('sync.issues.open'), onPress: () => navigate('SyncIssues') },
    };
  }
  return undefined;
}

function DismissibleBackupNotice(): ReactElement | null {
  const { preferences } = useServices();
  const dismiss = useAction(() => preferences.updateState({ isBackupNoticeDismissed: true }));
  if (!useQuery(needsBackup)) return null;
  return (
    <RowCard>
      <NoBackupNotice onDismiss={dismiss.run} />
    </RowCard>
  );
}

/** Shows the most urgent notice about the ledger, if there is one. */
export function LedgerBanner(): ReactElement | null {
  const banner = useProblemBanner();
  const { remote } = useSyncStatus();
  const { isBackupNoticeDismissed } = usePreferences();
  if (banner) return <Banner {...banner} />;
  return remote || isBackupNoticeDismissed ? null : <DismissibleBackupNotice />;
}
