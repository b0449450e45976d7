// Takes each step on the server and in the model, and compares the two.
import { randomUUID } from 'node:crypto';
import type { Notification } from '@poultry-market/domain';
import { expect } from 'vitest';
import { ageOffer, ageOrder, pauseForgotten } from '../support/aging';
import type { StandIn } from '../support/stand-in';
import { dayFromNow, type Method, withKey } from '../support/traders';
import {
  type Attempt,
  MarketModel,
  type ModelOffer,
  type Notice,
  type Outcome,
  outcomeOf,
  pendingOn,
  remainingKg,
  settle,
  soldKg,
} from './market-model';
import { catchUpAndCompare, compareNewPhone, type User } from './model-copy';
import type { Step } from './model-steps';
import { gistOf, inboxOrder, noticeSeenBy, offerSeenBy, orderSeenBy, talliesOf } from './model-views';
import { PhoneCopy } from './phone-copy';

interface Request extends Attempt {
  user: User;
  call: [method: Method, path: string, body?: object];
}

const send = ({ user, call: [method, path, body], key }: Request) =>
  user.trader.send(method, path, body, key === undefined ? {} : withKey(key));
const predict = (request: Request) => outcomeOf(request, JSON.stringify(request.call));

async function settleAndCompare({ user, key }: Request) {
  if (key === undefined) return;
  const [{ body }, expected] = [await user.trader.settle(key), settle(user, key)];
  expect(body).toEqual(expected && expect.objectContaining(expected));
}

