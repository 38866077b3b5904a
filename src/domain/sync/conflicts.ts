import type { RecordByKind, RecordKind } from '../records/schemas';

export interface ConflictVersion<Kind extends RecordKind = RecordKind> {
  /** Undefined if this side deleted the record. */
  record: RecordByKind[Kind] | undefined;
  authorName: string;
  /** ISO timestamp of the commit, by its author's clock. */
  changedAt: string;
}

export interface ConflictOfKind<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  /** The version that both sides started from. Undefined if both added the record. */
  baseRecord: RecordByKind[Kind] | undefined;
  mine: ConflictVersion<Kind>;
  /** The version at the current head, which the ledger shows meanwhile. */
  theirs: ConflictVersion<Kind>;
  /** The user's fields in which the versions differ. Empty if one side has no record. */
  differingFields: string[];
  /** The result of the choice `both`. Undefined if that choice is not possible. */
  combinedRecord: RecordByKind[Kind] | undefined;
  /**
   * The path of the record's file if the other side made it unreadable. `theirs.record` is then undefined without
   * being a deletion, and `mine` is refused with `ledger.pathOccupied` until the file is repaired or removed.
   */
  invalidFilePath: string | undefined;
}

/** A record that this device and another changed in different ways. */
export type Conflict = { [Kind in RecordKind]: ConflictOfKind<Kind> }[RecordKind];

export type ConflictChoice = 'mine' | 'theirs' | 'both';
