import { EMPTY_AGENT_FORM, parseAgentForm } from '../agentForm';

function parseValues(values) {
  return parseAgentForm({ ...EMPTY_AGENT_FORM, endpoint: 'https://ai.example/v1', model: 'vision-1', ...values });
}

function expectFieldError(values, name, code) {
  const fieldErrors = { [name]: expect.objectContaining({ code }) };
  expect(() => parseValues(values)).toThrow(expect.objectContaining({ fieldErrors }));
}

it.each([
  [' HTTPS://AI.example/v1/ ', 'https://ai.example/v1'],
  ['https://ai.example/api/v1/chat/completions', 'https://ai.example/api/v1'],
  ['http://192.168.1.20:11434', 'http://192.168.1.20:11434/v1'],
])('normalises the base URL %j', (endpoint, expectedEndpoint) => {
  expect(parseValues({ endpoint }).endpoint).toBe(expectedEndpoint);
});

it.each(['localhost', 'desk.local', '10.0.0.2', '172.31.0.2', '[fd12::2]'])('accepts HTTP for %s', (hostname) => {
  const endpoint = `http://${hostname}/read/`;

  expect(parseValues({ protocol: 'counterfoil', endpoint }).endpoint).toBe(endpoint);
});

it.each([
  ['http://ai.example', 'endpointInsecure'],
  ['http://192.168.1.20.ai.example', 'endpointInsecure'],
  ['http://203.0.113.5', 'endpointInsecure'],
  ['https://user:secret@ai.example', 'endpointHasSecret'],
  ['https://ai.example?key=secret', 'endpointHasSecret'],
  ['ai.example', 'endpointInvalid'],
  ['https://[', 'endpointInvalid'],
])('refuses the endpoint %s', (endpoint, expectedReason) => {
  expectFieldError({ endpoint }, 'endpoint', `capture.${expectedReason}`);
});

it('removes the scheme from a pasted Authorization value', () => {
  expect(parseValues({ key: 'Bearer sk-1\n' }).key).toBe('sk-1');
});

it('refuses a key that cannot be a header value', () => {
  expectFieldError({ key: 'sk-1\nsk-2' }, 'key', 'capture.keyInvalid');
});

it('requires a model for the OpenAI protocol', () => {
  expectFieldError({ model: '' }, 'model', 'ledger.textRequired');
});
