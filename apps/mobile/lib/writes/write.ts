import type { WriteKind } from './kinds';

/** A user has at most one write of a kind on a subject. */
export interface Slot {
  readonly kind: WriteKind;
  /** The id of the offer, order or user that it is made on, or empty. */
  readonly subject: string;
}

export interface Write extends Slot {
  /** Its idempotency key, by which the server can be asked what became of it. */
  readonly key: string;
  readonly body?: object;
  readonly madeAt: number;
  /** `unknown` had no answer, and becomes `done` or `unsent` once the server has been asked. */
  readonly state: 'sending' | 'unknown' | 'done' | 'refused' | 'unsent';
  /** Why it was refused. */
  readonly error?: Error;
  /** For a conflict: how its subject stood then. */
  readonly standing?: string;
  /** Once done: the offer or order that it made or changed. */
  readonly resultId?: string;
  readonly wasUnknown?: boolean;
}

export function isSameSlot(a: Slot, b: Slot): boolean {
  return a.kind === b.kind && a.subject === b.subject;
}

export function isUnderWay(write: Pick<Write, 'state'> | undefined): boolean {
  return write?.state === 'sending' || write?.state === 'unknown';
}
