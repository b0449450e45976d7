import { changeOffers, transition } from './order-rules';
import { type OrderScope, type OrderStep, type Outcome, type Pair, together } from './outcomes';
import type { Role } from './vocabulary';

/** Accepted orders stay as they are, so whoever is left holding one is told. */
function partyLeft(scope: OrderScope, to: Role): OrderStep {
  return { scope, from: 'accepted', notice: { type: 'party_left', to } };
}

/** Deleting an account settles what is pending and erases what its owner wrote. */
export function decideDeparture(userId: string, role: Role | null): Outcome {
  if (role === null) return {};
  if (role === 'farmer') {
    const scope = { farmerId: userId };
    return together(changeOffers(scope, { status: 'closed', note: null, label: null }), {
      orders: [{ scope, change: { rejectNote: null } }, partyLeft(scope, 'wholesaler')],
    });
  }
  const scope = { buyerId: userId };
  return {
    orders: [transition('cancel', scope), { scope, change: { message: null } }, partyLeft(scope, 'farmer')],
  };
}

/** How each role ends a pending order. */
const TURNS_DOWN = { farmer: 'reject', wholesaler: 'cancel' } as const;

/** The pair's pending orders end as if by the blocker's hand, so nothing tells the other of the block. */
export function decideBlock(pair: Pair, blocker: Role): Outcome {
  return { orders: [transition(TURNS_DOWN[blocker], pair)] };
}

/** It erases nothing, and accepted orders stay. */
export function decideSuspension(userId: string, role: Role | null): Outcome {
  if (role === null) return {};
  if (role === 'wholesaler') return { orders: [transition('cancel', { buyerId: userId })] };
  const scope = { farmerId: userId };
  return {
    offers: [{ scope, from: 'active', change: { status: 'paused' } }],
    orders: [transition('reject', scope)],
  };
}
