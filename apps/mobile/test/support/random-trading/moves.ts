// What traders do. A move may be refused, as a real one may.
import {
  type Notification,
  type Offer,
  type Order,
  type OrderAction,
  READY_REASONS,
  type RegionCode,
  type Role,
  SCALE_TYPES,
} from '@poultry-market/domain';
import { offerTerms, type Trader } from '../market';
import type { Dice } from './dice';

export interface Write {
  method: 'POST' | 'PUT' | 'PATCH';
  path: string;
  body?: object;
  /** The kind of row that it answers with. */
  table?: 'offers' | 'orders';
}

export interface Turn {
  dice: Dice;
  trader: Trader;
  /** The server is shared with other tests, so this market keeps to a region of its own. */
  region: RegionCode;
}

interface Move {
  by?: Role;
  weight: number;
  /** Undefined when there is nothing to act on. */
  write(turn: Turn): Promise<Write | undefined>;
}

// Few values, so that a change is often changed back.
const terms = (dice: Dice) => ({
  avgWeightKg: dice.pick(['1.60', '2.20', '2.80']),
  pricePerKgMad: dice.pick(['9.50', '14.50', '15.00']),
  scaleType: dice.pick(SCALE_TYPES),
  totalKg: dice.pick([300, 400, 2000]),
  label: dice.pick([null, 'House 1', 'House 2']),
  note: dice.pick([null, 'Second gate']),
});

const onOrder =
  (action: OrderAction, status: string, body?: (dice: Dice) => object): Move['write'] =>
  async ({ dice, trader }) => {
    const order = dice.pick(await trader.all<Order>('/orders', { status }));
    return (
      order && { method: 'POST', path: `/orders/${order.id}/${action}`, body: body?.(dice), table: 'orders' }
    );
  };

const onOffer =
  (status: string, patch: (dice: Dice) => object): Move['write'] =>
  async ({ dice, trader }) => {
    const offers = await trader.all<Offer>('/me/offers', { status });
    // The newest few, which is where the orders go.
    const offer = dice.pick(offers.slice(0, 3));
    return offer && { method: 'PATCH', path: `/offers/${offer.id}`, body: patch(dice), table: 'offers' };
  };

const onUnread =
  (write: (row: Notification) => Pick<Write, 'path' | 'body'>): Move['write'] =>
  async ({ dice, trader }) => {
    const row = dice.pick((await trader.all<Notification>('/notifications')).filter(({ read }) => !read));
    return row && { method: 'POST', ...write(row) };
  };

export const MOVES = {
  post: {
    by: 'farmer',
    weight: 7,
    write: async ({ dice, region }) => ({
      method: 'POST',
      path: '/offers',
      body: offerTerms({ ...terms(dice), region }),
      table: 'offers',
    }),
  },
  'change terms': {
    by: 'farmer',
    weight: 3,
    write: onOffer('active', (dice) => ({ ...terms(dice), rejectPending: dice.pick([true, undefined]) })),
  },
  'move date': {
    by: 'farmer',
    weight: 3,
    write: onOffer('active', (dice) => ({
      availableFrom: new Date(Date.now() + dice.below(2) * 86_400_000).toISOString().slice(0, 10),
    })),
  },
  pause: { by: 'farmer', weight: 2, write: onOffer('active', () => ({ status: 'paused' })) },
  resume: { by: 'farmer', weight: 2, write: onOffer('paused', () => ({ status: 'active' })) },
  close: { by: 'farmer', weight: 3, write: onOffer('active', () => ({ status: 'closed' })) },
  accept: { by: 'farmer', weight: 7, write: onOrder('accept', 'pending') },
  reject: {
    by: 'farmer',
    weight: 4,
    write: onOrder('reject', 'pending', (dice) => ({
      reasonCode: dice.pick(READY_REASONS),
      reason: dice.pick([undefined, 'Not this week']),
    })),
  },
  complete: {
    by: 'farmer',
    weight: 4,
    write: onOrder('complete', 'accepted', (dice) => ({ loadedKg: dice.pick([undefined, 0, 104, 290]) })),
  },
  'correct a weight': {
    by: 'farmer',
    weight: 3,
    async write({ dice, trader }) {
      const order = dice.pick(await trader.all<Order>('/orders', { status: 'completed' }));
      const body = { loadedKg: dice.pick([0, 96, 290]) };
      return order && { method: 'PUT', path: `/orders/${order.id}/loaded-kg`, body, table: 'orders' };
    },
  },
  order: {
    by: 'wholesaler',
    weight: 26,
    async write({ dice, trader, region }) {
      const offer = dice.pick((await trader.all<Offer>('/offers', { region })).slice(0, 6));
      if (!offer) return undefined;
      const requestedKg = dice.pick([100, 100, 200, offer.remainingKg]);
      const body = { offerId: offer.id, requestedKg, message: dice.pick([null, 'At dawn']) };
      return { method: 'POST', path: '/orders', body, table: 'orders' };
    },
  },
  cancel: { by: 'wholesaler', weight: 4, write: onOrder('cancel', 'pending') },
  'edit profile': {
    weight: 6,
    write: async ({ dice }) => ({
      method: 'PUT',
      path: '/me',
      body: {
        displayName: dice.pick(['Aicha', 'Brahim']),
        region: dice.pick(['MA-09', 'MA-06']),
        phone: dice.pick(['+212612345678', '+212698765432']),
      },
    }),
  },
  'read one': { weight: 3, write: onUnread(({ id }) => ({ path: `/notifications/${id}/read` })) },
  'read an order': {
    weight: 2,
    write: onUnread(({ orderId }) => ({ path: '/notifications/read', body: { orderId } })),
  },
  'read all': { weight: 1, write: onUnread(() => ({ path: '/notifications/read' })) },
} satisfies Record<string, Move>;
