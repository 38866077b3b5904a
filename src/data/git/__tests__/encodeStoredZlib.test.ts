import { inflateSync } from 'node:zlib';

import { encodeStoredZlib } from '../encodeStoredZlib';

it.each([0, 1, 65_535, 65_536, 200_000])('writes %d bytes that zlib reads back', (byteCount) => {
  const content = Uint8Array.from({ length: byteCount }, (_, index) => 255 - (index % 7));

  expect(inflateSync(encodeStoredZlib(content)).equals(content)).toBe(true);
});
