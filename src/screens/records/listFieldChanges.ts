import type { RecordByKind, RecordKind } from '../../domain/records/schemas';
import { isSameValue } from '../../domain/records/userFields';
import { listRecordFields } from './listRecordFields';
import type { RecordDisplay } from './useRecordDisplay';

/** A text is undefined if that version leaves the field out. */
export interface FieldChange {
  key: string;
  label: string;
  before: string | undefined;
  after: string | undefined;
}

/** Lists the fields that differ between two versions. An undefined version is a record that does not exist. */
export function listFieldChanges<Kind extends RecordKind>(
  kind: Kind,
  { before, after }: { before: RecordByKind[Kind] | undefined; after: RecordByKind[Kind] | undefined },
  display: RecordDisplay,
): FieldChange[] {
  const oldFields = before ? listRecordFields(kind, before, display) : [];
  const newFields = after ? listRecordFields(kind, after, display) : [];
  const labelsByKey = new Map([...newFields, ...oldFields].map(({ key, label }) => [key, label]));
  return [...labelsByKey].flatMap(([key, label]) => {
    const oldField = oldFields.find((field) => field.key === key);
    const newField = newFields.find((field) => field.key === key);
    const isBlank = oldField?.text === undefined && newField?.text === undefined;
    if (isBlank || isSameValue(oldField?.value, newField?.value)) return [];
    return { key, label, before: oldField?.text, after: newField?.text };
  });
}
