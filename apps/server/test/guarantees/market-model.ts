// A second, deliberately naive statement of the marketplace. It imports nothing from the product,
// and stores no stock or count: each is worked out from the orders whenever it is asked for.

export interface Profile {
  displayName: string;
  region: string;
  phone: string;
}

export interface Notice {
  type: string;
  offer: ModelOffer;
  order?: ModelOrder;
  loadedKg?: number;
  availableFrom?: string;
  read: boolean;
}

export interface ModelUser extends Profile {
  id: string;
  role: 'farmer' | 'wholesaler';
  deleted: boolean;
  inbox: Notice[];
  keys: Map<string, 'abandoned' | { sent: string; subject: ModelOffer | ModelOrder | null }>;
}

export interface Terms {
  pricePerKgMad: string;
  avgWeightKg: string;
  scaleType: string;
  region: string;
}

export interface OfferFields extends Terms {
  totalKg: number;
  availableFrom: string;
  note: string | null;
  label: string | null;
}

export interface ModelOffer extends OfferFields {
  /** Learnt from the server. */
  id?: string;
  farmer: ModelUser;
  status: string;
  termsVersion: number;
  orders: ModelOrder[];
  daysUnconfirmed: number;
}

export interface ModelOrder {
  id?: string;
  offer: ModelOffer;
  buyer: ModelUser;
  /** The offer's fields when it was ordered. */
  agreed: OfferFields;
  requestedKg: number;
  message: string | null;
  status: string;
  pickupAt: string | null;
  loadedKg: number | null;
  daysCompleted: number;
  history: { type: string; loadedKg: number | null }[];
  rejectPriceMad: string | null;
  rejectCode: string | null;
  rejectNote: string | null;
}

export interface OrderRequest {
  requestedKg: number;
  message: string | null;
  pickupAt: string | null;
  termsVersion?: number;
  availableFrom?: string;
}

export type Action = 'accept' | 'reject' | 'cancel' | 'complete';
/** An error code, or what the reply is about. */
export type Outcome = string | ModelOffer | ModelOrder | null;

const TERMS = ['pricePerKgMad', 'avgWeightKg', 'scaleType', 'region'] as const;

export const sumKg = (orders: ModelOrder[]) =>
  orders.reduce((sum, order) => sum + (order.loadedKg ?? order.requestedKg), 0);
export const isDeal = (order: ModelOrder) => order.status === 'accepted' || order.status === 'completed';
export const pendingOn = (offer: ModelOffer) => offer.orders.filter((order) => order.status === 'pending');
export const soldKg = (offer: ModelOffer) => sumKg(offer.orders.filter(isDeal));
export const remainingKg = (offer: ModelOffer) => Math.max(0, offer.totalKg - soldKg(offer));

export const otherParty = (user: ModelUser, { buyer, offer }: ModelOrder) =>
  user === buyer ? offer.farmer : buyer;

function tell(user: ModelUser, type: string, order: ModelOrder, news: Partial<Notice> = {}) {
  if (!user.deleted) user.inbox.push({ type, order, offer: order.offer, ...news, read: false });
}

function move(order: ModelOrder, status: string) {
  order.status = status;
  order.history.push({ type: status, loadedKg: order.loadedKg });
}

function decide(order: ModelOrder, status: 'accepted' | 'rejected' | 'cancelled') {
  move(order, status);
  tell(status === 'cancelled' ? order.offer.farmer : order.buyer, `order_${status}`, order);
}

function close(offer: ModelOffer, rejectCode: string) {
  offer.status = 'closed';
  for (const order of pendingOn(offer)) decide(Object.assign(order, { rejectCode }), 'rejected');
}

function followWeight(order: ModelOrder, loadedKg: number) {
  tell(order.buyer, 'order_weighed', order, { loadedKg });
  if (remainingKg(order.offer) === 0) close(order.offer, 'sold_out');
}

const isTooHeavy = (order: ModelOrder, kg: number) => kg > order.requestedKg * 2 + 100;

export interface Attempt {
  user: ModelUser;
  /** The only role that may make it. */
  role?: string;
  key?: string;
  /** What it does, if it gets past the door and is no repeat. */
  predict(): Outcome;
}

