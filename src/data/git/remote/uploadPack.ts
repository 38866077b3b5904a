// The request of a push, as described in gitprotocol-pack(5). isomorphic-git's `push` walks the whole history first.
import { concatBytes, encodeText } from '../../bytes';
import { BRANCH_PREFIX } from './discovery';
import { callService, createHostError, type Endpoint } from './endpoint';
import { decodePackets, encodePacketLine, FLUSH_PACKET } from './packetLines';

const ZERO_ID = '0'.repeat(40);

export interface BranchUpdate {
  branch: string;
  /** The host refuses the update unless the branch is at this commit. Undefined creates the branch. */
  oldCommitId: string | undefined;
  newCommitId: string;
  packBytes: Uint8Array;
}

/** @throws AppError `sync.pushRefused` unless the host confirms both the pack and the update. */
export async function uploadPack(endpoint: Endpoint, update: BranchUpdate): Promise<void> {
  const { branch, oldCommitId = ZERO_ID, newCommitId, packBytes } = update;
  const ref = BRANCH_PREFIX + branch;
  const command = encodePacketLine(`${oldCommitId} ${newCommitId} ${ref}\0 report-status side-band-64k`);
  const body = concatBytes([encodeText(command + FLUSH_PACKET), packBytes]);
  const { data, messages, lines } = decodePackets(await callService(endpoint, 'git-receive-pack', body));
  const report = [...lines, ...decodePackets(data).lines];
  if (report.includes('unpack ok') && report.includes(`ok ${ref}`)) return;
  const causes = report.filter((line) => line !== 'unpack ok');
  throw createHostError(endpoint, 'pushRefused', [...causes, messages.join('')].join('\n'));
}
