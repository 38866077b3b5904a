import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack, Text } from '../../components';
import type { RecordVersions } from '../../domain/ledger/ledger';
import { usePages } from '../../hooks/usePages';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { getRecordLabels } from '../records/getRecordLabels';
import { useRecordDisplay } from '../records/useRecordDisplay';
import { ChangeCard } from './ChangeCard';
import { PagedListScreen } from './PagedListScreen';
import { useEntryLabels } from './useEntryLabels';

export function ActivityEntryScreen({ route }: ScreenProps<'ActivityEntry'>): ReactElement {
  const { entry } = route.params;
  const { t } = useTranslation();
  const { activity } = useServices();
  const display = useRecordDisplay();
  const pages = usePages(
    useCallback((index?: number) => activity.listChanges(entry.commitId, index), [activity, entry.commitId]),
  );
  const { title, byline } = useEntryLabels()(entry);

  function renderChange(change: RecordVersions): ReactElement | null {
    const record = change.after ?? change.before;
    if (!record) return null;
    const { detail, ...labels } = getRecordLabels(change.kind, record, display);
    const label = t(change.after ? 'activity.restorePrevious' : 'activity.restoreDeleted');
    return (
      <ChangeCard
        change={change}
        heading={{ ...labels, subtitle: detail }}
        restore={{ side: 'before', commitId: entry.parentId, label }}
      />
    );
  }

  const listHeader = (
    <Stack gap="xs" paddingVertical="md">
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {entry.changes.length > 0 ? byline : `${byline}\n${t('activity.noRecords')}`}
      </Text>
    </Stack>
  );
  return (
    <PagedListScreen title={t('activity.title')} pages={pages} listHeader={listHeader} renderItem={renderChange} />
  );
}
