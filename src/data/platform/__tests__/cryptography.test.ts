import { digest } from 'expo-crypto';
import { webcrypto } from 'node:crypto';

import { cryptography } from '../cryptography';

jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: { SHA1: 'SHA-1' }, digest: jest.fn() }));
jest.mocked(digest).mockImplementation((algorithm, bytes) => {
  if (bytes.constructor.name !== 'Uint8Array') throw new Error('unordered_map::at: key not found');
  return webcrypto.subtle.digest(algorithm, bytes);
});

const EMPTY_SHA1 = new Uint8Array(Buffer.from('da39a3ee5e6b4b0d3255bfef95601890afd80709', 'hex'));

it('computes a SHA-1 digest as bytes', async () => {
  expect(await cryptography.computeSha1(new Uint8Array())).toEqual(EMPTY_SHA1);
});

it('computes the digest of a Buffer, which iOS refuses as an argument', async () => {
  expect(await cryptography.computeSha1(Buffer.alloc(0))).toEqual(EMPTY_SHA1);
});

describe('a runtime without crypto', () => {
  beforeAll(() => {
    delete globalThis.crypto;
    jest.requireActual('../polyfills');
  });

  it('gets the digest function that isomorphic-git probes', async () => {
    expect(new Uint8Array(await crypto.subtle.digest('SHA-1', new Uint8Array()))).toEqual(EMPTY_SHA1);
  });

  it("computes the digest of isomorphic-git's Buffer", async () => {
    expect(new Uint8Array(await crypto.subtle.digest('SHA-1', Buffer.alloc(0)))).toEqual(EMPTY_SHA1);
  });
});
