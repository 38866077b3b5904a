import { memoizeByText } from '../../collections';
import { parse as parseUuid, stringify as stringifyUuid } from 'uuid';

import type { Cryptography } from '../../platform/device';
import { getIdName, ID_NAMESPACE } from '../../records/ids';
import type { Transaction } from '../../records/schemas';
import { normalizeText } from '../../text';

const NAMESPACE_BYTES = parseUuid(ID_NAMESPACE);
const textEncoder = new TextEncoder();

type RowIdentity = Pick<Transaction, 'accountId' | 'amount' | 'date' | 'payee'>;

/** Gives the id of `deriveId`, but hashes natively: SHA-1 in JavaScript would dominate a large import on a phone. */
async function deriveIdNatively(cryptography: Cryptography, parts: (string | number)[]): Promise<string> {
  const nameBytes = textEncoder.encode(getIdName(parts));
  const bytes = new Uint8Array(NAMESPACE_BYTES.length + nameBytes.length);
  bytes.set(NAMESPACE_BYTES);
  bytes.set(nameBytes, NAMESPACE_BYTES.length);
  const digest = await cryptography.computeSha1(bytes);
  // The version and variant bits of RFC 9562.
  digest[6] = ((digest[6] ?? 0) & 0x0f) | 0x50;
  digest[8] = ((digest[8] ?? 0) & 0x3f) | 0x80;
  return stringifyUuid(digest);
}

/** Returns the function that gives each row of one file its id. Identical rows differ by their index among them. */
export function createRowIdGenerator(cryptography: Cryptography): (row: RowIdentity) => Promise<string> {
  const countsByName = new Map<string, number>();
  const normalizePayee = memoizeByText(normalizeText);
  return ({ accountId, date, amount, payee }) => {
    const parts = ['import', accountId, date, amount, normalizePayee(payee)];
    const name = getIdName(parts);
    const index = countsByName.get(name) ?? 0;
    countsByName.set(name, index + 1);
    return deriveIdNatively(cryptography, [...parts, index]);
  };
}
