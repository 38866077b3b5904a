import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, PickerSheet, Spinner } from '../../components';
import { setMonthStartDay } from '../../domain/budgets/editBudgets';
import { getMonthOfDate, getMonthRange, MAX_MONTH_START_DAY } from '../../domain/dates/months';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';

const START_DAYS = Array.from({ length: MAX_MONTH_START_DAY }, (_, index) => index + 1);

export function MonthStartSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDateRange, today } = useFormatter();
  const { monthStartDay } = useLookups();
  const showCommitToast = useCommitToast();
  const { openSheet, sheetProps } = useDisclosure();
  const save = useAction(async (day: number) => {
    const commit = await setMonthStartDay(services, day);
    if (commit) showCommitToast(t('budgets.monthStart.saved', { day }), commit);
  });

  const options = START_DAYS.map((day) => ({
    value: day,
    label: t('budgets.monthStart.day', { day }),
    detail:
      day === 1
        ? t('budgets.monthStart.calendarMonth')
        : formatDateRange(getMonthRange(getMonthOfDate(today, day), day)),
  }));
  return (
    <>
      <ListRow
        tile={{ icon: 'calendar-number', color: HUES.blue }}
        title={t('budgets.monthStart.title')}
        subtitle={t('budgets.monthStart.day', { day: monthStartDay })}
        trailing={save.isRunning && <Spinner />}
        hasChevron={!save.isRunning}
        onPress={save.isRunning ? undefined : openSheet}
      />
      <PickerSheet
        {...sheetProps}
        title={t('budgets.monthStart.title')}
        options={options}
        isSearchable={false}
        value={monthStartDay}
        onSelect={save.run}
      />
    </>
  );
}
