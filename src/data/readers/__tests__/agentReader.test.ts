import { inspect } from 'node:util';

import { SAMPLE_JPEG } from '../../../../dev/fakes/sampleJpeg';
import contract from '../../../../server/src/counterfoil/reading/contract.json';
import {
  AGENT_KEY,
  buildConnection,
  createReaderDevice,
  installFakeTimers,
  waitUntil,
} from '../../../../test/utils/readerDevices';
import { buildCompletion, SAMPLE_ANSWER, startReaderServer } from '../../../../test/utils/readerServer';
import { READ_TIMEOUT_MS, testAgent } from '../../../domain/capture/requestFields';

const PHOTO = { kind: 'photo', bytes: SAMPLE_JPEG };
const VOICE = { kind: 'voice', bytes: Uint8Array.of(0, 13, 10, 45, 45, 255) };

async function createAgent(protocol, overrides = {}) {
  const device = await createReaderDevice({ isEntitled: true });
  const connection = { ...buildConnection(device.server, protocol), ...overrides };
  const { signal } = new AbortController();
  const readInput = (input = PHOTO) =>
    device.services.agentReader.readInput(connection, { input, date: '2027-01-17', locale: 'en-GB', signal });
  return { ...device, connection, readInput };
}

describe.each([
  ['counterfoil', '/agent'],
  ['openai', '/v1/chat/completions'],
])('either protocol: %s', (protocol, path) => {
  it('returns the answer', async () => {
    const { readInput } = await createAgent(protocol);

    expect(await readInput()).toEqual(SAMPLE_ANSWER);
  });

  it('sends the key, and neither the install id nor its token', async () => {
    const { server, readInput } = await createAgent(protocol);

    await readInput();

    const [{ headers, body }] = server.listRequests(path);
    expect(headers.authorization).toBe(`Bearer ${AGENT_KEY}`);
    expect(JSON.stringify(headers) + body).not.toMatch(/install-(id|token)/);
  });

  it('sends no Authorization header without a key', async () => {
    const { server, readInput } = await createAgent(protocol, { key: '' });

    await readInput();

    expect(server.listRequests(path)[0].headers).not.toHaveProperty('authorization');
  });

  it.each([
    ['429', { status: 429 }, 'readerBusy'],
    ['exhausted credit', { status: 429, body: { error: { code: 'insufficient_quota' } } }, 'creditExhausted'],
    ['a refused key', { status: 403 }, 'keyRejected'],
    ['a refused input', { status: 422 }, 'refused'],
    ['404', { status: 404 }, 'endpointNotFound'],
    ['500', { status: 500 }, 'agentFailed'],
    ['truncated JSON', { body: '{"amount": "-18.' }, 'invalidAnswer'],
    ['unrelated JSON', { body: { status: 'ok' } }, 'invalidAnswer'],
    ['an oversized body', { body: { ...SAMPLE_ANSWER, padding: 'x'.repeat(300_000) } }, 'invalidAnswer'],
  ])('reports %s', async (_name, reply, expectedReason) => {
    const { server, readInput } = await createAgent(protocol);
    server.setReply(path, reply);

    await expect(readInput()).rejects.toMatchObject({ code: `capture.${expectedReason}` });
  });

  it('leaves the key out of the error when the response quotes it', async () => {
    const { server, readInput } = await createAgent(protocol);
    server.setReply(path, { status: 401, body: { error: { message: `Incorrect key: ${AGENT_KEY}` } } });

    const error = await readInput().catch((thrownError) => thrownError);

    expect(error.code).toBe('capture.keyRejected');
    expect(inspect(error, { depth: null })).not.toContain(AGENT_KEY);
  });

  it('does not follow a redirect', async () => {
    const { server, readInput } = await createAgent(protocol);
    const otherServer = await startReaderServer();
    server.setReply(path, { status: 307, headers: { Location: `${otherServer.url}${path}` } });

    await expect(readInput()).rejects.toMatchObject({ code: 'capture.redirected' });
    expect(otherServer.listRequests(path)).toEqual([]);
  });

  it('times out when the agent stalls', async () => {
    const { server, services, connection } = await createAgent(protocol);
    server.deferReply(path);
    installFakeTimers();
    const result = testAgent(services, connection);
    await waitUntil(() => server.listRequests(path).length > 0);

    jest.advanceTimersByTime(READ_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'capture.timeout' });
  });
});

