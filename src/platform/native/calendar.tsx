import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { Calendar, CalendarProps } from '@platform/calendar';

function Month({ value, onChange, scheme, accent }: CalendarProps) {
  return (
    <SystemPicker
      mode="date"
      display="inline"
      value={value}
      themeVariant={scheme}
      accentColor={accent}
      onValueChange={(_, day) => onChange(day)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const iosCalendar = { View: Month };

export const androidCalendar = {
  open: ({ value, onChange }) =>
    DateTimePickerAndroid.open({ mode: 'date', value, onValueChange: (_, day) => onChange(day) }),
} satisfies Calendar;

export const nativeCalendar: Calendar = Platform.OS === 'android' ? androidCalendar : iosCalendar;
