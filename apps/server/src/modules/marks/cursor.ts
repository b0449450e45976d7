// A cursor is a snapshot of the database: it says which transactions an answer has seen.
import { digest } from '../digest';

/** How long a cursor is good for. Every answer brings a new one. */
export const CURSOR_HOURS = 7 * 24;

/** The transactions seen are those before `nextXid`, but for the running ones. */
export interface Horizon {
  readonly nextXid: number;
  readonly runningXids: readonly number[];
  /** The first that was not seen. */
  readonly oldestXid: number;
}

export interface Cursor extends Horizon {
  readonly seal: string;
  readonly figures: string;
  readonly hour: number;
}

/** The database at one statement. */
export interface Moment {
  readonly life: string;
  /** As PostgreSQL writes it: "oldest:next:running,running". */
  readonly snapshot: string;
  /** Hours since 1970. */
  readonly hour: number;
}

const RADIX = 36;
const SEAL_LENGTH = 8;
const CURSOR = new RegExp(`^([\\w-]{${SEAL_LENGTH}})\\.([0-9a-z]{1,10}(?:\\.[0-9a-z]{1,10})+)$`);

/** Ties a cursor to one user and one life of the database. It guards against mix-ups, and is no secret. */
function sealOf(userId: string, life: string, figures: string): string {
  return digest(`${userId} ${life} ${figures}`).slice(0, SEAL_LENGTH);
}

export function cursorAt({ life, snapshot, hour }: Moment, userId: string): string {
  const [, nextXid = 0, ...runningXids] = snapshot.split(/[:,]/).filter(Boolean).map(Number);
  const figures = [hour, nextXid, ...runningXids.map((xid) => nextXid - xid)]
    .map((figure) => figure.toString(RADIX))
    .join('.');
  return `${sealOf(userId, life, figures)}.${figures}`;
}

/** Text that is no cursor gives one that never holds. */
export function readCursor(text = ''): Cursor {
  const [, seal = '', figures = '0.0'] = CURSOR.exec(text) ?? [];
  const [hour = 0, nextXid = 0, ...distances] = figures.split('.').map((figure) => parseInt(figure, RADIX));
  const runningXids = distances.map((distance) => nextXid - distance);
  return { seal, figures, hour, nextXid, runningXids, oldestXid: Math.min(nextXid, ...runningXids) };
}

/** Whether the marks since the cursor still tell all that has changed. */
export function holdsAt({ life, hour }: Moment, cursor: Cursor, userId: string): boolean {
  return cursor.seal === sealOf(userId, life, cursor.figures) && hour - cursor.hour <= CURSOR_HOURS;
}
