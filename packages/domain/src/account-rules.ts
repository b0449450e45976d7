import { changeOffers, transition } from './order-rules';
import { type OrderScope, type OrderStep, type Outcome, together } from './outcomes';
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
