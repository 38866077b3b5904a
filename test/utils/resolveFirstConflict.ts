import type { ConflictChoice } from '../../src/domain/sync/conflicts';
import type { TestDevice } from './createTestDevice';

export function resolveFirstConflict({ services: { sync } }: TestDevice, choice: ConflictChoice) {
  return sync.resolveConflict(sync.listConflicts()[0], choice);
}
