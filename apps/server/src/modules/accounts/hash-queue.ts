import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../api-error';

/** Half of Node's worker threads, which leaves the rest to compress replies and serve files. */
const AT_ONCE = 2;
const MOST_WAITING = 200;

const everyone = pLimit(AT_ONCE);
const lines = new Map<string, { queue: LimitFunction; length: number }>();

function join<Result>(queue: LimitFunction, work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= MOST_WAITING) throw new ApiError('rate_limited', { retryAfterSeconds: 5 });
  return queue(work);
}

/** A caller, which is an address or a user, first waits in a line of its own, so its flood keeps nobody else out. */
export async function inTurn<Result>(caller: string, work: () => Promise<Result>): Promise<Result> {
  const line = lines.get(caller) ?? { queue: pLimit(AT_ONCE), length: 0 };
  lines.set(caller, line);
  line.length++;
  try {
    return await join(line.queue, () => join(everyone, work));
  } finally {
    if (--line.length === 0) lines.delete(caller);
  }
}
