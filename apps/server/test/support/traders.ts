// A typed client of the API, the same over injected requests and over real HTTP.
import { randomInt, randomUUID } from 'node:crypto';
import type {
  ChangesReply,
  ErrorBody,
  InboxPage,
  Offer,
  Order,
  OrderAction,
  OrderStatus,
  Page,
  Role,
  Session,
  Settled,
} from '@poultry-market/domain';
import type { FastifyInstance } from 'fastify';

export const PASSWORD = 'three hens in the yard';
export const UNKNOWN_ID = '5d1f0c52-7a43-4be1-9d0e-3c8a6b2f9e17';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Headers = Record<string, string>;
type Fields = Record<string, unknown>;

/** `path` is relative to /api. */
export type Transport = (
  method: Method,
  path: string,
  headers: Headers,
  payload?: string,
) => Promise<{ status: number; headers: Record<string, unknown>; text: string }>;

export interface Reply<Body = unknown> {
  status: number;
  headers: Record<string, unknown>;
  text: string;
  body: Body & Partial<ErrorBody>;
  /** Such as "200" or "409 already_pending". */
  answer: string;
}

/** The address is only a label on the injected request. */
export function overInject(app: FastifyInstance, remoteAddress?: string): Transport {
  return async (method, path, headers, payload) => {
    const response = await app.inject({ method, url: `/api${path}`, headers, payload, remoteAddress });
    return { status: response.statusCode, headers: response.headers, text: response.body };
  };
}

export function overHttp(origin: string): Transport {
  return async (method, path, headers, body) => {
    const response = await fetch(`${origin}/api${path}`, { method, headers, body });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      text: await response.text(),
    };
  };
}

/** The body of a reply that must be a success. */
export async function ok<Body>(request: Promise<Reply<Body>>): Promise<Body> {
  const reply = await request;
  if (reply.status >= 300) throw new Error(`Expected success, got ${reply.status} ${reply.text}`);
  return reply.body;
}

export const answerOf = async (request: Promise<Reply>) => (await request).answer;
export const dayFromNow = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
export const newEmail = () => `${randomUUID()}@example.com`;
export const newPhone = () => `+2126${randomInt(10_000_000, 100_000_000)}`;
export const withKey = (key: string): Headers => ({ 'idempotency-key': key });

export const offerTerms = (fields: Fields = {}) => ({
  avgWeightKg: '2.20',
  totalKg: 3000,
  scaleType: 'public_weighbridge',
  pricePerKgMad: '14.50',
  region: 'MA-09',
  availableFrom: dayFromNow(2),
  ...fields,
});

/** Someone calling the API. Methods that give a Reply never throw for a refusal; the others do. */
export class Client {
  constructor(
    readonly transport: Transport,
    readonly token?: string,
  ) {}

  async send<Body = unknown>(
    method: Method,
    path: string,
    body?: unknown,
    headers: Headers = {},
  ): Promise<Reply<Body>> {
    return this.sendRaw(method, path, JSON.stringify(body), headers);
  }

  async sendRaw<Body = unknown>(method: Method, path: string, payload?: string, headers: Headers = {}) {
    const all = {
      ...(this.token !== undefined && { authorization: `Bearer ${this.token}` }),
      ...(payload !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    };
    const reply = await this.transport(method, path, all, payload);
    const body: Reply<Body>['body'] = reply.text === '' ? undefined : JSON.parse(reply.text);
    return {
      ...reply,
      body,
      answer: reply.status < 400 ? `${reply.status}` : `${reply.status} ${body.code}`,
    };
  }

  get<Body = unknown>(path: string) {
    return this.send<Body>('GET', path);
  }

  read<Body>(path: string) {
    return ok(this.get<Body>(path));
  }

  /** Every row of a list, page by page. */
  async all<Item>(path: string, limit = 100) {
    const items: Item[] = [];
    const first = `${path}${path.includes('?') ? '&' : '?'}limit=${limit}`;
    for (let next: string | null = first; next !== null;) {
      const page: Page<Item> = await this.read(next);
      items.push(...page.items);
      next = page.nextCursor && `${first}&cursor=${encodeURIComponent(page.nextCursor)}`;
    }
    return items;
  }

  register(identifier: unknown, password: unknown = PASSWORD) {
    return this.send<Session>('POST', '/auth/register', { identifier, password });
  }

  login(identifier: unknown, password: unknown = PASSWORD, deviceId?: string) {
    return this.send<Session>('POST', '/auth/login', { identifier, password, deviceId });
  }

  refresh(refreshToken: unknown) {
    return this.send<Session>('POST', '/auth/refresh', { refreshToken });
  }

  settle(key: string) {
    return this.send<Settled | undefined>('DELETE', `/requests/${encodeURIComponent(key)}`);
  }
}

export class Trader extends Client {
  constructor(
    transport: Transport,
    public session: Session,
  ) {
    super(transport, session.accessToken);
  }

