import type { ColumnMapping, ColumnRole } from '../types';

/** An amount is read from one column or from two, so mapping either kind unmaps the other. */
export function assignColumn(mapping: ColumnMapping, role: ColumnRole, index: number | undefined): ColumnMapping {
  const changedMapping = { ...mapping, [role]: index };
  if (index === undefined) return changedMapping;
  if (role === 'amount') return { ...changedMapping, debit: undefined, credit: undefined };
  return role === 'debit' || role === 'credit' ? { ...changedMapping, amount: undefined } : changedMapping;
}
