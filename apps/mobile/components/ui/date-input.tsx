import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import { fromPlainDate, toPlainDate } from '@/lib/device/plain-date';
import type { DateInputProps } from './date-input-types';
import { PickerBox } from './field';
import { Calendar } from './icons';

export function DateInput({ value, earliest, onChange, ...box }: DateInputProps): ReactElement {
  const words = useWords();
  const theme = useTheme();
  const [inline, setInline] = useState(false);

  const picker = {
    mode: 'date',
    value: fromPlainDate(value < earliest ? earliest : value),
    minimumDate: fromPlainDate(earliest),
    onChange: (event: DateTimePickerEvent, date?: Date): void => {
      setInline(false);
      if (event.type === 'set' && date) onChange(toPlainDate(date));
    },
  } as const;

  function open(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setInline(!inline);
  }

  return (
    <>
      <PickerBox {...box} value={words.date(value)} icon={Calendar} onPress={open} />
      {inline && (
        <DateTimePicker
          {...picker}
          display="inline"
          locale={`${words.language}-MA`}
          themeVariant={theme.name}
          accentColor={theme.colors.primary}
        />
      )}
    </>
  );
}