/** `sent` is the whole request, but for its key. */
export function outcomeOf({ user, role = user.role, key, predict }: Attempt, sent: string): Outcome {
  if (user.deleted) return 'unauthenticated';
  if (user.role !== role) return 'forbidden';
  if (key === undefined) return predict();

  const known = user.keys.get(key);
  if (known === 'abandoned') return 'request_abandoned';
  if (known) return known.sent === sent ? known.subject : 'idempotency_key_reused';
  const subject = predict();
  if (typeof subject !== 'string') user.keys.set(key, { sent, subject });
  return subject;
}

/** The body of the reply to settling a key. */
export function settle(user: ModelUser, key: string) {
  if (user.deleted) return { code: 'unauthenticated', accountDeleted: true };
  const known = user.keys.get(key) ?? 'abandoned';
  user.keys.set(key, known);
  if (known === 'abandoned') return undefined;
  const { subject } = known;
  if (!subject) return { kind: 'account', id: user.id };
  return { kind: 'buyer' in subject ? 'order' : 'offer', id: subject.id };
}

export class MarketModel {
  offers: ModelOffer[] = [];
  orders: ModelOrder[] = [];

  offersOf(user: ModelUser) {
    return this.offers.filter(({ farmer }) => farmer === user);
  }

  ordersOf(user: ModelUser) {
    return this.orders.filter(({ buyer, offer }) => buyer === user || offer.farmer === user);
  }

  post(farmer: ModelUser, fields: OfferFields): Outcome {
    const offer = { ...fields, farmer, status: 'active', termsVersion: 1, orders: [], daysUnconfirmed: 0 };
    this.offers.push(offer);
    return offer;
  }

  edit(
    user: ModelUser,
    offer: ModelOffer,
    asked: Partial<OfferFields> & {
      status?: string;
      remainingKg?: number;
      rejectPending?: boolean;
      rejectOnly?: string[];
    },
  ): Outcome {
    if (offer.farmer !== user) return 'not_found';
    const { remainingKg: left, rejectPending, rejectOnly, ...patch } = asked;
    if (left !== undefined) patch.totalKg = soldKg(offer) + left;
    if (patch.totalKg !== undefined && (patch.totalKg < 50 || patch.totalKg > 100_000))
      return 'invalid_input';
    if (offer.status === 'closed') return 'offer_closed';

    const edited = { ...offer, ...patch };
    const hasNewTerms = TERMS.some((term) => edited[term] !== offer[term]);
    const changed = (Object.keys(patch) as (keyof typeof patch)[]).filter(
      (field) => edited[field] !== offer[field],
    );
    const pending = pendingOn(offer);
    const inTheWay = changed.every((field) => ['note', 'availableFrom', 'status'].includes(field))
      ? []
      : pending;
    if (inTheWay.some(({ id }) => !rejectPending || rejectOnly?.includes(id) === false))
      return 'offer_has_pending_orders';
    if (edited.totalKg < soldKg(offer)) return 'total_below_sold';

    for (const order of inTheWay) {
      order.rejectPriceMad = changed.includes('pricePerKgMad') ? edited.pricePerKgMad : null;
      order.rejectCode = order.rejectPriceMad ? 'price_moved' : 'terms_changed';
      decide(order, 'rejected');
    }
    Object.assign(offer, patch);
    if (changed.some((field) => field !== 'status' || offer.status === 'active')) offer.daysUnconfirmed = 0;
    if (hasNewTerms) offer.termsVersion += 1;
    if (offer.status === 'closed' || remainingKg(offer) === 0) close(offer, 'offer_closed');
    for (const order of changed.includes('availableFrom') ? offer.orders : []) {
      if (order.status === 'pending' || order.status === 'accepted')
        tell(order.buyer, 'order_date_moved', order, { availableFrom: offer.availableFrom });
    }
    return offer;
  }

