import { zodResolver } from '@hookform/resolvers/zod';
import { type RefObject, useState } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormSetFocus,
  type UseFormSetValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/lib/api/failures';
import { type Submission, useAttempt } from './use-attempt';

interface FormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  initial: Values;
  /** Fields that the user has not touched keep up with `initial`, which may first come from an old cache. */
  follows?: boolean;
  save: (output: Output) => Promise<unknown>;
  /** A save of unknown outcome. Submitting repeats it unchecked: the stock may have moved because of it. */
  unsettled?: Output | null;
}

export interface SchemaForm<Values extends FieldValues, Output> extends Submission {
  control: Control<Values, unknown, Output>;
  setValue: UseFormSetValue<Values>;
  setFocus: UseFormSetFocus<Values>;
  running: RefObject<boolean>;
  dirty: boolean;
  /** For a write that must be settled as it was sent before anything in it changes. */
  locked: boolean;
}

/** A form checked by a domain schema. What the server says of a field shows at that field. */
export function useSchemaForm<Values extends FieldValues, Output>(
  options: FormOptions<Values, Output>,
): SchemaForm<Values, Output> {
  const { schema, initial, save } = options;
  const { control, setValue, setFocus, setError, handleSubmit, formState } = useForm<Values, unknown, Output>(
    {
      resolver: zodResolver(schema),
      defaultValues: initial as DefaultValues<Values>,
      values: options.follows ? initial : undefined,
      resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    },
  );
  const [refusedFields, setRefusedFields] = useState(false);

  const attempt = useAttempt(async (output: Output) => {
    try {
      await save(output);
    } catch (error) {
      const problems =
        error instanceof ApiError ? Object.entries({ ...error.fields, ...error.fieldCodes }) : [];
      const ours = problems.filter(([field]) => field in initial);
      for (const [field, message] of ours)
        setError(field as Path<Values>, { message }, { shouldFocus: true });
      setRefusedFields(ours.length > 0);
      throw error;
    }
  });

  const repeat = options.unsettled ?? null;
  const unsettled = !attempt.busy && (repeat !== null || attempt.unsettled);
  return {
    control,
    setValue,
    setFocus,
    submit: () => (repeat === null ? void handleSubmit(attempt.submit)() : attempt.submit(repeat)),
    running: attempt.running,
    busy: attempt.busy,
    error: refusedFields ? null : attempt.error,
    unsettled,
    dirty: Object.keys(formState.dirtyFields).length > 0,
    locked: attempt.busy || unsettled,
  };
}
