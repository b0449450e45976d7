import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { raiseShield } from '@/lib/device/tap-shield';
import type { Submission } from './submission';

/** For what needs no session and is safe to repeat, such as signing in. Anything else is a `useWrite`. */
export function useAttempt<Input = void>(act: (input: Input) => Promise<unknown>): Submission<Input> {
  // State would be a render too late to stop the second tap of a double tap.
  const running = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) =>
      act(input).finally(() => {
        running.current = false;
      }),
  });

  function submit(input: Input): void {
    if (running.current) return;
    running.current = true;
    raiseShield();
    mutate(input);
  }
  return {
    submit,
    state: isPending ? 'sending' : error ? 'refused' : 'idle',
    error,
    canRetry: false,
    clear: () => void (running.current || reset()),
  };
}
