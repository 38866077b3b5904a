import { Buffer } from 'buffer';
import { type CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { toNativeBytes } from './toNativeBytes';

// Hermes has neither global. isomorphic-git requires Buffer, and without `crypto.subtle.digest` it hashes in JavaScript.
const runtime: { Buffer?: unknown; crypto?: { subtle?: unknown } } = globalThis;

runtime.Buffer ??= Buffer;
runtime.crypto ??= {};
runtime.crypto.subtle ??= {
  digest: (algorithm: CryptoDigestAlgorithm, bytes: Uint8Array) => digest(algorithm, toNativeBytes(bytes)),
};
