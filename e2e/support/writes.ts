// Every write that the app can make, as a trader comes to it.
import type { Locator } from '@playwright/test';
import type { Me, Offer, Order, OrderStatus } from '@poultry-market/domain';
import { require } from 'tsx/cjs/api';

import type { WriteKind } from '../../apps/mobile/lib/writes/kinds';
import {
  answerOf,
  newPhone,
  ok,
  orderIn,
  PASSWORD,
  type Trader,
} from '../../apps/server/test/support/traders';
import type { Market } from './market';
import type { Phone } from './phone';

export const {
  WRITES,
}: typeof import('../../apps/mobile/lib/writes/kinds') = require('../../apps/mobile/lib/writes/kinds.ts', import.meta
  .url);

export interface Scene {
  who: Trader;
  path: string;
  /** The id in the write's path. */
  subject?: string;
  /** Hours that the device's clock is ahead. */
  later?: number;
  /** Goes as far as the control that commits, and gives it. */
  reach(phone: Phone): Promise<Locator>;
  /** How often the server has done it. */
  effects(): Promise<number>;
  /** What the app says once it is done. */
  says(words: Phone['words']): string;
  /** Where a success leaves the user, if not where they were. */
  endsAt?: string;
}

type Words = Phone['words'];
type Traders = { market: Market; farmer: Trader; buyer: Trader };
const NEW_PASSWORD = 'a rooster on the roof';

async function through(phone: Phone, opener: string, confirm: string, typed: Record<string, string> = {}) {
  await phone.tap(opener);
  await phone.sheet.waitFor();
  await phone.fill(typed);
  return phone.sheet.getByRole('button', { name: confirm, exact: true });
}

async function onOffer(
  farmer: Trader,
  is: (now: Offer, before: Offer) => boolean,
  scene: Pick<Scene, 'reach' | 'says'>,
) {
  const offer = await farmer.offer();
  const effects = async () => Number(is(await farmer.readOffer(offer), offer));
  return { who: farmer, path: `/offer/${offer.id}`, subject: offer.id, effects, ...scene };
}

function onOrder(
  name: keyof Words['orderActions'],
  from: OrderStatus,
  event: Order['history'][number]['type'],
  { list = '', weighs = '' } = {},
) {
  return async ({ farmer, buyer }: Traders): Promise<Scene> => {
    const order = await orderIn(from, farmer, buyer);
    return {
      who: name === 'cancel' ? buyer : farmer,
      path: list || `/order/${order.id}`,
      subject: order.id,
      reach(phone) {
        const { orderActions, weighing } = phone.words;
        const field = name === 'complete' ? weighing.weighedOptional : weighing.weighed;
        return through(
          phone,
          orderActions[name].open,
          orderActions[name].confirm,
          weighs ? { [field]: weighs } : {},
        );
      },
      effects: async () =>
        (await farmer.readOrder(order)).history.filter(({ type }) => type === event).length,
      says: ({ writes }) => writes[name].done,
    };
  };
}

function reporting({ market, buyer }: Traders, about: 'offer' | 'order', id: string): Scene {
  const note = `Note on ${id}`;
  return {
    who: buyer,
    path: `/${about}/${id}`,
    async reach(phone) {
      const { report, order } = phone.words;
      const commit = await through(phone, report.open, report.confirm, { [order.ownWords]: note });
      await phone.choose(report.reasons.fake);
      return commit;
    },
    effects: async () => (await market.command('reports')).split(note).length - 1,
    says: ({ writes }) => writes.report.done,
  };
}

