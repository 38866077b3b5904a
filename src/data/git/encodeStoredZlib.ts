// A zlib stream (RFC 1950) of stored blocks (RFC 1951). fflate's level 0 writes the same, but copies byte by byte,
// which without a JIT is the largest cost of saving or pushing a receipt.
import { concatBytes } from '../bytes';

const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const MAX_BLOCK_BYTE_COUNT = 0xffff;
const ADLER_MODULUS = 65_521;

export function encodeStoredZlib(content: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [ZLIB_HEADER];
  let adlerLow = 1;
  let adlerHigh = 0;
  let offset = 0;
  do {
    const block = content.subarray(offset, offset + MAX_BLOCK_BYTE_COUNT);
    const { length } = block;
    offset += length;
    const isFinalBlock = offset === content.length;
    chunks.push(Uint8Array.of(Number(isFinalBlock), length, length >> 8, ~length, ~length >> 8), block);
    for (let index = 0; index < length; index++) {
      adlerLow += block[index] as number;
      adlerHigh += adlerLow;
    }
    adlerLow %= ADLER_MODULUS;
    adlerHigh %= ADLER_MODULUS;
  } while (offset < content.length);
  return concatBytes([...chunks, Uint8Array.of(adlerHigh >> 8, adlerHigh, adlerLow >> 8, adlerLow)]);
}
