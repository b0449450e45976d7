import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  type UseFormSetFocus,
  type UseFormSetValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/lib/api/failures';
import { IDLE, isBusy, type Progress, type Submission } from './submission';

interface FormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  initial: Values;
  /** Fields that the user has not touched keep up with `initial`. */
  follows?: boolean;
  /** What the schema depends on. When it moves, a form that was submitted is checked again. */
  checkedAgainst?: number | string;
  save: (output: Output) => void;
  /** Of what `save` starts. */
  progress?: Progress;
}

export interface SchemaForm<Values extends FieldValues, Output> extends Submission {
  control: Control<Values, unknown, Output>;
  setValue: UseFormSetValue<Values>;
  setFocus: UseFormSetFocus<Values>;
  dirty: boolean;
  locked: boolean;
}

function problemsIn(error: Error | null, fields: object): [field: string, problem: string][] {
  const problems = error instanceof ApiError ? { ...error.fields, ...error.fieldCodes } : {};
  return Object.entries(problems).filter(([field]) => field in fields);
}

/** A form checked by a domain schema. What the server says of a field shows at that field. */
export function useSchemaForm<Values extends FieldValues, Output>(
  options: FormOptions<Values, Output>,
): SchemaForm<Values, Output> {
  const { schema, initial, save, checkedAgainst, progress = IDLE } = options;
  const { control, setValue, setFocus, setError, clearErrors, trigger, subscribe, handleSubmit, formState } =
    useForm<Values, unknown, Output>({
      resolver: zodResolver(schema),
      defaultValues: initial as DefaultValues<Values>,
      values: options.follows ? initial : undefined,
      resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    });
  const { error, draft } = progress;
  const locked = isBusy(progress);
  const { isSubmitted, dirtyFields, errors } = formState;
  // What the server said of a field has no type, and the schema cannot tell when it is mended.
  const faulty = Object.keys(errors).filter((field) => errors[field]?.type) as Path<Values>[];

  const latest = useRef({ initial, progress, faulty, checkable: false });
  useEffect(() => {
    latest.current = { initial, progress, faulty, checkable: isSubmitted && !locked };
  });

  useEffect(() => {
    for (const [field, value] of Object.entries(draft ?? {})) {
      const text = String(value ?? '') as PathValue<Values, Path<Values>>;
      if (field in latest.current.initial) setValue(field as Path<Values>, text, { shouldDirty: true });
    }
    return subscribe({
      formState: { values: true },
      callback({ name }) {
        if (!name) return;
        latest.current.progress.clear();
        // One field's error may have its cause in another.
        const faulty = latest.current.faulty.filter((field) => field !== name);
        if (faulty.length > 0) void trigger(faulty);
      },
    });
  }, [draft, setValue, subscribe, trigger]);

  useEffect(() => {
    problemsIn(error, latest.current.initial).forEach(([field, message], index) =>
      setError(field as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    const wait = error instanceof ApiError ? error.retryAfterSeconds : undefined;
    const timer = wait ? setTimeout(() => latest.current.progress.clear(), wait * 1000) : undefined;
    return () => clearTimeout(timer);
  }, [error, setError]);

  const refusedNow = progress.state === 'refused' && problemsIn(error, initial).length === 0;
  useEffect(() => {
    if (latest.current.checkable && checkedAgainst !== undefined)
      void trigger(undefined, { shouldFocus: refusedNow });
  }, [checkedAgainst, refusedNow, trigger]);

  return {
    ...progress,
    control,
    setValue,
    setFocus,
    submit: () => void (locked || handleSubmit(save)()),
    error: refusedNow ? error : null,
    clear() {
      clearErrors();
      progress.clear();
    },
    dirty: Object.keys(dirtyFields).length > 0,
    locked,
  };
}
