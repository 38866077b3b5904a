// The request of a fetch, as described in gitprotocol-v2(5) and gitprotocol-pack(5). isomorphic-git's `fetch` has no
// blob filter, takes one object id at a time, and stores a pack before anything has checked it.
import { encodeText } from '../../bytes';
import { MAX_SMALL_BLOB_BYTE_COUNT } from '../objects';
import { type FetchCapabilities, readFetchCapabilities } from './discovery';
import { callService, createHostError, type Endpoint } from './endpoint';
import { decodePackets, DELIMITER_PACKET, encodePacketLine, FLUSH_PACKET } from './packetLines';

export interface PackRequest {
  objectIds: readonly string[];
  /** Commits that this device has, so that the host leaves out what they contain. */
  knownCommitIds?: readonly string[];
  /** Commits whose parents this device lacks. */
  shallowCommitIds?: readonly string[];
  /** Undefined means the whole history. */
  depth?: number;
  shouldOmitLargeBlobs?: boolean;
}

function encodeLines(lines: readonly string[]): string {
  return lines.map(encodePacketLine).join('');
}

function encodeRequest(request: PackRequest, { protocolVersion, hasFilter }: FetchCapabilities): string {
  const { objectIds, knownCommitIds = [], shallowCommitIds = [], depth, shouldOmitLargeBlobs } = request;
  const selection = [...objectIds.map((id) => `want ${id}`), ...shallowCommitIds.map((id) => `shallow ${id}`)];
  if (depth !== undefined) selection.push(`deepen ${depth}`);
  if (shouldOmitLargeBlobs && hasFilter) selection.push(`filter blob:limit=${MAX_SMALL_BLOB_BYTE_COUNT + 1}`);
  const negotiation = [...knownCommitIds.map((id) => `have ${id}`), 'done'];

  if (protocolVersion === 2) {
    const commandArguments = ['ofs-delta', 'no-progress', ...selection, ...negotiation];
    return encodePacketLine('command=fetch') + DELIMITER_PACKET + encodeLines(commandArguments) + FLUSH_PACKET;
  }
  selection[0] += ' side-band-64k ofs-delta no-progress';
  return encodeLines(selection) + FLUSH_PACKET + encodeLines(negotiation);
}

/** Resolves to the bytes of a pack that has no delta against an object outside it. */
export async function downloadPack(endpoint: Endpoint, request: PackRequest): Promise<Uint8Array> {
  const capabilities = await readFetchCapabilities(endpoint);
  const body = encodeText(encodeRequest(request, capabilities));
  const headers = capabilities.protocolVersion === 2 ? { 'Git-Protocol': 'version=2' } : undefined;
  const { data, messages, lines } = decodePackets(await callService(endpoint, 'git-upload-pack', body, headers));
  if (data.length === 0) throw createHostError(endpoint, 'hostError', [...lines, ...messages].join('\n'));
  return data;
}
