/**
 * Returns a plain Uint8Array over the same memory. On iOS, Expo identifies a typed array by the name of its
 * constructor, and a subclass such as isomorphic-git's Buffer raises a C++ exception.
 */
export function toNativeBytes({ buffer, byteOffset, byteLength }: Uint8Array): Uint8Array<ArrayBuffer> {
  return new Uint8Array(buffer as ArrayBuffer, byteOffset, byteLength);
}
