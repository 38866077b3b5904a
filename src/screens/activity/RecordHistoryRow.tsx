import type { ReactElement } from 'react';
import type { RecordKind } from '../../domain/records/schemas';

export function RecordHistoryRow(_props: { kind: RecordKind; id: string }): ReactElement | null {
  return null;
}
