import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppMark, Button, ListRow, RowCard, Screen, Stack, Text } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routeParams';
import { HUES } from '../../theme';
import { UnfinishedSetupScreen } from '../sync/connect/UnfinishedSetupScreen';

const HIGHLIGHTS = [
  { key: 'private', tile: { icon: 'lock-closed', color: HUES.green } },
  { key: 'capture', tile: { icon: 'sparkles', color: HUES.orange } },
  { key: 'offline', tile: { icon: 'people', color: HUES.blue } },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { remote } = useSyncStatus();
  if (remote) return <UnfinishedSetupScreen remote={remote} />;

  const footer = (
    <>
      <Button label={t('onboarding.startLocal')} onPress={() => navigation.navigate('ChooseHomeCurrency')} />
      <Button
        variant="tinted"
        label={t('onboarding.connect')}
        onPress={() => navigation.navigate('ConnectRepository')}
      />
      <Button variant="plain" label={t('onboarding.restore')} onPress={() => navigation.navigate('RestoreBackup')} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack flex={1} justify="center" gap="xxl" paddingVertical="lg">
        <Stack align="center" gap="lg" paddingHorizontal="lg">
          <AppMark />
          <Stack align="center" gap="xs">
            <Text variant="title" role="heading">
              {t('common.appName')}
            </Text>
            <Text color="secondaryText" align="center">
              {t('onboarding.tagline')}
            </Text>
          </Stack>
        </Stack>
        <RowCard>
          {HIGHLIGHTS.map(({ key, tile }) => (
            <ListRow
              key={key}
              tile={tile}
              lineCount={3}
              title={t(`onboarding.highlights.${key}.title`)}
              subtitle={t(`onboarding.highlights.${key}.text`)}
            />
          ))}
        </RowCard>
      </Stack>
    </Screen>
  );
}
