import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toLocalDate, toLocalInstant } from '../../domain/dates/calendar';
import type { DatePickerProps } from '../../domain/platform/views';

/** Daylight saving skips midnight in some time zones, and noon in none. */
const NOON_HOUR = 12;

/** Opens once for each mount. The declarative form resets the user's selection whenever a callback changes. */
function AndroidDateDialog({ date, onSelect, onDismiss }: DatePickerProps): null {
  const selectInstant = useEffectEvent((instant: Date) => onSelect(toLocalDate(instant)));
  const reportDismissal = useEffectEvent(onDismiss);
  const getInitialValue = useEffectEvent(() => toLocalInstant(date, NOON_HOUR));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialValue(),
      onValueChange: (_event, instant) => selectInstant(instant),
      onDismiss: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosCalendar({ date, locale, colorScheme, accentColor, onSelect }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      style={styles.calendar}
      value={toLocalInstant(date, NOON_HOUR)}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, instant) => onSelect(toLocalDate(instant))}
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosCalendar {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
