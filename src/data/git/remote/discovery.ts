import { getRemoteInfo2, type GetRemoteInfo2Result, type HttpClient } from 'isomorphic-git';

import { AppError, getTechnicalMessage } from '../../../domain/errors';
import { createSyncError, isSyncError } from '../../../domain/sync/syncErrors';
import { decodeText } from '../../bytes';
import { createHostError, type Endpoint, requestEndpoint } from './endpoint';
import { FLUSH_PACKET } from './packetLines';
import { toByteStream } from './sendRequest';

export const BRANCH_PREFIX = 'refs/heads/';

export interface RemoteBranches {
  commitIdsByBranch: Map<string, string>;
  /** Undefined only if there is no branch. */
  defaultBranch: string | undefined;
}

export interface FetchCapabilities {
  protocolVersion: 1 | 2;
  hasFilter: boolean;
}

/** One flush packet follows the line that names the service, and another ends the advertisement. */
function isTruncated(advertisement: string): boolean {
  return !advertisement.replace(/^\w{4}# service=[a-z-]+\n?0000/, '').endsWith(FLUSH_PACKET);
}

function createHttpClient(endpoint: Endpoint): HttpClient {
  return {
    async request({ url, headers = {} }) {
      const response = await requestEndpoint(endpoint, { url, headers });
      // A truncated advertisement would read as a remote that lost its branches.
      if (isTruncated(decodeText(response.body))) throw createSyncError('unreachable', 'Truncated ref advertisement');
      return { ...response, url, body: toByteStream(response.body) };
    },
  };
}

async function readAdvertisement(
  endpoint: Endpoint,
  options: { protocolVersion: 1 | 2; forPush?: boolean },
): Promise<GetRemoteInfo2Result> {
  try {
    return await getRemoteInfo2({ http: createHttpClient(endpoint), url: endpoint.url, ...options });
  } catch (error) {
    throw error instanceof AppError ? error : createHostError(endpoint, 'notGitRepository', getTechnicalMessage(error));
  }
}

/** Takes one request, since version 1 of the protocol lists the refs in its advertisement. */
export async function listBranches(endpoint: Endpoint): Promise<RemoteBranches> {
  const { refs = [] } = await readAdvertisement(endpoint, { protocolVersion: 1 });
  const commitIdsByBranch = new Map(
    refs
      .filter(({ ref }) => ref.startsWith(BRANCH_PREFIX))
      .map(({ ref, oid }) => [ref.slice(BRANCH_PREFIX.length), oid]),
  );
  const branches = [...commitIdsByBranch.keys()];
  const headTarget = refs.find(({ ref }) => ref === 'HEAD')?.target;
  return {
    commitIdsByBranch,
    defaultBranch: branches.find((name) => BRANCH_PREFIX + name === headTarget) ?? branches[0],
  };
}

/** The filter counts only with version 2, in which a host serves any blob that the filter left out. */
export async function readFetchCapabilities(endpoint: Endpoint): Promise<FetchCapabilities> {
  const { protocolVersion, capabilities } = await readAdvertisement(endpoint, { protocolVersion: 2 });
  return { protocolVersion, hasFilter: String(capabilities.fetch).split(' ').includes('filter') };
}

/** Call it once reading has succeeded: some hosts answer a read-only token with 401 or 404. */
export async function assertWriteAccess(endpoint: Endpoint): Promise<void> {
  try {
    await readAdvertisement(endpoint, { protocolVersion: 1, forPush: true });
  } catch (error) {
    if (isSyncError(error, 'tokenRejected', 'repositoryNotFound'))
      throw new AppError('sync.writeDenied', error.details);
    throw error;
  }
}

/** Resolves only if the host refuses an anonymous read. A failure that proves nothing, such as a 500, rejects too. */
export async function assertPrivateRepository(endpoint: Endpoint): Promise<void> {
  try {
    await listBranches({ ...endpoint, credentials: undefined });
  } catch (error) {
    if (isSyncError(error, 'tokenRejected', 'accessDenied', 'repositoryNotFound')) return;
    throw error;
  }
  throw createSyncError('repositoryPublic', 'The host listed the refs without credentials');
}
