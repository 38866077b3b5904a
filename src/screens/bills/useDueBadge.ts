import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components';
import { countDaysBetween } from '../../domain/dates/calendar';
import type { Bill } from '../../domain/records/schemas';
import { useToday } from '../../hooks/useToday';

const MIN_SOON_DAY_COUNT = 7;

/** A bill is due soon from a week before its due date, or from its reminder if that is earlier. */
export function isDueSoon({ dueDate, remindDaysBefore }: Bill, today: string): boolean {
  return countDaysBetween(today, dueDate) <= Math.max(remindDaysBefore, MIN_SOON_DAY_COUNT);
}

export function useDueBadge(bill: Bill): BadgeProps {
  const { t } = useTranslation();
  const today = useToday();
  const dayCount = countDaysBetween(today, bill.dueDate);
  if (dayCount < 0) return { label: t('bills.due.late', { count: -dayCount }), tone: 'negative' };
  return {
    label: dayCount === 0 ? t('bills.due.today') : t('bills.due.inDays', { count: dayCount }),
    tone: isDueSoon(bill, today) ? 'warning' : 'neutral',
  };
}
