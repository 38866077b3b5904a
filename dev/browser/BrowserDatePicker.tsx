import { type CSSProperties, type ReactElement, useState } from 'react';

import { addDays, addMonths, countDaysBetween } from '../../src/domain/dates/calendar';
import type { DatePickerProps } from '../../src/domain/platform/views';

const GRID_STYLE: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: 'repeat(7, 1fr)',
  placeItems: 'center',
  color: 'CanvasText',
  font: '17px system-ui, sans-serif',
};

const BUTTON_STYLE: CSSProperties = {
  width: 40,
  height: 40,
  margin: '2px 0',
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  color: 'inherit',
  font: 'inherit',
  cursor: 'pointer',
};

/** A month grid like iOS's inline calendar. The label of each day's button is its date, `YYYY-MM-DD`. */
export function BrowserDatePicker({ date, locale, colorScheme, accentColor, onSelect }: DatePickerProps): ReactElement {
  const [firstDate, setFirstDate] = useState(`${date.slice(0, 7)}-01`);
  const dayCount = countDaysBetween(firstDate, addMonths(firstDate, 1));
  const monthDates = Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
  const title = new Date(firstDate).toLocaleDateString(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' });

  return (
    <div style={{ ...GRID_STYLE, colorScheme }}>
      <button aria-label="Previous month" style={BUTTON_STYLE} onClick={() => setFirstDate(addMonths(firstDate, -1))}>
        ‹
      </button>
      <strong style={{ gridColumn: 'span 5' }}>{title}</strong>
      <button aria-label="Next month" style={BUTTON_STYLE} onClick={() => setFirstDate(addMonths(firstDate, 1))}>
        ›
      </button>
      {monthDates.map((monthDate, index) => (
        <button
          key={monthDate}
          aria-label={monthDate}
          aria-pressed={monthDate === date}
          style={{
            ...BUTTON_STYLE,
            // Weeks start on Monday, and `getUTCDay` numbers Sunday 0.
            gridColumn: new Date(monthDate).getUTCDay() || 7,
            ...(monthDate === date && { background: accentColor, color: 'Canvas' }),
          }}
          onClick={() => onSelect(monthDate)}
        >
          {index + 1}
        </button>
      ))}
    </div>
  );
}
