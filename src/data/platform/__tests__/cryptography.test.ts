import { digest } from 'expo-crypto';
import { webcrypto } from 'node:crypto';

import { cryptography } from '../cryptography';

jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: { SHA1: 'SHA-1' }, digest: jest.fn() }));
jest.mocked(digest).mockImplementation((algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes));

const EMPTY_SHA1 = new Uint8Array(Buffer.from('da39a3ee5e6b4b0d3255bfef95601890afd80709', 'hex'));

it('computes a SHA-1 digest as bytes', async () => {
  expect(await cryptography.computeSha1(new Uint8Array())).toEqual(EMPTY_SHA1);
});

it('gives a runtime without crypto the digest function that isomorphic-git probes', async () => {
  delete globalThis.crypto;

  jest.requireActual('../polyfills');

  expect(new Uint8Array(await crypto.subtle.digest('SHA-1', new Uint8Array()))).toEqual(EMPTY_SHA1);
});
