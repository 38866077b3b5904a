import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Stack, Text } from '../../components';
import { splitIntoChunks } from '../../domain/collections';
import { getPeriod, MONTHS_BY_UNIT, type Period, type PeriodSelection } from '../../domain/reports/periods';
import { useServices } from '../../hooks/useServices';
import { useReportLabels } from './useReportLabels';

const COLUMN_COUNT = 3;

interface PeriodGridProps {
  period: Period;
  firstMonth: string;
  onSelect(selection: PeriodSelection): void;
}

/** Offers one year at a time: each of its months, and the whole of it. */
export function PeriodGrid({ period, firstMonth, onSelect }: PeriodGridProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { getAxisLabel, getPeriodName } = useReportLabels();
  const [year, setYear] = useState(() => getPeriod(services, { unit: 'year', startMonth: period.startMonth }));
  const months = Array.from({ length: MONTHS_BY_UNIT.year }, (_, index) =>
    getPeriod(services, { unit: 'month', startMonth: year.startMonth }, index),
  );

  function getVariant({ unit, startMonth }: Period): 'primary' | 'tinted' {
    return unit === period.unit && startMonth === period.startMonth ? 'primary' : 'tinted';
  }

  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('reports.period.previousYear')}
          isDisabled={year.startMonth <= firstMonth}
          onPress={() => setYear(getPeriod(services, year, -1))}
        />
        <Text variant="section" aria-live="polite">
          {getPeriodName(year)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('reports.period.nextYear')}
          isDisabled={year.isCurrent}
          onPress={() => setYear(getPeriod(services, year, 1))}
        />
      </Row>
      {splitIntoChunks(months, COLUMN_COUNT).map((rowMonths, rowIndex) => (
        <Row key={rowIndex}>
          {rowMonths.map((month) => (
            <Button
              key={month.startMonth}
              flex={1}
              variant={getVariant(month)}
              label={getAxisLabel(month)}
              accessibilityLabel={getPeriodName(month)}
              isDisabled={month.startMonth < firstMonth || month.startMonth > year.endMonth}
              onPress={() => onSelect(month)}
            />
          ))}
        </Row>
      ))}
      <Button
        variant={getVariant(year)}
        label={
          year.isCurrent ? t('reports.period.yearToDate') : t('reports.period.wholeYear', { year: getPeriodName(year) })
        }
        onPress={() => onSelect(year)}
      />
    </Stack>
  );
}
