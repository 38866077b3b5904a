import type { LedgerRecord, RecordKind, Transaction } from './schemas';

/** `rateSource` of a rate that the user typed. */
export const USER_RATE_SOURCE = 'user';
/** `rateSource` of a rate derived from the amount that a home-currency account was charged. */
export const CHARGED_RATE_SOURCE = 'charged';

/** The fields of a transaction that are only valid together, so a merge takes them all from one side. */
export const MONEY_FIELDS: readonly string[] = [
  'accountAmount',
  'accountId',
  'amount',
  'currency',
  'homeCurrency',
  'isAccountAmountEstimated',
  'kind',
  'rate',
  'rateSource',
  'splits',
  'transfer',
];

const AUTOMATIC_FIELDS = [
  'createdAt',
  'createdBy',
  'homeAmount',
  'homeCurrency',
  'isAccountAmountEstimated',
  'isRateProvisional',
  'rateDate',
  'updatedAt',
];

function listAutomaticFields({ rateSource, isAccountAmountEstimated }: Transaction): string[] {
  return [
    ...AUTOMATIC_FIELDS,
    ...(rateSource === USER_RATE_SOURCE ? [] : ['rate', 'rateSource']),
    ...(isAccountAmountEstimated ? ['accountAmount'] : []),
  ];
}

/** Returns the fields of `record` that a person chose, unknown ones included: no timestamps or automatic conversion. */
function getUserFields(kind: RecordKind, record: LedgerRecord): Record<string, unknown> {
  const automaticFields = kind === 'transaction' ? listAutomaticFields(record as Transaction) : [];
  return Object.fromEntries(
    Object.entries(record).filter(([field, value]) => value !== undefined && !automaticFields.includes(field)),
  );
}

/** Compares two JSON values. Key order does not matter, and null equals an absent value. */
export function isSameValue(left: unknown, right: unknown): boolean {
  if (!left || !right || typeof left !== 'object' || typeof right !== 'object') {
    return (left ?? null) === (right ?? null);
  }
  return Object.keys({ ...left, ...right }).every((key) =>
    isSameValue(Reflect.get(left, key), Reflect.get(right, key)),
  );
}

/** An undefined version is a record that does not exist. */
export function hasSameUserFields(kind: RecordKind, left?: LedgerRecord, right?: LedgerRecord): boolean {
  return isSameValue(left && getUserFields(kind, left), right && getUserFields(kind, right));
}

/** Lists the user's fields in which two versions differ. */
export function listDifferingFields(kind: RecordKind, left: LedgerRecord, right: LedgerRecord): string[] {
  const [leftFields, rightFields] = [getUserFields(kind, left), getUserFields(kind, right)];
  return Object.keys({ ...leftFields, ...rightFields }).filter(
    (field) => !isSameValue(leftFields[field], rightFields[field]),
  );
}
