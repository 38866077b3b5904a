import { sumItems } from '../collections';
import type { Services } from '../services';
import type { TransactionFilter } from '../transactions/queries';
import type { Period } from './periods';
import type { Dimension, SpendingGroup } from './queries';

export interface BreakdownRow extends SpendingGroup {
  /** The row's fraction of all spending, from 0 to 1. Groups with net refunds count as 0. */
  share: number;
  /** Matches exactly the transactions that `spentMinor` sums. */
  filter: TransactionFilter;
}

const FILTER_BUILDERS: Record<Dimension, (key: string) => TransactionFilter> = {
  category: (key) => ({ categoryIds: [key] }),
  payee: (key) => ({ payee: key }),
  tag: (key) => ({ tags: [key] }),
  member: (key) => ({ createdBy: key }),
};

export function getBreakdown(
  { reports }: Pick<Services, 'reports'>,
  { dimension, period }: { dimension: Dimension; period: Period },
): BreakdownRow[] {
  const groups = reports.listSpendingGroups(dimension, period);
  // Tags overlap and omit untagged spending, so their shares are measured against the categories.
  const partition = dimension === 'tag' ? reports.listSpendingGroups('category', period) : groups;
  const totalMinor = sumItems(partition, ({ spentMinor }) => Math.max(spentMinor, 0));
  return groups.map((group) => ({
    ...group,
    share: group.spentMinor > 0 ? Math.min(group.spentMinor / totalMinor, 1) : 0,
    filter: { ...FILTER_BUILDERS[dimension](group.key), ...period.range, flow: 'spending' },
  }));
}
