import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, InlineError, ListRow, RowCard, SectionHeader, SkeletonRows } from '../../components';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices } from '../../hooks/useServices';
import { useEntryLabels } from '../activity/useEntryLabels';

const MAX_ROW_COUNT = 5;

/** Lists the newest commits that the remote lacks. */
export function PendingChanges({ pendingCount }: { pendingCount: number }): ReactElement {
  const { t } = useTranslation();
  const { activity } = useServices();
  const getEntryLabels = useEntryLabels();
  const getErrorMessage = useErrorMessage();
  const { value: page, error } = useAsyncValue(() => activity.listEntries(), String(pendingCount));
  const rowCount = Math.min(pendingCount, MAX_ROW_COUNT);

  if (error) return <InlineError message={getErrorMessage(error)} />;
  return (
    <>
      <SectionHeader title={t('sync.pending.title')} detail={t('sync.pending.count', { count: pendingCount })} />
      {page ? (
        <RowCard>
          {page.items.slice(0, rowCount).map((entry) => {
            const { title, byline, tile } = getEntryLabels(entry);
            return <ListRow key={entry.commitId} tile={tile} title={title} subtitle={byline} lineCount={2} />;
          })}
        </RowCard>
      ) : (
        <SkeletonRows rowCount={rowCount} />
      )}
      {pendingCount > rowCount && <Footnote text={t('sync.pending.earlier', { count: pendingCount - rowCount })} />}
    </>
  );
}