/** Past the time for correcting a weight, and half way to an offer's pause. */
const WAIT_DAYS = 4;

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
    const { id, displayName, region, phone } = trader.me;
    const profile = { displayName: displayName!, region: region!, phone: phone! };
    const copy = new PhoneCopy();
    await copy.catchUp(trader);
    this.users.push({ ...profile, id, trader, copy, role, deleted: false, inbox: [], keys: new Map() });
  }

  private get living() {
    return this.users.filter(({ deleted }) => !deleted);
  }

  private async readingFor({ who, what, reads }: Step, key?: string): Promise<Request | undefined> {
    const user = pick(this.living, who)!;
    const notice = pick(user.inbox.slice(-5), what);
    if (!notice) return undefined;
    const orderId = notice.order?.id;
    const rows = await user.trader.all<Notification>('/notifications');
    const { id } = rows.find((row) => gistOf(row) === gistOf(noticeSeenBy(user, notice)))!;
    const { path, body, isMeant } = {
      one: { path: `/${id}/read`, body: undefined, isMeant: (each: Notice) => each === notice },
      order: {
        path: '/read',
        body: { orderId },
        isMeant: ({ order }: Notice) => !orderId || order === notice.order,
      },
      all: { path: '/read', body: undefined, isMeant: () => true },
    }[reads];
    return {
      user,
      key: reads === 'one' ? undefined : key,
      call: ['POST', `/notifications${path}`, body],
      predict: () => this.model.markRead(user, isMeant),
    };
  }

  /** No one's request: the days pass, and the server looks for forgotten offers. */
  private async wait(): Promise<undefined> {
    const { database } = this.server;
    for (const { id } of this.model.offers) await ageOffer(database, { id: id! }, WAIT_DAYS * 24);
    for (const { id } of this.model.orders) await ageOrder(database, { id: id! }, WAIT_DAYS * 24);
    await pauseForgotten(database);
    this.model.wait(WAIT_DAYS, dayFromNow(-7));
  }

  private async requestFor(step: Step): Promise<Request | undefined> {
    const { model } = this;
    const { kind, isWild, text } = step;
    const among = <Item>(items: Item[], index: number, fits: (item: Item) => boolean) =>
      pick(isWild ? items : items.filter(fits), index);
    const actor = (fits: (user: User) => boolean) => among(this.users, step.who, fits)!;
    const living = (role: string) => actor((user) => user.role === role && !user.deleted);
    // What creates always has a key, or a double tap would make two.
    const creationKey = step.key === 'reused' ? 'reused' : randomUUID();
    const key = step.key === 'none' ? undefined : creationKey;

    if (kind === 'wait') return this.wait();
    if (kind === 'resend') return pick(this.sent.slice(-20), step.what);
    if (kind === 'leave') {
      const user = actor(({ deleted }) => !deleted);
      return { user, key, call: ['DELETE', '/me'], predict: () => model.deleteAccount(user) };
    }
    if (kind === 'read') return this.readingFor(step, key);
    if (kind === 'profile') {
      const user = actor(({ deleted }) => !deleted);
      const profile = step.isPartial
        ? Object.fromEntries([pick(Object.entries(step.profile), step.what)!])
        : step.profile;
      return {
        user,
        key,
        call: [step.isPartial ? 'PATCH' : 'PUT', '/me', profile],
        predict: () => model.editProfile(user, profile),
      };
    }
    if (kind === 'post') {
      const user = living('farmer');
      return {
        user,
        role: 'farmer',
        key: creationKey,
        call: ['POST', '/offers', step.fields],
        predict: () => model.post(user, step.fields),
      };
    }

    if (
      kind === 'order' ||
      kind === 'edit' ||
      kind === 'status' ||
      kind === 'correct' ||
      kind === 'confirm'
    ) {
      const fits = (offer: ModelOffer) =>
        offer.status !== 'closed' && (kind !== 'correct' || step.isPartial || soldKg(offer) >= 50);
      const offer = among(model.offers, step.what, fits);
      if (!offer) return undefined;
      if (kind === 'order') {
        const user = living('wholesaler');
        const requestedKg = Math.min(Math.ceil(remainingKg(offer) * step.share) || 1, 100_000);
        const termsVersion = { none: undefined, current: offer.termsVersion, first: 1 }[step.termsSeen];
        const availableFrom = {
          none: undefined,
          current: offer.availableFrom,
          near: step.fields.availableFrom,
        }[step.dateSeen];
        const request = { requestedKg, message: text, pickupAt: step.pickupAt, termsVersion, availableFrom };
        return {
          user,
          role: 'wholesaler',
          key: creationKey,
          call: ['POST', '/orders', { offerId: offer.id, ...request }],
          predict: () => model.order(user, offer, request),
        };
      }
      const user = actor((candidate) => candidate === offer.farmer);
      if (kind === 'confirm') {
        const call: Request['call'] = ['POST', `/offers/${offer.id}/confirm`];
        return { user, role: 'farmer', key, call, predict: () => model.confirm(user, offer) };
      }
      const fields = {
        edit: Object.fromEntries(step.edited.map((field) => [field, step.fields[field]])),
        status: { status: step.status },
        correct: step.isPartial
          ? { remainingKg: pick([0, 20, 500, 100_000], step.who) }
          : { totalKg: Math.min(Math.max(50, soldKg(offer) + (step.who % 3) - 1), 100_000) },
      }[kind];
      const rejectOnly = pendingOn(offer)
        .slice(0, 1)
        .map(({ id }) => id);
      const rejecting = {
        none: {},
        all: { rejectPending: true },
        first: { rejectPending: true, rejectOnly },
      };
      const patch = { ...fields, ...rejecting[step.rejecting] };
      return {
        user,
        role: 'farmer',
        key,
        call: ['PATCH', `/offers/${offer.id}`, patch],
        predict: () => model.edit(user, offer, patch),
      };
    }

    const from = kind === 'weigh' ? 'completed' : kind === 'complete' ? 'accepted' : 'pending';
    const order = among(model.orders, step.what, ({ status }) => status === from);
    if (!order) return undefined;
    const user = actor((candidate) => candidate === (kind === 'cancel' ? order.buyer : order.offer.farmer));
    const loadedKg = Math.min(Math.round(order.requestedKg * (step.load ?? 1)), 200_100);
    if (kind === 'weigh') {
      const call: Request['call'] = ['PUT', `/orders/${order.id}/loaded-kg`, { loadedKg }];
      return { user, role: 'farmer', key, call, predict: () => model.weigh(user, order, loadedKg) };
    }
    const body = {
      accept: { sellsOut: step.sellsOut },
      reject: { reason: text },
      cancel: {},
      complete: step.load === undefined ? {} : { loadedKg },
    }[kind];
    return {
      user,
      role: kind === 'cancel' ? 'wholesaler' : 'farmer',
      key,
      call: ['POST', `/orders/${order.id}/${kind}`, body],
      predict: () => model.act(user, order, kind, body),
    };
  }

  /** False when the market has nothing that the step could act on. */
  async take(step: Step) {
    const request = await this.requestFor(step);
    if (!request) return false;
    this.sent.push(request);
    const { user } = request;
    const wasDeleted = user.deleted;
    if (step.settles === 'before') await settleAndCompare(request);
    if (step.delivery === 'dropped') {
      await send(request);
      predict(request);
    }
    const taps = Array.from({ length: step.delivery === 'double tap' ? 2 : 1 });
    const replies = await Promise.all(taps.map(() => send(request)));
    const outcomes = taps.map(() => predict(request));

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
    if (step.settles === 'after') await settleAndCompare(request);
    if (user.deleted && !wasDeleted) await this.join(user.role);
    for (const asker of step.askers) await catchUpAndCompare(pick(this.living, asker)!, this.model);
    return true;
  }

  /** Everything that each user can list, in order, against the model. */
  async compareAll() {
    const { offers, orders } = this.model;
    for (const { rejectCode } of orders) if (rejectCode) this.met.add(`rejected as ${rejectCode}`);
    if (offers.some((offer) => soldKg(offer) > offer.totalKg)) this.met.add('sold past the total');
    if (orders.some(({ loadedKg }) => loadedKg === 0)) this.met.add('not collected');

    for (const user of this.living) {
      const { trader, role } = user;
      const own = this.model.ordersOf(user);
      expect(await trader.all('/orders')).toMatchObject(
        own.map((order) => orderSeenBy(role, order)).reverse(),
      );

      const listed = offers.filter((offer) =>
        role === 'farmer' ? offer.farmer === user : offer.status === 'active',
      );
      expect(await trader.all(role === 'farmer' ? '/me/offers' : '/offers')).toMatchObject(
        listed.map((offer) => offerSeenBy(role, offer)).reverse(),
      );

      expect(inboxOrder(await trader.all<Notification>('/notifications'))).toMatchObject(
        inboxOrder(user.inbox.map((notice) => noticeSeenBy(user, notice))),
      );
      for (const { type } of user.inbox) this.met.add(`told ${type}`);
      expect(await trader.read('/me/counts')).toEqual(talliesOf(user, this.model).counts);

      await catchUpAndCompare(user, this.model);
      await compareNewPhone(user, this.model);
    }
  }
}
