import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '@/context/language';
import { fromPlainDate } from '@/lib/device/plain-date';
import type { DateInputProps } from './date-input-types';
import { fieldBox } from './field';
import { Icon } from './icon';
import { Calendar } from './icons';
import { Text } from './text';

/** The browser's own picker lies unseen over our words, since it would write the date in the browser's language. */
export function DateInput({
  label,
  value,
  earliest,
  onChange,
  invalid,
  locked,
}: DateInputProps): ReactElement {
  const words = useWords();
  const readable = !Number.isNaN(fromPlainDate(value).getTime());
  return (
    <View className={`${fieldBox({ invalid, locked })} gap-2 px-3 py-2`}>
      <Text aria-hidden className="flex-1">
        {readable ? words.date(value) : words.t('problems.date_invalid')}
      </Text>
      <Icon glyph={Calendar} color="muted-foreground" />
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={earliest}
        max="9999-12-31"
        disabled={locked}
        onChange={({ target }) => target.validity.rangeOverflow || onChange(target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        className="absolute -inset-px h-[calc(100%+2px)] w-[calc(100%+2px)] cursor-pointer opacity-0"
      />
    </View>
  );
}
