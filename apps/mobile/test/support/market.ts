// Other people on other phones: these calls go straight to the server.
import type { Offer, Order, OrderAction, Page, Role, Session } from '@poultry-market/domain';
import { directFetch } from './link';

export const PASSWORD = 'three hens at dawn';

async function call<T>(method: string, path: string, body?: unknown, token?: string) {
  const response = await directFetch(`${process.env.EXPO_PUBLIC_API_URL}/api${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    const { status } = response;
    throw Object.assign(new Error(`${method} ${path} answered ${status}: ${text}`), { status });
  }
  return (text ? JSON.parse(text) : undefined) as T;
}

export const newCredentials = () => ({
  identifier: `${crypto.randomUUID()}@example.com`,
  password: PASSWORD,
});

export const withToken = (token: string) => ({
  call: <T>(method: string, path: string, body?: unknown) => call<T>(method, path, body, token),
  /** Every row of a list. */
  async all<Row>(path: string, query: Record<string, string | number | undefined> = {}) {
    const rows: Row[] = [];
    let cursor: string | undefined;
    do {
      const given = Object.entries({ ...query, cursor, limit: 100 }).filter(
        ([, value]) => value !== undefined,
      );
      const search = given.map((pair) => pair.join('=')).join('&');
      const page = await call<Page<Row>>('GET', `${path}?${search}`, undefined, token);
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return rows;
  },
});

export const offerTerms = (fields: object = {}) => ({
  avgWeightKg: '2.20',
  totalKg: 3000,
  scaleType: 'public_weighbridge',
  pricePerKgMad: '14.50',
  region: 'MA-09',
  availableFrom: new Date().toISOString().slice(0, 10),
  ...fields,
});

export async function newTrader(role: Role, displayName = role === 'farmer' ? 'Aicha' : 'Brahim') {
  const credentials = newCredentials();
  const trader = withToken((await call<Session>('POST', '/auth/register', credentials)).accessToken);
  const phone = role === 'farmer' ? '+212612345678' : '+212698765432';
  await trader.call('PUT', '/me', { displayName, role, region: 'MA-09', phone });
  return {
    ...trader,
    credentials,
    phone,
    postOffer: (fields: object = {}) => trader.call<Offer>('POST', '/offers', offerTerms(fields)),
    act: (order: Order, action: OrderAction, body?: object) =>
      trader.call<Order>('POST', `/orders/${order.id}/${action}`, body),
    order: (offer: Offer, requestedKg = 1000) =>
      trader.call<Order>('POST', '/orders', { offerId: offer.id, requestedKg }),
  };
}

export type Trader = Awaited<ReturnType<typeof newTrader>>;

export async function newMarket() {
  const [farmer, buyer] = await Promise.all([newTrader('farmer'), newTrader('wholesaler')]);
  return { farmer, buyer, offer: await farmer.postOffer() };
}

export type Market = Awaited<ReturnType<typeof newMarket>>;

/** Orders that were placed and cancelled, newest first. Each leaves the farmer two notifications. */
export async function addPastOrders({ buyer, offer }: Market, count: number) {
  const orders: Order[] = [];
  while (orders.length < count) orders.unshift(await buyer.act(await buyer.order(offer, 10), 'cancel'));
  return orders;
}

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);