  order(buyer: ModelUser, offer: ModelOffer, request: OrderRequest): Outcome {
    const { termsVersion = offer.termsVersion, availableFrom = offer.availableFrom, ...asked } = request;
    if (asked.pickupAt && asked.pickupAt < availableFrom) return 'invalid_input';
    if (offer.status !== 'active') return 'offer_not_active';
    if (termsVersion !== offer.termsVersion || availableFrom !== offer.availableFrom) return 'offer_changed';
    if (pendingOn(offer).some((order) => order.buyer === buyer)) return 'already_pending';
    if (asked.requestedKg > remainingKg(offer)) return 'not_enough_quantity';

    const undecided = {
      status: 'pending',
      history: [{ type: 'placed', loadedKg: null }],
      loadedKg: null,
      daysCompleted: 0,
      rejectCode: null,
      rejectNote: null,
      rejectPriceMad: null,
    };
    const order = { ...asked, ...undecided, offer, buyer, agreed: { ...offer } };
    offer.orders.push(order);
    this.orders.push(order);
    tell(offer.farmer, 'order_created', order);
    return order;
  }

  act(
    user: ModelUser,
    order: ModelOrder,
    action: Action,
    { reason = null, sellsOut, loadedKg }: { reason?: string | null; sellsOut?: boolean; loadedKg?: number },
  ): Outcome {
    if (user !== order.buyer && user !== order.offer.farmer) return 'not_found';
    if (isTooHeavy(order, loadedKg ?? 0)) return 'invalid_input';
    if (order.status !== (action === 'complete' ? 'accepted' : 'pending')) return 'invalid_transition';

    if (action === 'complete') move(Object.assign(order, { loadedKg: loadedKg ?? null }), 'completed');
    if (loadedKg !== undefined) followWeight(order, loadedKg);
    if (action === 'cancel') decide(order, 'cancelled');
    if (action === 'reject') decide(Object.assign(order, { rejectNote: reason }), 'rejected');
    if (action === 'accept') {
      if (order.requestedKg > remainingKg(order.offer)) return 'not_enough_quantity';
      if (order.requestedKg === remainingKg(order.offer) && sellsOut === false) return 'stock_changed';
      decide(order, 'accepted');
      order.offer.daysUnconfirmed = 0;
      if (remainingKg(order.offer) === 0) close(order.offer, 'sold_out');
    }
    return order;
  }

  weigh(user: ModelUser, order: ModelOrder, loadedKg: number): Outcome {
    if (user !== order.offer.farmer) return 'not_found';
    if (isTooHeavy(order, loadedKg)) return 'invalid_input';
    if (order.status !== 'completed' || order.daysCompleted > 2) return 'invalid_transition';
    if (order.loadedKg === loadedKg) return order;
    order.loadedKg = loadedKg;
    order.history.push({ type: 'weighed', loadedKg });
    followWeight(order, loadedKg);
    return order;
  }

  confirm(user: ModelUser, offer: ModelOffer): Outcome {
    if (offer.farmer !== user) return 'not_found';
    if (offer.status === 'closed') return 'offer_closed';
    offer.daysUnconfirmed = 0;
    return offer;
  }

  /** The calendar stands still, so only birds that were ready by `weekAgo` can be forgotten. */
  wait(days: number, weekAgo: string) {
    for (const order of this.orders) if (order.status === 'completed') order.daysCompleted += days;
    for (const offer of this.offers) {
      offer.daysUnconfirmed += days;
      if (offer.status !== 'active' || offer.daysUnconfirmed < 7 || offer.availableFrom > weekAgo) continue;
      offer.status = 'paused';
      offer.farmer.inbox.push({ type: 'offer_paused', offer, read: false });
    }
  }

  editProfile(user: ModelUser, profile: Partial<Profile>): Outcome {
    Object.assign(user, profile);
    return null;
  }

  markRead(user: ModelUser, isMeant: (notice: Notice) => boolean): Outcome {
    for (const notice of user.inbox.filter(isMeant)) notice.read = true;
    return null;
  }

  deleteAccount(user: ModelUser): Outcome {
    user.deleted = true;
    for (const order of this.ordersOf(user)) {
      if (order.status === 'accepted') tell(otherParty(user, order), 'party_left', order);
    }
    for (const offer of this.offersOf(user)) {
      close(offer, 'offer_closed');
      offer.note = null;
      offer.label = null;
      for (const order of offer.orders) order.rejectNote = null;
    }
    for (const order of this.orders.filter(({ buyer }) => buyer === user)) {
      if (order.status === 'pending') decide(order, 'cancelled');
      order.message = null;
    }
    return null;
  }
}
