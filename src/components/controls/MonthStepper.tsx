import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftMonth } from '../../domain/dates/months';
import { useFormatter } from '../../hooks/useFormatter';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { IconButton } from './IconButton';

interface MonthStepperProps {
  month: string;
  monthStartDay: number;
  minMonth?: string;
  maxMonth?: string;
  onChange(month: string): void;
}

export function MonthStepper({ month, monthStartDay, minMonth, maxMonth, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('common.dates.previousMonth')}
        isDisabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="section" align="center" aria-live="polite">
        {formatMonth(month, monthStartDay, 'heading')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('common.dates.nextMonth')}
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
