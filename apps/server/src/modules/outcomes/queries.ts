// Each step of an outcome is one statement, be its rows one or a thousand. Its text depends on the step's shape.
import type {
  Happening,
  NotificationType,
  OfferStep,
  OrderEventType,
  OrderStatus,
} from '@poultry-market/domain';
import { and, eq, getTableColumns, or, type SQL, sql, type SQLWrapper, type WithSubquery } from 'drizzle-orm';
import { COUNT, insertEach, isNotDeleted, OTHER_PARTY, PARTY, unindexed } from '../../db/fragments';
import { notifications, NOW, offers, orderEvents, orders } from '../../db/schema';
import { db, type Slots, variants } from '../../db/statement';
import { markEach, type MarkedWrite, marking } from '../marks/queries';

/** A step's scope and change, side by side. */
type Values = Record<string, unknown>;

/** The names of the fields that a step gives. */
interface Shape {
  readonly scope: readonly string[];
  readonly change: readonly string[];
}

function slotsFor<Row>(fields: readonly string[], v: Slots<Values>): Slots<Row> {
  return Object.fromEntries(fields.map((field) => [field, v[field]])) as Slots<Row>;
}

/** The rows in scope that do not have the change yet. */
function isDue(columns: object, { scope, change }: Shape, v: Slots<Values>): SQL | undefined {
  return and(
    ...scope.map((field) => eq(Reflect.get(columns, field), v[field])),
    or(...change.map((field) => sql`${Reflect.get(columns, field)} is distinct from ${v[field]}`)),
  );
}

/** One notification for each row of `from`. A deleted user has no inbox. */
function notifying(
  values: Parameters<typeof insertEach<typeof notifications>>[1] & { userId: SQLWrapper },
  from: WithSubquery,
): MarkedWrite {
  const living = sql`${from} where ${isNotDeleted(values.userId)}`;
  const notified = db
    .$with('notified', { id: notifications.id, userId: notifications.userId })
    .as(sql`${insertEach(notifications, values, living)} returning id, user_id`);
  return { steps: [notified], marks: [markEach('notification', notified.id, notified.userId, notified)] };
}

const NOTHING: MarkedWrite = { steps: [], marks: [] };

const offerFields = { id: offers.id, farmerId: offers.farmerId };

/** An offer is seen by its farmer and by whoever has ordered on it. */
function offersWritten(
  written: WithSubquery & Record<keyof typeof offerFields, SQLWrapper>,
  type?: NotificationType,
): MarkedWrite {
  const notified = type
    ? notifying({ userId: written.farmerId, type, offerId: written.id }, written)
    : NOTHING;
  const buyers = db
    .selectDistinct({ id: orders.buyerId })
    .from(orders)
    .where(eq(orders.offerId, written.id))
    .as('buyers');
  return {
    steps: [written, ...notified.steps],
    marks: [
      markEach('offer', written.id, written.farmerId, written),
      markEach('offer', written.id, buyers.id, sql`${written}, lateral ${buyers}`),
      ...notified.marks,
    ],
  };
}

export const insertOffer = variants(({ fields }: { fields: readonly string[] }) =>
  marking((v: Slots<Values>) => {
    const inserting = db.insert(offers).values(slotsFor<typeof offers.$inferInsert>(fields, v));
    return offersWritten(db.$with('written').as(inserting.returning(offerFields)));
  }),
);

export const updateOffers = variants((shape: Shape & Pick<OfferStep, 'from' | 'confirms' | 'notice'>) =>
  marking((v: Slots<Values>) => {
    const updating = db
      .update(offers)
      .set({
        ...slotsFor<object>(shape.change, v),
        updatedAt: NOW,
        ...(shape.confirms && { confirmedAt: NOW }),
      })
      .where(
        and(
          isDue({ ...getTableColumns(offers), offerId: offers.id }, shape, v),
          shape.from && eq(offers.status, shape.from),
        ),
      );
    return offersWritten(db.$with('written').as(updating.returning(offerFields)), shape.notice);
  }),
);

const orderFields = {
  id: orders.id,
  offerId: orders.offerId,
  buyerId: orders.buyerId,
  farmerId: orders.farmerId,
  requestedKg: orders.requestedKg,
  totalMad: orders.totalMad,
  loadedKg: orders.loadedKg,
};

type Orders = WithSubquery & Record<keyof typeof orderFields, SQLWrapper>;

function recording(concerned: Orders, type: OrderEventType): WithSubquery {
  const position = db.select({ count: COUNT }).from(orderEvents).where(eq(orderEvents.orderId, concerned.id));
  return db
    .$with('recorded', {})
    .as(
      insertEach(
        orderEvents,
        { orderId: concerned.id, position, type, loadedKg: concerned.loadedKg },
        concerned,
      ),
    );
}

function notifyingParty(
  concerned: Orders,
  { type, to }: NonNullable<Happening['notice']>,
  news: object,
): MarkedWrite {
  const { id: orderId, offerId, requestedKg, totalMad } = concerned;
  const [userId, fromId] = [concerned[PARTY[to]], concerned[OTHER_PARTY[to]]];
  return notifying({ userId, type, orderId, offerId, fromId, requestedKg, totalMad, ...news }, concerned);
}

function happeningTo(
  concerned: Orders,
  { event, notice }: Happening,
  { areWritten = true, news = {} } = {},
): MarkedWrite {
  const notified = notice ? notifyingParty(concerned, notice, news) : NOTHING;
  const parties = areWritten || event ? [concerned.buyerId, concerned.farmerId] : [];
  return {
    steps: [concerned, ...(event ? [recording(concerned, event)] : []), ...notified.steps],
    marks: [...parties.map((party) => markEach('order', concerned.id, party, concerned)), ...notified.marks],
  };
}

export const insertOrder = variants(({ fields, ...happening }: Happening & { fields: readonly string[] }) =>
  marking((v: Slots<Values>) => {
    const inserting = db.insert(orders).values(slotsFor<typeof orders.$inferInsert>(fields, v));
    return happeningTo(db.$with('concerned').as(inserting.returning(orderFields)), happening);
  }),
);

/** An order's row repeats the time of these events. */
const TIME_OF: Partial<Record<OrderEventType, { decidedAt: SQL } | { completedAt: SQL }>> = {
  accepted: { decidedAt: NOW },
  rejected: { decidedAt: NOW },
  cancelled: { decidedAt: NOW },
  completed: { completedAt: NOW },
};

export const updateOrders = variants(
  (step: Shape & Happening & { from?: OrderStatus; news: readonly string[] }) =>
    marking((v: Slots<Values>) => {
      const { scope, change, from, event } = step;
      const inStatus = from && eq(orders.status, from);
      const news = slotsFor<object>(step.news, v);
      const due = and(
        isDue({ ...getTableColumns(orders), orderId: orders.id }, step, v),
        inStatus && scope.includes('orderId') ? unindexed(inStatus) : inStatus,
      );
      if (change.length === 0) {
        const unchanged = db.$with('concerned').as(db.select(orderFields).from(orders).where(due));
        return happeningTo(unchanged, step, { areWritten: false, news });
      }
      const updating = db
        .update(orders)
        .set({ ...slotsFor<object>(change, v), ...(event && TIME_OF[event]) })
        .where(due);
      return happeningTo(db.$with('concerned').as(updating.returning(orderFields)), step, { news });
    }),
);
