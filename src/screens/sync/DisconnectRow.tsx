import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, Spinner } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { HUES } from '../../theme';
import { DisconnectSheet } from './DisconnectSheet';

export function DisconnectRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const { conflictCount } = useSyncStatus();
  const conflictSheet = useDisclosure();
  /** Defined while the confirmation is open. */
  const [missingFileCount, setMissingFileCount] = useState<number>();
  const open = useAction(async () => setMissingFileCount((await sync.listMissingFiles()).length));

  return (
    <>
      <ListRow
        tile={{ icon: 'unlink', color: HUES.pink }}
        title={t('sync.disconnect.action')}
        subtitle={t('sync.disconnect.rowHint')}
        trailing={open.isRunning && <Spinner />}
        hasChevron={!open.isRunning}
        onPress={conflictCount > 0 ? conflictSheet.openSheet : open.run}
      />
      <ConfirmSheet
        {...conflictSheet.sheetProps}
        title={t('sync.conflicts.title', { count: conflictCount })}
        message={t('sync.errors.conflictsOpen')}
        confirmLabel={t('sync.conflicts.open')}
        onConfirm={() => navigation.navigate('Conflicts')}
      />
      {missingFileCount !== undefined && (
        <DisconnectSheet missingFileCount={missingFileCount} onClose={() => setMissingFileCount(undefined)} />
      )}
    </>
  );
}
