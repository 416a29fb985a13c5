import dayjs from 'dayjs';

import type { Calendar, CalendarProps } from '@platform/calendar';

function DateInput({ value, onChange, scheme }: CalendarProps) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={dayjs(value).format('YYYY-MM-DD')}
      onChange={({ target }) => target.value && onChange(dayjs(target.value).toDate())}
      style={{ colorScheme: scheme, fontSize: 20, padding: 12 }}
    />
  );
}

export const browserCalendar: Calendar = { View: DateInput };
