import { Buffer } from 'buffer';
import { digest } from 'expo-crypto';

// Hermes has neither global. isomorphic-git requires Buffer, and without `crypto.subtle.digest` it hashes in JavaScript.
const runtime: { Buffer?: unknown; crypto?: { subtle?: unknown } } = globalThis;

runtime.Buffer ??= Buffer;
runtime.crypto ??= {};
runtime.crypto.subtle ??= { digest };