describe('the Counterfoil protocol', () => {
  it('sends the type, the length and the hints as headers', async () => {
    const { server, readInput } = await createAgent('counterfoil');

    await readInput(VOICE);

    expect(server.listRequests('/agent')[0].headers).toMatchObject({
      'content-type': 'audio/mp4',
      'content-length': '6',
      'x-client-date': '2027-01-17',
      'x-client-locale': 'en-GB',
    });
  });

  it('sends only the bytes of a view into a larger buffer', async () => {
    const { server, readInput } = await createAgent('counterfoil');

    await readInput({ kind: 'photo', bytes: Uint8Array.of(1, 2, 3, 4).subarray(1, 3) });

    expect([...server.listRequests('/agent')[0].body]).toEqual([2, 3]);
  });
});

describe('the OpenAI protocol', () => {
  const getChatRequest = (server) => JSON.parse(server.listRequests('/v1/chat/completions')[0].body);

  it("sends the server's prompt and schema with the image", async () => {
    const { server, readInput } = await createAgent('openai');
    const url = `data:image/jpeg;base64,${Buffer.from(SAMPLE_JPEG).toString('base64')}`;
    const prompt = `${contract.instructions.join('\n')}\nToday's date: 2027-01-17. The user's locale: en-GB.`;

    await readInput();

    expect(getChatRequest(server)).toMatchObject({
      model: 'vision-1',
      store: false,
      response_format: contract.responseFormat,
      messages: [{ content: prompt }, { content: [{ type: 'image_url', image_url: { url } }] }],
    });
  });

  it('uploads a recording as a multipart form', async () => {
    const { server, readInput } = await createAgent('openai');

    await readInput(VOICE);

    const [{ body, headers }] = server.listRequests('/v1/audio/transcriptions');
    const form = await new Response(body, { headers }).formData();
    expect(form.get('model')).toBe('speech-1');
    expect(form.get('file').name).toBe('recording.m4a');
    expect(new Uint8Array(await form.get('file').arrayBuffer())).toEqual(VOICE.bytes);
  });

  it('reads the transcript of a recording', async () => {
    const { server, readInput } = await createAgent('openai');

    await readInput(VOICE);

    expect(getChatRequest(server).messages[1].content).toEqual([{ type: 'text', text: 'eighteen fifty at the café' }]);
  });

  it('reports an empty transcript', async () => {
    const { server, readInput } = await createAgent('openai');
    server.setReply('/v1/audio/transcriptions', { body: { text: ' ' } });

    await expect(readInput(VOICE)).rejects.toMatchObject({ code: 'capture.noSpeech' });
  });

  it('refuses a recording without a transcription model', async () => {
    const { readInput } = await createAgent('openai', { transcriptionModel: '' });

    await expect(readInput(VOICE)).rejects.toMatchObject({ code: 'capture.transcriptionModelRequired' });
  });

  it.each([
    ['a refusal', buildCompletion({ content: null, refusal: 'No.' }), 'refused'],
    ['filtered output', buildCompletion({ content: '' }, 'content_filter'), 'refused'],
    ['truncated content', buildCompletion({ content: '{"amount": "-1' }, 'length'), 'invalidAnswer'],
  ])('reports %s in a 200 response', async (_name, reply, expectedReason) => {
    const { server, readInput } = await createAgent('openai');
    server.setReply('/v1/chat/completions', reply);

    await expect(readInput()).rejects.toMatchObject({ code: `capture.${expectedReason}` });
  });
});

describe('the stored key', () => {
  it('is only in the secure store', async () => {
    const { adapters } = await createReaderDevice({ hasAgent: true });

    expect(inspect(adapters.secureStore.items)).toContain(AGENT_KEY);
    expect(inspect(adapters.keyValueStore.items)).not.toContain(AGENT_KEY);
  });

  it('is not paired with the previous endpoint after an interrupted save', async () => {
    const { adapters, server, services } = await createReaderDevice({ hasAgent: true });
    adapters.keyValueStore.setWriteError(new Error('ENOSPC'));
    await expect(services.agentReader.saveConnection(buildConnection(server, 'openai'))).rejects.toThrow();

    const connection = await services.agentReader.loadConnection(services.readerSettings.getState().agent);

    expect(connection.key).toBe('');
  });

  it('is deleted with the agent', async () => {
    const { adapters, services } = await createReaderDevice({ hasAgent: true });

    await services.agentReader.removeConnection();

    expect(inspect(adapters.secureStore.items)).not.toContain(AGENT_KEY);
  });
});
