import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardItem, EmptyState, ListRow } from '../../components';
import type { ActivityEntry } from '../../domain/activity/services';
import { usePages } from '../../hooks/usePages';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { HistoryStart } from './HistoryStart';
import { PagedListScreen } from './PagedListScreen';
import { useEntryLabels } from './useEntryLabels';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const pages = usePages(useServices().activity.listEntries);
  const getEntryLabels = useEntryLabels();
  const isEmpty = pages.isComplete && pages.items.length <= 1;

  function renderEntry(entry: ActivityEntry, index: number): ReactElement {
    if (!entry.parentId) return <HistoryStart entry={entry} />;
    const { title, byline, tile } = getEntryLabels(entry);
    return (
      <CardItem isFirst={index === 0} isLast={!pages.items[index + 1]?.parentId}>
        <ListRow
          tile={tile}
          title={title}
          subtitle={byline}
          lineCount={2}
          hasChevron
          onPress={() => navigation.navigate('ActivityEntry', { entry })}
        />
      </CardItem>
    );
  }

  return (
    <PagedListScreen
      title={t('activity.title')}
      pages={pages}
      listHeader={
        isEmpty ? (
          <EmptyState icon="time" title={t('activity.empty.title')} message={t('activity.empty.message')} />
        ) : undefined
      }
      renderItem={renderEntry}
    />
  );
}
