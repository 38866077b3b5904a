import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppMark, Card, Header, Icon, ListRow, RowCard, Screen, SectionHeader, Stack, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const ECB_URL = 'https://www.ecb.europa.eu/stats/eurofxref/';
const INFOREURO_URL = 'https://ec.europa.eu/budg/inforeuro/';

function LinkRow({ title, url }: { title: string; url: string }): ReactElement {
  const { system } = useServices();
  const open = useAction(() => system.openUrl(url));
  return (
    <ListRow
      title={title}
      lineCount={2}
      trailing={<Icon name="open-outline" color="secondaryText" />}
      onPress={open.run}
    />
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { configuration } = useServices();
  return (
    <Screen header={<Header title={t('help.about.title')} />}>
      <Stack align="center" paddingVertical="md">
        <AppMark />
        <Stack align="center" gap="xs">
          <Text variant="heading">{t('common.appName')}</Text>
          <Text color="secondaryText" align="center">
            {t('help.about.meaning')}
          </Text>
          <Text variant="secondary">{t('help.about.version', { version: configuration.appVersion })}</Text>
        </Stack>
      </Stack>
      <SectionHeader title={t('help.about.rates')} />
      <RowCard>
        <Stack padding="md">
          <Text color="secondaryText">{t('help.about.ratesCredit')}</Text>
        </Stack>
        <LinkRow title={t('rates.sources.ecb')} url={ECB_URL} />
        <LinkRow title={t('rates.sources.inforeuro')} url={INFOREURO_URL} />
      </RowCard>
      <SectionHeader title={t('help.about.credits')} />
      <Card padding="md">
        <Text color="secondaryText">{t('help.about.creditsText')}</Text>
      </Card>
    </Screen>
  );
}
