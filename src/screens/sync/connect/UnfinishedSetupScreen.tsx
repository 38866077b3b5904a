import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Illustration, RowCard, Screen, ScreenIntroduction, Stack } from '../../../components';
import type { RemoteLocation } from '../../../domain/sync/status';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { RemoteRow } from '../RemoteRow';

/** Replaces Welcome while a remote is connected and the ledger has no home currency, as after a restart. */
export function UnfinishedSetupScreen({ remote }: { remote: RemoteLocation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disconnect = useAction(useServices().sync.disconnectRemote);
  const footer = (
    <>
      <Button label={t('sync.unfinished.action')} onPress={() => navigation.navigate('ChooseHomeCurrency')} />
      <Button
        variant="plain"
        label={t('sync.unfinished.disconnect')}
        isLoading={disconnect.isRunning}
        onPress={disconnect.run}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack flex={1} justify="center" gap="xl">
        <ScreenIntroduction
          graphic={<Illustration icon="checkmark" tone="positive" />}
          title={t('sync.unfinished.title')}
          message={t('sync.unfinished.message')}
        />
        <RowCard>
          <RemoteRow remote={remote} />
        </RowCard>
      </Stack>
    </Screen>
  );
}