export const SCENES: Record<WriteKind, (traders: Traders) => Promise<Scene>> = {
  postOffer: async ({ farmer }) => ({
    who: farmer,
    path: `/offer/new?from=${(await farmer.offer()).id}`,
    reach: async (phone) => phone.button(phone.words.offerForm.post),
    effects: async () => (await farmer.all('/me/offers')).length - 1,
    says: ({ writes }) => writes.postOffer.done,
    endsAt: '/my-offers',
  }),
  editOffer: async ({ farmer }) => ({
    ...(await onOffer(farmer, ({ note }) => note === 'Gate 2', {
      async reach(phone) {
        await phone.tap(phone.words.offer.edit);
        await phone.fill({ [phone.words.offerForm.note]: 'Gate 2' });
        return phone.button(phone.words.common.save);
      },
      says: ({ writes }) => writes.changeOffer.done,
    })),
    endsAt: '/my-offers',
  }),
  updateOffer: async ({ farmer }) => ({
    ...(await onOffer(farmer, ({ pricePerKgMad }) => pricePerKgMad === '16.00', {
      reach: (phone) =>
        through(phone, phone.words.offer.update, phone.words.common.save, {
          [phone.words.offer.price]: '16',
        }),
      says: ({ writes }) => writes.changeOffer.done,
    })),
    path: '/my-offers',
  }),
  confirmOffer: async ({ farmer }) => ({
    ...(await onOffer(farmer, (now, before) => now.confirmedAt !== before.confirmedAt, {
      reach: async (phone) => phone.button(phone.words.offer.forSale),
      says: ({ writes }) => writes.confirmOffer.done,
    })),
    path: '/my-offers',
    later: 5 * 24,
  }),
  pauseOrResume: ({ farmer }) =>
    onOffer(farmer, ({ status }) => status === 'paused', {
      reach: async (phone) => phone.button(phone.words.offer.pause),
      says: ({ writes }) => writes.changeOffer.done,
    }),
  closeOffer: ({ farmer }) =>
    onOffer(farmer, ({ status }) => status === 'closed', {
      reach: (phone) => through(phone, phone.words.offer.close, phone.words.closeOffer.confirm),
      says: ({ writes }) => writes.closeOffer.done,
    }),
  placeOrder: async ({ farmer, buyer }) => ({
    who: buyer,
    path: `/offer/${(await farmer.offer()).id}/order`,
    async reach(phone) {
      await phone.fill({ [phone.words.order.requested]: '1000' });
      return phone.button(phone.words.orderForm.confirm);
    },
    effects: async () => (await buyer.all('/orders')).length,
    says: ({ writes }) => writes.placeOrder.done,
    endsAt: '/my-orders',
  }),
  accept: onOrder('accept', 'pending', 'accepted', { list: '/incoming-orders' }),
  reject: onOrder('reject', 'pending', 'rejected'),
  cancel: onOrder('cancel', 'pending', 'cancelled'),
  complete: onOrder('complete', 'accepted', 'completed', { weighs: '104' }),
  notCollected: onOrder('notCollected', 'accepted', 'completed'),
  correctWeight: onOrder('correctWeight', 'completed', 'weighed', { weighs: '97' }),
  async onboard({ market }) {
    const who = await market.newcomer();
    return {
      who,
      path: '/onboarding',
      async reach(phone) {
        const { profile, roles, onboarding } = phone.words;
        await phone.fill({ [profile.name]: 'Amina', [profile.phone]: '0611223344' });
        await phone.choose(roles.farmer);
        await phone.tap(new RegExp(`^${profile.region}`));
        await phone.sheet.getByRole('radio').first().click();
        return phone.button(onboarding.finish);
      },
      effects: async () => Number((await who.read<Me>('/me')).role !== null),
      says: ({ myOffers }) => myOffers.empty,
      endsAt: '/my-offers',
    };
  },
  editProfile: async ({ buyer }) => ({
    who: buyer,
    path: '/profile',
    async reach(phone) {
      await phone.tap(phone.words.profile.edit);
      await phone.fill({ [phone.words.profile.name]: 'Amina' });
      return phone.button(phone.words.common.save);
    },
    effects: async () => Number((await buyer.read<Me>('/me')).displayName === 'Amina'),
    says: ({ writes }) => writes.editProfile.done,
  }),
  changePassword: async ({ market, buyer }) => ({
    who: buyer,
    path: '/profile',
    reach(phone) {
      const { password, common } = phone.words;
      return through(phone, password.change, common.save, {
        [password.current]: PASSWORD,
        [password.new]: NEW_PASSWORD,
      });
    },
    effects: async () =>
      Number((await answerOf(market.anyone.login(buyer.me.identifier, NEW_PASSWORD))) === '200'),
    says: ({ writes }) => writes.changePassword.done,
  }),
  async changeIdentifier({ buyer }) {
    const wanted = newPhone();
    return {
      who: buyer,
      path: '/profile',
      reach(phone) {
        const { identifier, password, common } = phone.words;
        return through(phone, identifier.change, common.save, {
          [identifier.new]: wanted,
          [password.current]: PASSWORD,
        });
      },
      effects: async () => Number((await buyer.read<Me>('/me')).identifier === wanted),
      says: ({ writes }) => writes.changeIdentifier.done,
    };
  },
  reportOffer: async (traders) => reporting(traders, 'offer', (await traders.farmer.offer()).id),
  reportOrder: async (traders) =>
    reporting(traders, 'order', (await orderIn('rejected', traders.farmer, traders.buyer)).id),
  block: async ({ farmer, buyer }) => ({
    who: farmer,
    path: `/order/${(await orderIn('pending', farmer, buyer)).id}`,
    subject: buyer.id,
    reach: (phone) => through(phone, phone.words.block.open, phone.words.block.confirm),
    effects: async () => (await farmer.all('/me/blocks')).length,
    says: ({ writes }) => writes.block.done,
  }),
  async unblock({ farmer, buyer }) {
    await ok(buyer.send('PUT', `/me/blocks/${farmer.id}`));
    return {
      who: buyer,
      path: '/blocked',
      subject: farmer.id,
      reach: async (phone) => phone.button(phone.words.block.lift),
      effects: async () => 1 - (await buyer.all('/me/blocks')).length,
      says: ({ writes }) => writes.unblock.done,
    };
  },
  deleteAccount: async ({ buyer }) => ({
    who: buyer,
    path: '/profile',
    reach: (phone) => through(phone, phone.words.profile.delete, phone.words.deletion.confirm),
    effects: async () => Number((await answerOf(buyer.get('/me'))) !== '200'),
    says: ({ farewells }) => farewells.deleted.title,
    endsAt: '/welcome',
  }),
  async markAllRead({ farmer, buyer }) {
    await ok(buyer.tryOrder(await farmer.offer(), 100));
    return {
      who: farmer,
      path: '/notifications',
      reach: async (phone) => phone.button(phone.words.notifications.markAllRead),
      effects: async () => Number((await farmer.inbox()).unread === 0),
      says: ({ writes }) => writes.markAllRead.done,
    };
  },
};
