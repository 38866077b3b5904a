import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityEntry, HistoryCursor } from '../../domain/activity/services';
import { usePages } from '../../hooks/usePages';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { ChangeCard } from './ChangeCard';
import { HistoryStart } from './HistoryStart';
import { PagedListScreen } from './PagedListScreen';
import { useEntryLabels } from './useEntryLabels';

export function RecordHistoryScreen({ navigation, route }: ScreenProps<'RecordHistory'>): ReactElement {
  const { kind, id } = route.params;
  const { t } = useTranslation();
  const { activity } = useServices();
  const getEntryLabels = useEntryLabels();
  const pages = usePages(
    useCallback((cursor?: HistoryCursor) => activity.listRecordEntries(kind, id, cursor), [activity, id, kind]),
  );

  function renderEntry(entry: ActivityEntry): ReactElement | null {
    if (!entry.parentId) return <HistoryStart entry={entry} />;
    const [change] = entry.changes;
    if (!change) return null;
    const { byline, ...labels } = getEntryLabels(entry);
    const restore = {
      side: 'after',
      commitId: entry.commitId,
      label: t('activity.restoreThis'),
      onDone: navigation.popToTop,
    } as const;
    return <ChangeCard change={change} heading={{ ...labels, subtitle: byline }} restore={restore} />;
  }

  return <PagedListScreen title={t('activity.history')} pages={pages} renderItem={renderEntry} />;
}
