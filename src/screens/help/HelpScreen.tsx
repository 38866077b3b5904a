import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Header, ListRow, RowCard, Screen, SectionHeader, Sheet, Text } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { HUES } from '../../theme';

const TOPIC_TILES = {
  connecting: { icon: 'git-network', color: HUES.blue },
  sharing: { icon: 'people', color: HUES.orange },
  lostPhone: { icon: 'phone-portrait', color: HUES.pink },
  privacy: { icon: 'shield-checkmark', color: HUES.green },
  leaving: { icon: 'exit', color: HUES.grey },
  phrases: { icon: 'chatbox-ellipses', color: HUES.teal },
  transfers: { icon: 'card', color: HUES.purple },
  rates: { icon: 'swap-horizontal', color: HUES.yellow },
  mistakes: { icon: 'arrow-undo', color: HUES.blue },
};

type Topic = keyof typeof TOPIC_TILES;

const DATA_TOPICS: Topic[] = ['connecting', 'sharing', 'lostPhone', 'privacy', 'leaving'];
const EVERYDAY_TOPICS: Topic[] = ['phrases', 'transfers', 'rates', 'mistakes'];

function TopicRow({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  const question = t(`help.topics.${topic}.question`);
  return (
    <>
      <ListRow tile={TOPIC_TILES[topic]} title={question} lineCount={3} hasChevron onPress={openSheet} />
      <Sheet {...sheetProps} title={question}>
        <Card>
          {t(`help.topics.${topic}.answer`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
        </Card>
      </Sheet>
    </>
  );
}

function TopicsCard({ topics }: { topics: Topic[] }): ReactElement {
  return (
    <RowCard>
      {topics.map((topic) => (
        <TopicRow key={topic} topic={topic} />
      ))}
    </RowCard>
  );
}

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('help.title')} />}>
      <SectionHeader title={t('settings.sections.data')} />
      <TopicsCard topics={DATA_TOPICS} />
      <SectionHeader title={t('help.everyday')} />
      <TopicsCard topics={EVERYDAY_TOPICS} />
    </Screen>
  );
}
