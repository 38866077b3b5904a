import { createHash, randomUUID } from 'node:crypto';

import type { Cryptography } from '../../src/domain/platform/device';

export const nodeCryptography: Cryptography = {
  createId: () => randomUUID(),
  computeSha1: async (bytes) => new Uint8Array(createHash('sha1').update(bytes).digest()),
};
