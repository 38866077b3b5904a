import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowCard, Sheet, Stack, SwitchRow, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEraseDevice } from '../../hooks/useEraseDevice';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { HUES } from '../../theme';

function EraseConfirmation(): ReactElement {
  const { t } = useTranslation();
  const { remote, pendingCount, conflictCount, isSyncing } = useSyncStatus();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const erase = useAction(useEraseDevice());
  const count = pendingCount + conflictCount;

  return (
    <Stack>
      <Text color="secondaryText">{t(remote ? 'settings.erase.connectedMessage' : 'settings.erase.localMessage')}</Text>
      {remote && count > 0 && <Text color="negative">{t('settings.erase.unsynced', { count })}</Text>}
      <RowCard>
        <SwitchRow label={t('settings.erase.acknowledge')} value={isAcknowledged} onChange={setIsAcknowledged} />
      </RowCard>
      <Button
        variant="destructive"
        label={t('settings.erase.confirm')}
        isDisabled={!isAcknowledged}
        isLoading={erase.isRunning || isSyncing}
        onPress={erase.run}
      />
    </Stack>
  );
}

export function EraseSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  return (
    <>
      <ListRow
        tile={{ icon: 'trash', color: HUES.pink }}
        title={t('settings.erase.title')}
        lineCount={2}
        hasChevron
        onPress={openSheet}
      />
      <Sheet {...sheetProps} title={t('settings.erase.title')}>
        <EraseConfirmation />
      </Sheet>
    </>
  );
}