  get me() {
    return this.session.user;
  }

  get id() {
    return this.me.id;
  }

  /** The same person, calling another server. */
  on(transport: Transport) {
    return new Trader(transport, this.session);
  }

  async onboard(role: Role, fields: Fields = {}) {
    const profile = { displayName: `A ${role}`, role, region: 'MA-09', phone: newPhone(), ...fields };
    this.session = { ...this.session, user: await ok(this.send<Session['user']>('PUT', '/me', profile)) };
    return this;
  }

  tryOffer(fields?: Fields, headers?: Headers) {
    return this.send<Offer>('POST', '/offers', offerTerms(fields), headers);
  }

  offer(fields?: Fields) {
    return ok(this.tryOffer(fields));
  }

  edit(offer: { id: string }, patch?: Fields, headers?: Headers) {
    return this.send<Offer>('PATCH', `/offers/${offer.id}`, patch, headers);
  }

  tryOrder(offer: { id: string }, requestedKg: unknown, fields?: Fields, headers?: Headers) {
    return this.send<Order>('POST', '/orders', { offerId: offer.id, requestedKg, ...fields }, headers);
  }

  order(offer: { id: string }, requestedKg: number, fields?: Fields) {
    return ok(this.tryOrder(offer, requestedKg, fields));
  }

  act(order: { id: string }, action: OrderAction, body?: Fields, headers?: Headers) {
    return this.send<Order>('POST', `/orders/${order.id}/${action}`, body, headers);
  }

  weigh(order: { id: string }, loadedKg: unknown, headers?: Headers) {
    return this.send<Order>('PUT', `/orders/${order.id}/loaded-kg`, { loadedKg }, headers);
  }

  confirm(offer: { id: string }, headers?: Headers) {
    return this.send<Offer>('POST', `/offers/${offer.id}/confirm`, undefined, headers);
  }

  block(other: { id: string }) {
    return this.send('PUT', `/me/blocks/${other.id}`);
  }

  unblock(other: { id: string }) {
    return this.send('DELETE', `/me/blocks/${other.id}`);
  }

  report(fields: Fields) {
    return this.send('POST', '/reports', { reason: 'fake', ...fields });
  }

  readOffer(offer: { id: string }) {
    return this.read<Offer>(`/offers/${offer.id}`);
  }

  readOrder(order: { id: string }) {
    return this.read<Order>(`/orders/${order.id}`);
  }

  changes(since?: string) {
    return this.read<ChangesReply>(
      `/me/changes${since === undefined ? '' : `?${new URLSearchParams({ since })}`}`,
    );
  }

  inbox() {
    return this.read<InboxPage>('/notifications?limit=100');
  }

  /** The types of this user's notifications about the order, newest first. */
  async toldOf(order: { id: string }) {
    return (await this.inbox()).items.filter((item) => item.orderId === order.id).map((item) => item.type);
  }
}

/** A new account through the real routes, onboarded if a role is given. */
export async function signUp(transport: Transport, role?: Role, identifier = newEmail()) {
  const trader = new Trader(transport, await ok(new Client(transport).register(identifier)));
  return role ? trader.onboard(role) : trader;
}

const STEPS_TO = {
  pending: [],
  accepted: ['accept'],
  rejected: ['reject'],
  cancelled: ['cancel'],
  completed: ['accept', 'complete'],
} as const satisfies Record<OrderStatus, OrderAction[]>;

/** An order of 100 kg on a new offer, brought to the status. */
export async function orderIn(status: OrderStatus, farmer: Trader, buyer: Trader, fields?: Fields) {
  let order = await buyer.order(await farmer.offer(), 100, fields);
  for (const action of STEPS_TO[status])
    order = await ok((action === 'cancel' ? buyer : farmer).act(order, action));
  return order;
}
