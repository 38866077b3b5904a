import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components';
import { useConflictIds } from '../sync/conflicts/useConflictIds';

/** Returns the badge for the row of the record `id` while it has a sync conflict. */
export function useConflictBadge(id: string): BadgeProps | undefined {
  const { t } = useTranslation();
  return useConflictIds().includes(id) ? { label: t('ledger.conflict'), tone: 'negative' } : undefined;
}
