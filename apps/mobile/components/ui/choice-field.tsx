import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type Choice, Choices } from './choices';
import { type BoundFieldProps, Field, PickerBox } from './field';
import { ChevronDown } from './icons';
import { Sheet } from './sheet';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  choices: readonly Choice<string>[];
}

/** A few choices, all in view. When optional, a second tap takes the choice back. */
export function ChoiceField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output> & { optional?: boolean },
): ReactElement {
  const { field, fieldState } = useController(props);
  const choose = (value: string): void =>
    field.onChange(props.optional && value === field.value ? '' : value);
  return (
    <Field label={props.label} hint={props.hint} problem={fieldState.error?.message} formRef={field.ref}>
      <Choices
        label={props.label}
        choices={props.choices}
        selected={field.value}
        onSelect={choose}
        disabled={props.locked}
      />
    </Field>
  );
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selected: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** One tap chooses and closes. */
export function ChoiceSheet<Value extends string>({
  title,
  choices,
  selected,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  function choose(value: Value): void {
    onSelect(value);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Choices label={title} choices={choices} selected={selected} onSelect={choose} />
    </Sheet>
  );
}

/** Many choices, behind a sheet. */
export function PickerField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output> & { placeholder: string },
): ReactElement {
  const { label, choices } = props;
  const { field, fieldState } = useController(props);
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={props.hint} problem={fieldState.error?.message} formRef={field.ref}>
      <PickerBox
        label={label}
        value={choices.find((choice) => choice.value === field.value)?.label ?? props.placeholder}
        icon={ChevronDown}
        invalid={fieldState.invalid}
        locked={props.locked}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          choices={choices}
          selected={field.value}
          onSelect={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
