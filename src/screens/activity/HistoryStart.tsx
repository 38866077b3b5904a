import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, Stack } from '../../components';
import type { ActivityEntry } from '../../domain/activity/services';
import { toLocalDate } from '../../domain/dates/calendar';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function HistoryStart({ entry }: { entry: ActivityEntry }): ReactElement {
  const { t } = useTranslation();
  const { remote } = useSyncStatus();
  const date = useFormatter().formatDate(toLocalDate(new Date(entry.committedAt)), 'long');
  return (
    <Stack paddingVertical="md">
      <Footnote icon="flag-outline" text={t(remote ? 'activity.connectedStart' : 'activity.localStart', { date })} />
    </Stack>
  );
}
