import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { addDays } from '../../domain/dates/calendar';
import type { DatePickerProps } from '../../domain/platform/views';
import { useFormatter } from '../../hooks/useFormatter';
import { useNativeViews } from '../../hooks/useNativeViews';
import { useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { type BaseSheetProps, Sheet } from './Sheet';

type CalendarProps = Pick<DatePickerProps, 'date' | 'onSelect' | 'onDismiss'>;

function ThemedDatePicker(props: CalendarProps): ReactElement {
  const { DatePicker } = useNativeViews();
  const { colors, colorScheme } = useTheme();
  const { locale } = useFormatter();
  return <DatePicker {...props} locale={locale} colorScheme={colorScheme} accentColor={colors.accent} />;
}

/** The inline calendar also reports a date when its month or year wheel turns, so the choice needs confirming. */
function InlineCalendar({ date, onSelect, onDismiss }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const [pendingDate, setPendingDate] = useState(date);
  return (
    <>
      <Card padding="sm">
        <ThemedDatePicker date={pendingDate} onSelect={setPendingDate} onDismiss={onDismiss} />
      </Card>
      <Button label={t('common.actions.done')} onPress={() => onSelect(pendingDate)} />
    </>
  );
}

/** Android's dialog would cover the shortcuts, so it opens on request. */
function DialogCalendar({ date, onSelect }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon="calendar-outline"
        label={t('common.dates.openCalendar')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ThemedDatePicker date={date} onSelect={onSelect} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const Calendar = Platform.OS === 'android' ? DialogCalendar : InlineCalendar;

interface DateSheetProps extends BaseSheetProps {
  value?: string | null;
  onSelect(date: string): unknown;
  /** Adds a "No date" shortcut. */
  onClear?(): unknown;
}

export function DateSheet({ value, onSelect, onClear, ...sheetProps }: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatter();

  function selectDate(date: string): void {
    sheetProps.onClose();
    onSelect(date);
  }

  function clearDate(): void {
    sheetProps.onClose();
    onClear?.();
  }

  return (
    <Sheet {...sheetProps}>
      <Row wraps>
        {[today, addDays(today, -1)].map((date) => (
          <Chip key={date} label={formatDate(date)} isSelected={date === value} onPress={() => selectDate(date)} />
        ))}
        {onClear && <Chip label={t('common.dates.none')} isSelected={!value} onPress={clearDate} />}
      </Row>
      <Calendar date={value || today} onSelect={selectDate} onDismiss={sheetProps.onClose} />
    </Sheet>
  );
}
