import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SyncIssuesRow } from './issues/SyncIssuesRow';
import { NoBackupNotice } from './NoBackupNotice';
import { getRemoteLabels, getSyncStateLabel, SYNC_STATE_TILES } from './syncStatusLabels';

export function SyncSettingsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  return (
    <RowCard>
      {status.remote ? (
        <ListRow
          tile={SYNC_STATE_TILES[status.state]}
          title={t('sync.title')}
          subtitle={`${getSyncStateLabel(status, t)} · ${getRemoteLabels(status.remote).name}`}
          hasChevron
          onPress={() => navigation.navigate('Sync')}
        />
      ) : (
        <NoBackupNotice />
      )}
      <SyncIssuesRow />
    </RowCard>
  );
}
