import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, ListRow, RowCard, Stack, Text } from '../../components';
import { restoreVersion } from '../../domain/activity/restoreVersion';
import type { RecordVersions } from '../../domain/ledger/ledger';
import { hasSameUserFields } from '../../domain/records/userFields';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import type { RecordLabels } from '../records/getRecordLabels';
import { listFieldChanges } from '../records/listFieldChanges';
import { useRecordDisplay } from '../records/useRecordDisplay';

interface ChangeCardProps {
  change: RecordVersions;
  heading: { title: string; subtitle: string; tile: RecordLabels['tile'] };
  /** The side of the change that the button brings back, and the commit that holds it. */
  restore: { side: 'before' | 'after'; commitId: string | undefined; label: string; onDone?(): void };
}

/** Shows the fields that one commit changed in one record. */
export function ChangeCard({ change, heading, restore }: ChangeCardProps): ReactElement {
  const { kind, id } = change;
  const { t } = useTranslation();
  const services = useServices();
  const showCommitToast = useCommitToast();
  const fields = listFieldChanges(kind, change, useRecordDisplay());
  const current = useRecord(kind, id);
  const { commitId } = restore;
  const record = change[restore.side];
  const isRestorable = record && commitId && kind !== 'settings' && !hasSameUserFields(kind, current, record);
  const isEdit = change.before && change.after;

  const restoration = useAction(async () => {
    if (!isRestorable) return;
    showCommitToast(t('activity.restored'), await restoreVersion(services, { kind, record, commitId }));
    restore.onDone?.();
  });

  return (
    <Stack paddingVertical="xs">
      <RowCard>
        <ListRow {...heading} lineCount={2} />
        {fields.map(({ key, label, before, after }) =>
          isEdit ? (
            <FieldRow key={key} label={label} value={after ?? t('sync.records.none')}>
              <Text variant="bodyStrong" align="right">
                {after ?? t('sync.records.none')}
              </Text>
              <Text variant="secondary" align="right">
                {t('activity.was', { value: before ?? t('sync.records.none') })}
              </Text>
            </FieldRow>
          ) : (
            <FieldRow key={key} label={label} value={after ?? before} />
          ),
        )}
        {isRestorable && (
          <Stack padding="md">
            <Button
              variant="tinted"
              icon="arrow-undo"
              label={restore.label}
              isLoading={restoration.isRunning}
              onPress={restoration.run}
            />
          </Stack>
        )}
      </RowCard>
    </Stack>
  );
}
