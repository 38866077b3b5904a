import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, InlineError, ListRow, RowCard, SectionHeader, SkeletonRows } from '../../components';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';

const MAX_ROW_COUNT = 5;

/** Lists the newest commits that the remote lacks. */
export function PendingChanges({ pendingCount }: { pendingCount: number }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { formatInstant } = useFormatter();
  // A commit message may hold an amount.
  const { areAmountsHidden } = usePreferences();
  const getErrorMessage = useErrorMessage();
  const { value: changes, error } = useAsyncValue(sync.listPendingChanges, String(pendingCount));
  const rowCount = Math.min(pendingCount, MAX_ROW_COUNT);

  if (error) return <InlineError message={getErrorMessage(error)} />;
  return (
    <>
      <SectionHeader title={t('sync.pending.title')} detail={t('sync.pending.count', { count: pendingCount })} />
      {changes ? (
        <RowCard>
          {changes.slice(0, rowCount).map(({ commitId, message, committedAt }) => (
            <ListRow
              key={commitId}
              title={areAmountsHidden ? t('sync.pending.hidden') : message.trim()}
              subtitle={formatInstant(committedAt)}
              lineCount={2}
            />
          ))}
        </RowCard>
      ) : (
        <SkeletonRows rowCount={rowCount} />
      )}
      {pendingCount > rowCount && <Footnote text={t('sync.pending.earlier', { count: pendingCount - rowCount })} />}
    </>
  );
}
