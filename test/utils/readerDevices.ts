import { setTimeout as delay } from 'node:timers/promises';

import { SAMPLE_JPEG } from '../../dev/fakes/sampleJpeg';
import { startCapture } from '../../src/core/features/capture';
import { capturePhoto } from '../../src/domain/capture/captureDrafts';
import type { AgentConnection } from '../../src/domain/capture/readerSettings';
import type { Draft } from '../../src/domain/drafts/draft';
import { FREE_ENTITLEMENT } from '../../src/domain/plan/entitlement';
import type { Services } from '../../src/domain/services';
import { createTestDevice } from './createTestDevice';
import { type ReaderServer, SAMPLE_DESCRIPTION, startReaderServer } from './readerServer';

export const AGENT_KEY = 'sk-agent-key';

const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 4_000;

const stopFunctions: (() => void)[] = [];

afterEach(() => {
  for (const stopQueue of stopFunctions.splice(0)) stopQueue();
  jest.useRealTimers();
});

/** Fakes the global timers only, so that sockets and `waitUntil` keep working. */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
}

export async function waitUntil(isSatisfied: () => unknown): Promise<void> {
  for (let pollCount = 0; !(await isSatisfied()); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`isSatisfied stayed false: ${isSatisfied}`);
    await delay(POLL_INTERVAL_MS);
  }
}

export function buildConnection({ url }: ReaderServer, protocol: AgentConnection['protocol']): AgentConnection {
  const endpoint = `${url}/${protocol === 'openai' ? 'v1' : 'agent'}`;
  return { protocol, endpoint, key: AGENT_KEY, model: 'vision-1', transcriptionModel: 'speech-1' };
}

/** An online device whose server and agent are one loopback server. Its queue is not started. */
export async function createReaderDevice({ isEntitled = false, hasConsent = isEntitled, hasAgent = false } = {}) {
  const server = await startReaderServer();
  server.setReply('/entitlement', { body: { ...FREE_ENTITLEMENT, plan: isEntitled ? 'monthly' : 'free' } });
  const device = await createTestDevice({ isOnline: true, serverUrl: server.url });
  const { agentReader, entitlement, readerSettings } = device.services;
  if (isEntitled) await entitlement.refreshEntitlement();
  if (hasConsent) await readerSettings.updateState({ consent: SAMPLE_DESCRIPTION });
  if (hasAgent) await agentReader.saveConnection(buildConnection(server, 'counterfoil'));
  return { ...device, server };
}

/** Runs the queue until the returned function is called or the test ends. */
export function startQueue(services: Services): () => void {
  const stopQueue = startCapture(services);
  stopFunctions.push(stopQueue);
  return stopQueue;
}

function getNewestDraft({ drafts }: Services): Draft {
  return drafts.getState().drafts[0];
}

/** Resolves to the newest draft once no read is in progress. */
export async function waitForIdleQueue(services: Services): Promise<Draft> {
  await waitUntil(() => services.drafts.getState().drafts.every(({ status }) => status !== 'reading'));
  return getNewestDraft(services);
}

/** Starts the queue, captures a photo, and resolves to its draft once no read is in progress. */
export async function readSamplePhoto(services: Services): Promise<Draft> {
  startQueue(services);
  await capturePhoto(services, SAMPLE_JPEG);
  return waitForIdleQueue(services);
}
