import type { ReactElement } from 'react';
import type { RecordKind } from '../../domain/records/schemas';

export function RecordConflictBanner(_props: { kind: RecordKind; id: string }): ReactElement | null {
  return null;
}
