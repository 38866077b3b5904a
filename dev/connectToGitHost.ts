import { initializeLedger } from '../src/domain/ledger/initializeLedger';
import type { Services } from '../src/domain/services';
import { DEFAULT_BRANCH } from '../src/domain/sync/connection';
import { DEV_GIT_REPOSITORY_PATH, DEV_GIT_TOKEN } from './gitHost/login';

export interface GitHostLogin {
  origin: string;
  authorName: string;
}

/** Connects with the test login, and creates a GBP ledger if neither side has one. */
export async function connectToGitHost(services: Services, { origin, authorName }: GitHostLogin): Promise<void> {
  const { sync } = services;
  const url = `${origin}/${DEV_GIT_REPOSITORY_PATH}`;
  const preview = await sync.inspectRemote({ url, authorName, branch: DEFAULT_BRANCH, token: DEV_GIT_TOKEN });
  await sync.completeConnection(preview);
  await initializeLedger(services, 'GBP');
  await sync.syncNow();
}
