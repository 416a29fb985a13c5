import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DATE_FORMAT } from '@core/features/attributes';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { IconButton } from '@ui/IconButton';
import { Sheet } from '@ui/Sheet';
import { TextField, type TextFieldProps } from '@ui/TextField';
import { useColours, useScheme } from '@ui/theme';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A date that is typed, set to today with one tap, or picked from the phone's calendar. */
export function DateField(field: Props) {
  const { calendar } = useApp().platform;
  const look = { scheme: useScheme(), accent: useColours().accent };
  const [picked, setPicked] = useState<Date | null>(null);

  function take(day: Date): void {
    setPicked(null);
    field.onChangeText(dayjs(day).format(DATE_FORMAT));
  }

  function pick(): void {
    const typed = dayjs(field.value, DATE_FORMAT, true);
    const value = typed.isValid() ? typed.toDate() : new Date();
    Keyboard.dismiss();
    if ('open' in calendar) calendar.open({ value, onChange: take });
    else setPicked(value);
  }

  const buttons = (
    <>
      {!field.value && <Button kind="text" label="Today" onPress={() => take(new Date())} />}
      <IconButton icon="calendar-outline" label={`Calendar for ${field.label}`} onPress={pick} />
    </>
  );
  return (
    <>
      <TextField {...field} placeholder={DATE_FORMAT} control={buttons} />
      {picked && 'View' in calendar && (
        <Sheet
          title={field.label}
          footer={<Button large label="Use this date" onPress={() => take(picked)} />}
          onClose={() => setPicked(null)}
        >
          <calendar.View {...look} value={picked} onChange={setPicked} />
        </Sheet>
      )}
    </>
  );
}
