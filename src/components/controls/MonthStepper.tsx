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
  onChange(month: string): void;
}

export function MonthStepper({ month, monthStartDay, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('common.dates.previousMonth')}

        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="section" align="center" aria-live="polite">
        {formatMonth(month, monthStartDay, 'heading')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('common.dates.nextMonth')}

        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
