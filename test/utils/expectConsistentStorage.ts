import type { TestDevice } from './createTestDevice';
import { dumpIndex, dumpRebuiltIndex } from './dumpIndex';
import { listWorkingTreeChanges, runGit } from './git';

/** Checks that stock git accepts the repository, and that the working tree and the index both match its head. */
export async function expectConsistentStorage(device: TestDevice): Promise<void> {
  expect(runGit(device.ledgerDirectory, 'fsck', '--strict', '--no-dangling')).toBe('');
  expect(listWorkingTreeChanges(device.ledgerDirectory)).toBe('');
  expect(dumpIndex(device)).toEqual(await dumpRebuiltIndex(device));
}
