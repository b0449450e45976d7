import type { Role } from '@poultry-market/domain';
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

export interface OrderParties {
  readonly id: string;
  readonly buyerId: string;
  readonly farmerId: string;
}

/** What the services work with. */
export interface Market {
  readonly store: Store;
  /** Tells both parties of each order, on any server, that it changed. Called after the commit. */
  announce(orders: readonly OrderParties[]): void;
}
