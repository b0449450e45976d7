// Takes each step on the server and in the model, and compares the two.
import { randomUUID } from 'node:crypto';
import type { Counts, Notification } from '@poultry-market/domain';
import { expect } from 'vitest';
import type { StandIn } from '../support/stand-in';
import { type Reply, type Trader, withKey } from '../support/traders';
import {
  MarketModel,
  type ModelOffer,
  type ModelUser,
  type Outcome,
  remainingKg,
  soldKg,
} from './market-model';
import type { Step } from './model-steps';
import { offerSeenBy, orderSeenBy } from './model-views';

type User = ModelUser & { trader: Trader };

interface Request {
  user: User;
  send(): Promise<Reply>;
  predict(): Outcome;
}

const pick = <Item>(items: Item[], index: number): Item | undefined => items[index % items.length];
const codeOf = (outcome: Outcome) => (typeof outcome === 'string' ? outcome : 'done');

export class ModelRun {
  private model = new MarketModel();
  private users: User[] = [];
  private sent: Request[] = [];

  /** `met` gathers each kind of outcome, so that the test can tell that its steps reached them all. */
  constructor(
    private server: StandIn,
    private met: Set<string>,
  ) {}

  async join(role: User['role']) {
    const trader = await this.server[role]();
    this.users.push({ trader, role, phone: trader.me.phone!, deleted: false, inbox: [], keys: new Map() });
  }

  private requestFor(step: Step): Request | undefined {
    const { model } = this;
    const { kind, isWild, text } = step;
    const among = <Item>(items: Item[], index: number, fits: (item: Item) => boolean) =>
      pick(isWild ? items : items.filter(fits), index);
    const actor = (fits: (user: User) => boolean) => among(this.users, step.who, fits)!;
    const living = (role: string) => actor((user) => user.role === role && !user.deleted);
    const key = step.reusesKey ? 'reused' : randomUUID();

    if (kind === 'resend') return pick(this.sent.slice(-20), step.what);
    if (kind === 'leave') {
      const user = actor(({ deleted }) => !deleted);
      return {
        user,
        send: () => user.trader.send('DELETE', '/me'),
        predict: () => model.deleteAccount(user),
      };
    }
    if (kind === 'post') {
      const user = living('farmer');
      const send = () => user.trader.tryOffer(step.fields, withKey(key));
      return { user, send, predict: () => model.post(user, step.fields, key) };
    }

    if (kind === 'order' || kind === 'edit' || kind === 'status' || kind === 'correct') {
      const fits = (offer: ModelOffer) =>
        offer.status !== 'closed' && (kind !== 'correct' || soldKg(offer) >= 50);
      const offer = among(model.offers, step.what, fits);
      if (!offer) return undefined;
      const target = { id: offer.id! };
      if (kind === 'order') {
        const user = living('wholesaler');
        const requestedKg = Math.min(Math.ceil(remainingKg(offer) * step.share) || 1, 100_000);
        const termsVersion = { none: undefined, current: offer.termsVersion, first: 1 }[step.termsSeen];
        const request = { requestedKg, message: text, termsVersion };
        const send = () => user.trader.tryOrder(target, requestedKg, request, withKey(key));
        return { user, send, predict: () => model.order(user, offer, request, key) };
      }
      const user = actor((candidate) => candidate === offer.farmer);
      const patch = {
        edit: Object.fromEntries(step.edited.map((field) => [field, step.fields[field]])),
        status: { status: step.status },
        correct: { totalKg: Math.min(Math.max(50, soldKg(offer) + (step.who % 3) - 1), 100_000) },
      }[kind];
      return {
        user,
        send: () => user.trader.edit(target, patch),
        predict: () => model.edit(user, offer, patch),
      };
    }

    const from = kind === 'complete' ? 'accepted' : 'pending';
    const order = among(model.orders, step.what, ({ status }) => status === from);
    if (!order) return undefined;
    const user = actor((candidate) => candidate === (kind === 'cancel' ? order.buyer : order.offer.farmer));
    const send = () =>
      user.trader.act({ id: order.id! }, kind, kind === 'reject' ? { reason: text } : undefined);
    return { user, send, predict: () => model.act(user, order, kind, text) };
  }

  /** False when the market has nothing that the step could act on. */
  async take(step: Step) {
    const request = this.requestFor(step);
    if (!request) return false;
    this.sent.push(request);
    const { user } = request;
    const wasDeleted = user.deleted;
    if (step.delivery === 'dropped') {
      await request.send();
      request.predict();
    }
    const taps = Array.from({ length: step.delivery === 'double tap' ? 2 : 1 });
    const replies = await Promise.all(taps.map(() => request.send()));
    const outcomes = taps.map(() => request.predict());

    const codes = replies.map(({ status, body }) => (status < 300 ? 'done' : body.code));
    expect(codes.sort()).toEqual(outcomes.map(codeOf).sort());
    for (const outcome of outcomes) this.met.add(codeOf(outcome));

    const subject = outcomes.find((outcome) => typeof outcome === 'object');
    for (const { body } of replies.filter(({ status }) => status < 300)) {
      if (!subject) continue;
      subject.id ??= (body as { id: string }).id;
      expect(body).toMatchObject(
        'buyer' in subject ? orderSeenBy(user.role, subject) : offerSeenBy(user.role, subject),
      );
    }
    if (user.deleted && !wasDeleted) await this.join(user.role);
    return true;
  }

  /** Everything that each user can list, in order, against the model. */
  async compareAll() {
    const { offers, orders } = this.model;
    for (const { rejectCode } of orders) if (rejectCode) this.met.add(`rejected as ${rejectCode}`);

    for (const user of this.users.filter(({ deleted }) => !deleted)) {
      const { trader, role } = user;
      const own = orders.filter((order) => order.buyer === user || order.offer.farmer === user);
      expect(await trader.all('/orders')).toMatchObject(
        own.map((order) => orderSeenBy(role, order)).reverse(),
      );

      const listed = offers.filter((offer) =>
        role === 'farmer' ? offer.farmer === user : offer.status === 'active',
      );
      expect(await trader.all(role === 'farmer' ? '/me/offers' : '/offers')).toMatchObject(
        listed.map((offer) => offerSeenBy(role, offer)).reverse(),
      );

      const inbox = await trader.all<Notification>('/notifications');
      expect(inbox.map(({ type, orderId }) => `${type} ${orderId}`).sort()).toEqual(
        user.inbox.map(({ type, order }) => `${type} ${order.id}`).sort(),
      );

      const counts = await trader.read<Counts>('/me/counts');
      for (const [status, count] of Object.entries(counts.orders)) {
        expect(count).toBe(own.filter((order) => order.status === status).length);
      }
    }
  }
}
