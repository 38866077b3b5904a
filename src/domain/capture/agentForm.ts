import { AppError } from '../errors';
import { parseFields, parseRequiredText, parseText } from '../forms';
import type { AgentConnection } from './readerSettings';

const MAX_ENDPOINT_LENGTH = 500;
const MAX_KEY_LENGTH = 1_000;
const MAX_MODEL_LENGTH = 200;

/** Loopback, mDNS names, and the private ranges of IPv4 and IPv6. `URL` has already normalised the address. */
const LOCAL_HOSTNAME_PATTERNS = [
  /^localhost$|\.local$/,
  /^(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  /^\[(::1\]|f[cd][\da-f]{2}:)/,
];

export const EMPTY_AGENT_FORM: AgentConnection = {
  protocol: 'openai',
  endpoint: '',
  key: '',
  model: '',
  transcriptionModel: '',
};

function parseUrl(text: string): URL {
  if (!/^https?:\/\/\S+$/i.test(text)) throw new AppError('capture.endpointInvalid');
  try {
    return new URL(text);
  } catch {
    throw new AppError('capture.endpointInvalid');
  }
}

function parseEndpoint({ endpoint, protocol }: AgentConnection): string {
  const url = parseUrl(parseText(endpoint, MAX_ENDPOINT_LENGTH));
  // The endpoint is not in secure storage, so it must have no part that can carry a key.
  if (url.username || url.password || url.search) throw new AppError('capture.endpointHasSecret');
  if (url.protocol === 'http:' && !LOCAL_HOSTNAME_PATTERNS.some((pattern) => pattern.test(url.hostname))) {
    throw new AppError('capture.endpointInsecure');
  }
  if (protocol === 'counterfoil') return `${url.origin}${url.pathname}`;
  return `${url.origin}${url.pathname.replace(/(\/chat\/completions)?\/*$/, '') || '/v1'}`;
}

function parseKey(text: string): string {
  const key = parseText(text, MAX_KEY_LENGTH).replace(/^Bearer\s+/i, '');
  if (/[^\x21-\x7E]/.test(key)) throw new AppError('capture.keyInvalid');
  return key;
}

/** @throws FormError */
export function parseAgentForm(values: AgentConnection): AgentConnection {
  const hasModels = values.protocol === 'openai';
  return parseFields({
    protocol: () => values.protocol,
    endpoint: () => parseEndpoint(values),
    key: () => parseKey(values.key),
    model: () => (hasModels ? parseRequiredText(values.model, MAX_MODEL_LENGTH) : ''),
    transcriptionModel: () => (hasModels ? parseText(values.transcriptionModel, MAX_MODEL_LENGTH) : ''),
  });
}
