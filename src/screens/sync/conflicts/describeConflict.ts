import type { Conflict } from '../../../domain/sync/conflicts';
import { getRecordLabels, type RecordLabels } from '../../records/getRecordLabels';
import { listFieldChanges } from '../../records/listFieldChanges';
import { listRecordFields } from '../../records/listRecordFields';
import type { RecordDisplay } from '../../records/useRecordDisplay';

export type ConflictSide = 'mine' | 'theirs';
export type ConflictCause = 'bothEdited' | 'mineDeleted' | 'theirsDeleted' | 'invalidFile';

export interface VersionField {
  key: string;
  label: string;
  text: string | undefined;
  /** Whether this side changed the field from the version that both sides shared. */
  isChanged: boolean;
}

export function getConflictCause({ invalidFilePath, mine, theirs }: Conflict): ConflictCause {
  if (invalidFilePath) return 'invalidFile';
  if (!mine.record) return 'mineDeleted';
  return theirs.record ? 'bothEdited' : 'theirsDeleted';
}

export function getConflictLabels(conflict: Conflict, display: RecordDisplay): RecordLabels {
  const record = conflict.theirs.record ?? conflict.mine.record ?? conflict.baseRecord;
  if (!record) throw new Error(`The conflict of ${conflict.kind} ${conflict.id} has no version`);
  return getRecordLabels(conflict.kind, record, display);
}

/** Lists the fields in which one side differs from the other. Against a deletion, it lists the whole record. */
export function listVersionFields(conflict: Conflict, side: ConflictSide, display: RecordDisplay): VersionField[] {
  const { kind, baseRecord, mine, theirs } = conflict;
  const { record } = conflict[side];
  if (!record) return [];
  const changedKeys = listFieldChanges(kind, { before: baseRecord, after: record }, display).map(({ key }) => key);

  if (!mine.record || !theirs.record) {
    return listRecordFields(kind, record, display)
      .map(({ key, label, text }) => ({ key, label, text, isChanged: changedKeys.includes(key) }))
      .filter(({ text, isChanged }) => text !== undefined || isChanged);
  }
  return listFieldChanges(kind, { before: mine.record, after: theirs.record }, display).map((change) => ({
    key: change.key,
    label: change.label,
    text: side === 'mine' ? change.before : change.after,
    isChanged: changedKeys.includes(change.key),
  }));
}
