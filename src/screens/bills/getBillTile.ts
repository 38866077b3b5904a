import type { Bill } from '../../domain/records/schemas';
import type { Lookups } from '../../hooks/useLookups';

export function getBillTile({ categoryId }: Bill, { getCategoryLabel }: Lookups): { icon?: string; color?: string } {
  if (!categoryId) return { icon: 'calendar' };
  const { icon, color } = getCategoryLabel(categoryId);
  return { icon, color };
}
