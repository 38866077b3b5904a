import { v5 as createUuidV5 } from 'uuid';

/** Part of the file format: changing it would make two releases disagree about the same record. */
export const ID_NAMESPACE = '6f1d2c0e-8b57-4a3d-9c41-5e7a90b3d2f6';

/** Returns the UUID v5 name for `parts`. JSON keeps the boundaries between them unambiguous. */
export function getIdName(parts: readonly (string | number)[]): string {
  return JSON.stringify(parts);
}

/** Returns the id that every device derives for the same `parts`, such as `('budget', categoryId, startMonth)`. */
export function deriveId(...parts: (string | number)[]): string {
  return createUuidV5(getIdName(parts), ID_NAMESPACE);
}
