import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef } from 'react';
import { isOutcomeUnknown } from '@/lib/api/failures';

export interface Submission {
  submit: () => void;
  busy: boolean;
  error: Error | null;
  /** The last try may or may not have gone through, so the only way on is to try it again. */
  unsettled: boolean;
}

export interface Attempt<Input> extends Omit<Submission, 'submit'> {
  submit: (input: Input) => void;
  running: RefObject<boolean>;
}

/** Runs a write, one at a time. */
export function useAttempt<Input = void>(write: (input: Input) => Promise<unknown>): Attempt<Input> {
  // State would be a render too late to stop the second tap of a double tap.
  const running = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) =>
      write(input).finally(() => {
        running.current = false;
      }),
    // The input may be a password.
    gcTime: 0,
  });

  function submit(input: Input): void {
    if (running.current) return;
    running.current = true;
    mutate(input);
  }
  return { submit, running, busy: isPending, error, unsettled: isOutcomeUnknown(error) };
}
