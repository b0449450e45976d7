import type { Groups } from '@poultry-market/domain';
import type { Store } from '../../db/store';
import { findTypicalPrices, groupActiveOffers } from './queries';

/** Counted from when the count began. The contract allows 10 s. */
const OLDEST_MS = 8000;

/** An answer is reused for this many times what it took to compute. */
const REUSE_FACTOR = 50;

/** A small market's groups are all but live, and a large market's cost a bounded share of the database's time. */
export function createGroupReader(store: Store): () => Promise<Groups> {
  let groups: Promise<Groups> | undefined;
  let staleAt = 0;

  async function count(): Promise<Groups> {
    const began = performance.now();
    staleAt = began + OLDEST_MS;
    try {
      const [items, typicalPrices] = await Promise.all([
        groupActiveOffers(store, {}),
        findTypicalPrices(store, {}),
      ]);
      staleAt = began + Math.min((performance.now() - began) * REUSE_FACTOR, OLDEST_MS);
      return { items, typicalPrices };
    } catch (error) {
      staleAt = 0;
      throw error;
    }
  }

  return () => {
    if (!groups || performance.now() >= staleAt) groups = count();
    return groups;
  };
}
