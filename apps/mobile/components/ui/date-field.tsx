import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { today } from '@/lib/device/plain-date';
import { DateInput } from './date-input';
import { type BoundFieldProps, Field } from './field';

export function DateField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <Field label={props.label} problem={fieldState.error?.message} formRef={field.ref}>
      <DateInput
        label={props.label}
        value={field.value}
        earliest={today()}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        locked={props.locked}
      />
    </Field>
  );
}
