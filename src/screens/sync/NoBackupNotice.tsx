import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListRow, Row, Stack } from '../../components';
import { SYNC_STATE_TILES } from './syncStatusLabels';

/** Says that a local-only ledger has no backup, and offers both remedies. It goes in a `RowCard`. */
export function NoBackupNotice({ onDismiss }: { onDismiss?(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="none" paddingVertical="sm">
      <ListRow
        tile={SYNC_STATE_TILES.localOnly}
        title={t('sync.noBackup.title')}
        subtitle={t('sync.noBackup.message')}
        lineCount={0}
        trailing={
          onDismiss && (
            <IconButton icon="close" variant="plain" label={t('common.actions.dismiss')} onPress={onDismiss} />
          )
        }
      />
      <Row align="stretch" paddingHorizontal="lg" paddingVertical="sm">
        <Button
          flex={1}
          variant="tinted"
          label={t('sync.connect.action')}
          accessibilityLabel={t('sync.connect.title')}
          onPress={() => navigation.navigate('ConnectRepository')}
        />
        <Button
          flex={1}
          variant="tinted"
          label={t('sync.noBackup.export')}
          accessibilityLabel={t('sync.noBackup.exportLabel')}
          onPress={() => navigation.navigate('Export')}
        />
      </Row>
    </Stack>
  );
}
