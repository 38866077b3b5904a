// jest-expo replaces fetch with a stub of the native module. Node's own lets the app reach the tests' loopback servers.
// Libraries that detect Node also expect its TextDecoder, not Expo's UTF-8 one.
import { runInThisContext } from 'node:vm';

const nodeGlobals = runInThisContext('globalThis');
for (const name of ['Blob', 'fetch', 'FormData', 'Headers', 'ReadableStream', 'Request', 'Response', 'TextDecoder']) {
  Object.defineProperty(globalThis, name, { value: nodeGlobals[name], configurable: true, writable: true });
}
