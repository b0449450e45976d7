import { type Changes, type ChangesReply, DEFAULT_PAGE_SIZE } from '@poultry-market/domain';
import { present } from '../../db/statement';
import type { Runner, Store } from '../../db/store';
import { partyView } from '../accounts/views';
import type { Mark, Trader } from '../context';
import { cursorAt, holdsAt, readCursor } from '../marks/cursor';
import { listMarksSince, lookSince, MOST_MARKS } from '../marks/queries';
import { countUnread, findNotifications, listInbox } from '../notifications/queries';
import { notificationView } from '../notifications/views';
import { findOffers } from '../offers/queries';
import { offerView } from '../offers/views';
import { findOrders } from '../orders/queries';
import { countMine } from '../orders/service';
import { orderView } from '../orders/views';
import { positionOf } from '../paging';
import { findParties } from '../profiles/queries';
import { holdSnapshot, listOpenOffers, listOpenOrders } from './queries';

/** The ids of what an answer holds. */
type Subjects = Record<Mark['kind'], string[]>;

function subjectsOf(marks: readonly Mark[]): Subjects {
  const subjects: Subjects = { order: [], offer: [], party: [], notification: [] };
  for (const { kind, subjectId } of marks) subjects[kind].push(subjectId);
  return subjects;
}

async function openBusiness(on: Runner, { userId, role }: Trader): Promise<Subjects> {
  const [orders, offers, inbox] = await Promise.all([
    listOpenOrders({ role })(on, { userId }),
    listOpenOffers(on, { userId }),
    listInbox({ size: DEFAULT_PAGE_SIZE })(on, { ...positionOf(undefined), userId }),
  ]);
  return {
    order: [...orders.map(({ id }) => id), ...inbox.flatMap(({ orderId }) => orderId ?? [])],
    offer: [...offers.map(({ id }) => id), ...inbox.map(({ offerId }) => offerId)],
    party: [userId],
    notification: inbox.map(({ id }) => id),
  };
}

async function load(on: Runner, trader: Trader, subjects: Subjects): Promise<Omit<Changes, 'fresh'>> {
  const { userId, role } = trader;
  const [orders, offers, parties, notifications, counts, counted] = await Promise.all([
    subjects.order.length > 0 ? findOrders({ role })(on, { userId, ids: subjects.order }) : [],
    findOffers({ role })(on, { userId, offerIds: subjects.offer, orderIds: subjects.order }),
    subjects.party.length > 0 ? findParties({ role })(on, { userId, ids: subjects.party }) : [],
    findNotifications(on, { userId, ids: subjects.notification }),
    countMine(on, trader),
    countUnread(on, { userId }),
  ]);
  return {
    orders: orders.map(orderView),
    offers: offers.map(offerView),
    parties: parties.map(({ id, displayName, region, phone }) => ({
      ...partyView(id, displayName, region),
      phone,
    })),
    notifications: notifications.map(notificationView),
    counts,
    unread: present(counted).unread,
  };
}

export async function getChanges(store: Store, trader: Trader, since?: string): Promise<ChangesReply> {
  const { userId } = trader;
  const cursor = readCursor(since);
  const asked = { ...cursor, userId };
  const glance = present(await lookSince(store, asked));
  if (holdsAt(glance, cursor, userId) && !glance.isBehind)
    return { cursor: cursorAt(glance, userId), changes: null };

  return store.transaction(async (tx) => {
    const [, looked, marks] = await Promise.all([
      holdSnapshot(tx, {}),
      lookSince(tx, asked),
      listMarksSince(tx, asked),
    ]);
    const moment = present(looked);
    const fresh = !holdsAt(moment, cursor, userId) || marks.length > MOST_MARKS;
    const subjects = fresh ? await openBusiness(tx, trader) : subjectsOf(marks);
    const [changes] = await tx.commitWith([load(tx, trader, subjects)]);
    return { cursor: cursorAt(moment, userId), changes: { fresh, ...changes } };
  });
}
