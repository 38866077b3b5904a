import type { TFunction } from 'i18next';

import type { FileProblem } from '../../../domain/records/recordFiles';

/** The names of the record fields that share each format. */
const FIELD_NAMES_BY_FORMAT = {
  amount: ['accountAmount', 'amount', 'homeAmount', 'monthlyLimit', 'openingBalance', 'rate'],
  currency: ['currency', 'homeCurrency'],
  date: ['anchorDate', 'date', 'dueDate', 'openingDate', 'rateDate'],
  id: ['accountId', 'categoryId', 'id'],
  month: ['endMonth', 'startMonth'],
  splits: ['splits'],
  timestamp: ['createdAt', 'updatedAt'],
  transfer: ['transfer'],
};

const FORMATS = Object.keys(FIELD_NAMES_BY_FORMAT) as (keyof typeof FIELD_NAMES_BY_FORMAT)[];

/** Returns the user's text for how to repair a file. */
export function getRemedy({ reason, field = '' }: FileProblem, t: TFunction): string {
  const remedy = t(`sync.issues.causes.${reason}.remedy`);
  if (reason !== 'invalidField' && reason !== 'missingField') return remedy;
  // A nested field's path is dotted, as in `splits.0.amount`.
  const fieldName = field.slice(field.lastIndexOf('.') + 1);
  const format = FORMATS.find((name) => FIELD_NAMES_BY_FORMAT[name].includes(fieldName));
  return `${remedy} ${t(`sync.issues.formats.${format ?? 'other'}`)}`;
}
