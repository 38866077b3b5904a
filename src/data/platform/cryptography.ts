import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Cryptography } from '../../domain/platform/device';
import { toNativeBytes } from './toNativeBytes';

export const cryptography: Cryptography = {
  createId: () => randomUUID(),
  computeSha1: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA1, toNativeBytes(bytes))),
};
