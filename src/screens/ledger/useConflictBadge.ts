import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components';
import type { Services } from '../../domain/services';
import { useQuery } from '../../hooks/useQuery';

function hasConflict({ ledger }: Services, id: string): boolean {
  return ledger.listConflictIds().includes(id);
}

/** Returns the badge for the row of the record `id` while it has a sync conflict. */
export function useConflictBadge(id: string): BadgeProps | undefined {
  const { t } = useTranslation();
  return useQuery(hasConflict, id) ? { label: t('ledger.conflict'), tone: 'negative' } : undefined;
}
