import type { Draft, ParsedFields, ReaderName } from '../drafts/draft';
import { AppError } from '../errors';
import type { Services } from '../services';
import { parseReaderAnswer } from './readerAnswer';
import { type AgentConnection, findGrantedConsent } from './readerSettings';
import type { ReaderAnswer, ReaderInput, ReadRequest } from './services';

export const READ_TIMEOUT_MS = 20_000;
export const TEST_PHRASE = '4.20 GBP at Corner Bakery';

type SendRequest = (request: ReadRequest) => Promise<ReaderAnswer>;

/** Adds the locale hint, bounds all of `sendRequest` by one deadline, and validates its answer. */
async function requestFields(
  { system }: Pick<Services, 'system'>,
  sendRequest: SendRequest,
  { input, date, controller }: Pick<ReadRequest, 'input' | 'date'> & { controller: AbortController },
): Promise<ParsedFields> {
  const { languageCode, regionCode } = system.getLocale();
  const locale = regionCode ? `${languageCode}-${regionCode}` : languageCode;
  const { signal } = controller;
  const deadline = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new AppError('capture.timeout', { limit: READ_TIMEOUT_MS / 1000 })));
  });
  const timer = setTimeout(() => controller.abort(), READ_TIMEOUT_MS);
  try {
    return parseReaderAnswer(await Promise.race([deadline, sendRequest({ input, date, locale, signal })]), date);
  } finally {
    clearTimeout(timer);
  }
}

/** Consent covers one provider and retention period. If the server names others, nothing is sent and it is asked again. */
async function sendToHostedReader(
  { hostedReader, readerSettings }: Pick<Services, 'hostedReader' | 'readerSettings'>,
  request: ReadRequest,
): Promise<ReaderAnswer> {
  const description = await hostedReader.fetchDescription();
  const consent = findGrantedConsent(readerSettings.getState());
  if (!consent) throw new AppError('capture.consentRequired');
  const isCovered =
    description.providerName === consent.providerName && description.retentionDays <= consent.retentionDays;
  await readerSettings.updateState({ consent: isCovered ? description : undefined });
  if (!isCovered) throw new AppError('capture.consentRequired');
  if (!description.inputKinds.includes(request.input.kind)) throw new AppError('capture.inputUnsupported');
  return hostedReader.readInput(request);
}

async function loadInput({ fileSystem }: Pick<Services, 'fileSystem'>, draft: Draft): Promise<ReaderInput> {
  if (draft.input !== 'photo' && draft.input !== 'voice') return { kind: 'text', text: draft.rawText ?? '' };
  const path = draft.input === 'photo' ? draft.imagePath : draft.audioPath;
  const bytes = path ? await fileSystem.readFile(path) : undefined;
  if (!bytes) throw new AppError('capture.mediaMissing');
  return { kind: draft.input, bytes };
}

/** Sends the input of `draft` to `reader`. Aborting `controller` cancels the request. @throws AppError `capture.*` */
export async function requestDraftFields(
  services: Pick<Services, 'agentReader' | 'fileSystem' | 'hostedReader' | 'readerSettings' | 'system'>,
  { draft, reader, controller }: { draft: Draft; reader: ReaderName; controller: AbortController },
): Promise<ParsedFields> {
  const { agentReader, readerSettings } = services;
  const agent = reader === 'agent' ? readerSettings.getState().agent : undefined;
  const sendRequest: SendRequest = async (request) =>
    agent
      ? agentReader.readInput(await agentReader.loadConnection(agent), request)
      : sendToHostedReader(services, request);
  const input = await loadInput(services, draft);
  const fields = await requestFields(services, sendRequest, { input, date: draft.captureDate, controller });
  if (input.kind !== 'text' && !fields.amount && !fields.payee) throw new AppError('capture.nothingFound');
  return fields;
}

/** Has the agent read `TEST_PHRASE`. Nothing is stored. @throws AppError `capture.*` */
export function testAgent(
  services: Pick<Services, 'agentReader' | 'system' | 'today'>,
  connection: AgentConnection,
): Promise<ParsedFields> {
  return requestFields(services, (request) => services.agentReader.readInput(connection, request), {
    input: { kind: 'text', text: TEST_PHRASE },
    date: services.today.getState().date,
    controller: new AbortController(),
  });
}
