import type { Write } from '@/lib/writes/write';

/** How something that the user asked for is going, as its control shows it. */
export interface Progress {
  state: 'idle' | Write['state'];
  /** Why it was refused. */
  error: Error | null;
  /** It was asked for here, and did not get through. */
  canRetry: boolean;
  /** What an earlier visit sent without success. */
  draft?: object;
  /** Takes away a failure whose cause has gone. */
  clear: () => void;
}

export interface Submission<Input = void> extends Progress {
  submit: (input: Input) => void;
}

/** While it holds, what was sent can be neither changed nor sent again. */
export function isBusy({ state }: Pick<Progress, 'state'>): boolean {
  return state === 'sending' || state === 'unknown' || state === 'done';
}

export const IDLE: Progress = { state: 'idle', error: null, canRetry: false, clear: () => undefined };
