import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Header,
  Illustration,
  ListRow,
  RowCard,
  Screen,
  ScreenIntroduction,
  SectionHeader,
} from '../../components';
import type { SyncState } from '../../domain/sync/status';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routeParams';
import { HUES, type Tone } from '../../theme';
import { AuthorNameRow } from './AuthorNameRow';
import { DisconnectRow } from './DisconnectRow';
import { GitErrorCard } from './GitErrorCard';
import { SyncIssuesRow } from './issues/SyncIssuesRow';
import { PendingChanges } from './PendingChanges';
import { RemoteRow } from './RemoteRow';
import { SyncSettingsCard } from './SyncSettingsCard';
import { getSyncStateLabel, isTokenError, SYNC_STATE_TILES } from './syncStatusLabels';
import { useSyncAction } from './useSyncAction';

const TONES_BY_STATE: Record<SyncState, Tone> = {
  localOnly: 'accent',
  question: 'warning',
  error: 'negative',
  conflict: 'negative',
  offline: 'neutral',
  pending: 'accent',
  synced: 'positive',
};

/** The one action that moves sync forward in its current state. */
function NextStepButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error, isSyncing, question } = useSyncStatus();
  const syncAction = useSyncAction();
  if (question) return <Button label={t('sync.question.open')} onPress={() => navigation.navigate('SyncQuestion')} />;
  if (isTokenError(error)) {
    return (
      <>
        <Button label={t('sync.token.replace')} onPress={() => navigation.navigate('ReplaceToken')} />
        <Button variant="plain" label={t('sync.syncNow')} isLoading={isSyncing} onPress={syncAction.run} />
      </>
    );
  }
  const label = t(isSyncing ? 'sync.syncing' : 'sync.syncNow');
  return <Button icon="sync" label={label} isLoading={isSyncing} onPress={syncAction.run} />;
}

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const status = useSyncStatus();
  const { state, conflictCount, error, lastSyncAt, pendingCount, remote } = status;
  const header = <Header title={t('sync.title')} />;
  const introduction = (
    <ScreenIntroduction
      graphic={<Illustration icon={SYNC_STATE_TILES[state].icon} tone={TONES_BY_STATE[state]} />}
      title={getSyncStateLabel(status, t)}
      message={t(`sync.stateMessages.${state}`)}
    />
  );

  if (!remote) {
    return (
      <Screen header={header}>
        {introduction}
        <SyncSettingsCard />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<NextStepButton />}>
      {introduction}
      {error && error.code !== 'sync.offline' && <GitErrorCard error={error} />}
      <RowCard>
        <ListRow
          tile={{ icon: 'time', color: HUES.teal }}
          title={t('sync.lastSync')}
          subtitle={lastSyncAt ? formatInstant(lastSyncAt) : t('sync.neverSynced')}
        />
        {conflictCount > 0 && (
          <ListRow
            tile={SYNC_STATE_TILES.conflict}
            title={t('sync.conflicts.rowTitle')}
            subtitle={t('sync.conflicts.title', { count: conflictCount })}
            hasChevron
            onPress={() => navigation.navigate('Conflicts')}
          />
        )}
        <SyncIssuesRow />
      </RowCard>
      {pendingCount > 0 && <PendingChanges pendingCount={pendingCount} />}
      <SectionHeader title={t('sync.repository')} />
      <RowCard>
        <RemoteRow remote={remote} />
        <AuthorNameRow />
        <ListRow
          tile={{ icon: 'key', color: HUES.yellow }}
          title={t('sync.fields.token')}
          subtitle={t('sync.token.rowHint')}
          hasChevron
          onPress={() => navigation.navigate('ReplaceToken')}
        />
        <DisconnectRow />
      </RowCard>
    </Screen>
  );
}
