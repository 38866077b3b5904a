import type { AgentConnection } from '../../domain/capture/readerSettings';
import type { AgentReader, CaptureServices } from '../../domain/capture/services';
import type { KeyValueStore, SecretKey } from '../../domain/platform/storage';
import { buildReadRequest, parseAnswerBody } from './readRequest';
import { readWithOpenAi } from './readWithOpenAi';
import { sendAgentRequest } from './sendAgentRequest';

const CREDENTIALS_KEY = 'agent.credentials';

/** The key is stored with its endpoint, so that an interrupted save cannot send it to another one. */
type Credentials = Pick<AgentConnection, 'endpoint' | 'key'>;

export function createAgentReader(
  secureStore: KeyValueStore<SecretKey>,
  settings: CaptureServices['readerSettings'],
): AgentReader {
  return {
    async loadConnection(agent) {
      const credentials = JSON.parse((await secureStore.getItem(CREDENTIALS_KEY)) ?? 'null') as Credentials | null;
      return { ...agent, key: credentials?.endpoint === agent.endpoint ? credentials.key : '' };
    },
    async saveConnection({ key, ...agent }) {
      const credentials: Credentials = { endpoint: agent.endpoint, key };
      await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      await settings.updateState({ agent });
    },
    async removeConnection() {
      await secureStore.removeItem(CREDENTIALS_KEY);
      await settings.updateState({ agent: undefined });
    },
    async readInput(connection, request) {
      if (connection.protocol === 'openai') return readWithOpenAi(connection, request);
      const config = { ...buildReadRequest(request), url: connection.endpoint };
      return parseAnswerBody(await sendAgentRequest(connection.key, config));
    },
  };
}
