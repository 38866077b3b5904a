import { type LedgerRecord, RECORD_SCHEMAS, type RecordByKind, type RecordKind } from './schemas';

export const MAX_RECORD_BYTE_COUNT = 1_000_000;
const MAX_VALUE_LENGTH = 80;

/** Why a file in the repository is skipped. */
export interface FileProblem {
  reason: 'duplicateId' | 'invalidField' | 'invalidJson' | 'missingField' | 'tooLarge' | 'unsafeEntry';
  field?: string;
  value?: string;
}

export type ParsedRecord<Kind extends RecordKind = RecordKind> =
  { record: RecordByKind[Kind]; problem?: undefined } | { record?: undefined; problem: FileProblem };

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Parses `text` without validating it. A known field that is null counts as absent. */
function parseJsonFields(kind: RecordKind, text: string): JsonObject {
  const fields: unknown = JSON.parse(text.startsWith('\uFEFF') ? text.slice(1) : text);
  if (!isJsonObject(fields)) throw new SyntaxError('The top-level value is not an object');
  const { shape } = RECORD_SCHEMAS[kind];
  for (const key in fields) {
    if (fields[key] === null && Object.hasOwn(shape, key)) delete fields[key];
  }
  if (kind === 'transaction') fields.homeAmount ??= null;
  return fields;
}

/** Returns the first reason why `fields` is not a record of `kind`, or undefined if it is one. */
export function findRecordProblem(kind: RecordKind, fields: object): FileProblem | undefined {
  const issue = RECORD_SCHEMAS[kind].safeParse(fields).error?.issues[0];
  if (!issue) return undefined;
  const field = issue.path.join('.');
  const value = issue.path.reduce<unknown>((parent, key) => (parent as Record<PropertyKey, unknown>)[key], fields);
  if (value === undefined) return { reason: 'missingField', field };
  return { reason: 'invalidField', field, value: JSON.stringify(value).slice(0, MAX_VALUE_LENGTH) };
}

/** Parses and validates a record file. Unknown fields stay on the record. */
export function parseRecordFile<Kind extends RecordKind>(kind: Kind, text: string): ParsedRecord<Kind> {
  let fields: JsonObject;
  try {
    fields = parseJsonFields(kind, text);
  } catch {
    return { problem: { reason: 'invalidJson' } };
  }
  const problem = findRecordProblem(kind, fields);
  return problem ? { problem } : { record: fields as RecordByKind[Kind] };
}

/** Parses `text` that `parseRecordFile` has already accepted. */
export function parseValidRecordFile<Kind extends RecordKind>(kind: Kind, text: string): RecordByKind[Kind] {
  return parseJsonFields(kind, text) as RecordByKind[Kind];
}

/** Writes known fields in schema order, then unknown fields, so that equal records have equal bytes. */
export function serializeRecord(kind: RecordKind, record: LedgerRecord): string {
  const keyOrder: JsonObject = {};
  for (const key in RECORD_SCHEMAS[kind].shape) keyOrder[key] = undefined;
  return `${JSON.stringify({ ...keyOrder, ...record }, null, 2)}\n`;
}
