import { type FormText, type OrderRequest, pickupProblem, type PlainDate } from '@poultry-market/domain';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { useNow } from '@/context/clock';
import { useWords } from '@/context/language';
import { daysAfter, instantIn, LOADING_HOURS, nightOf } from '@/lib/device/nights';

interface PickupFieldProps {
  control: Control<FormText<OrderRequest>, unknown, OrderRequest>;
  availableFrom: PlainDate;
  locked: boolean;
}

/** The field holds nothing, a night that still lacks its hour, or an instant. */
export function PickupField({ control, availableFrom, locked }: PickupFieldProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'pickupAt' });
  const instant = field.value.includes('T') ? field.value : null;
  const night = instant ? nightOf(instant) : field.value;

  const hoursOf = (date: PlainDate): number[] =>
    LOADING_HOURS.filter((hour) => !pickupProblem(instantIn(date, hour), availableFrom, Date.now()));
  const tonight = nightOf(now);
  const soon = [tonight, daysAfter(tonight, 1)].filter((date) => hoursOf(date).length > 0);
  const [picking, setPicking] = useState(false);
  const another = night !== '' && (picking || !soon.includes(night));
  const laterNight = [daysAfter(tonight, 2), availableFrom].sort()[1] ?? availableFrom;

  /** A second tap takes the choice back. */
  function choose(date: PlainDate, isChosen: boolean, byCalendar: boolean): void {
    setPicking(byCalendar && !isChosen);
    field.onChange(isChosen ? '' : date);
  }

  return (
    <Field
      label={t('pickup.optional')}
      hint={instant && words.weekdayTime(instant)}
      problem={fieldState.error?.message}
      formRef={field.ref}
    >
      <View className="gap-2">
        <ChipRow>
          {soon.map((date) => {
            const chosen = !another && date === night;
            return (
              <Chip
                key={date}
                label={words.night(date, now)}
                selected={chosen}
                disabled={locked}
                onPress={() => choose(date, chosen, false)}
              />
            );
          })}
          <Chip
            label={t('pickup.anotherDay')}
            selected={another}
            disabled={locked}
            onPress={() => choose(laterNight, another, true)}
          />
        </ChipRow>
        {another && (
          <DateInput
            label={t('pickup.night')}
            value={night}
            earliest={tonight > availableFrom ? tonight : availableFrom}
            onChange={field.onChange}
            locked={locked}
          />
        )}
        {night !== '' && (
          <ChipRow>
            {hoursOf(night).map((hour) => {
              const at = instantIn(night, hour);
              return (
                <Chip
                  key={hour}
                  narrow
                  label={words.clock(at)}
                  selected={at === instant}
                  disabled={locked}
                  onPress={() => field.onChange(at)}
                />
              );
            })}
          </ChipRow>
        )}
      </View>
    </Field>
  );
}
