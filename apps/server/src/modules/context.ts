import type { Role } from '@poultry-market/domain';
import type { changeMarks } from '../db/schema';
import type { Store } from '../db/store';

/** Who is calling, as the database has it at this call. */
export interface Caller {
  readonly userId: string;
  readonly sessionId: string;
  readonly role: Role | null;
  /** When the access token lapses, in milliseconds since 1970. */
  readonly expiresAt: number;
}

export interface Trader {
  readonly userId: string;
  readonly role: Role;
}

/** Something that a user can see has changed. */
export type Mark = Pick<typeof changeMarks.$inferSelect, 'userId' | 'kind' | 'subjectId'>;

/** What the services work with. */
export interface Market {
  readonly store: Store;
  /** Tells the user of each mark, on any server. Called after the commit. */
  announce(marks: readonly Mark[]): void;
}
