// Each check reads the stored rows afresh and trusts no constraint: a restored or hand-mended database may lack one.
import {
  CORRECTION_HOURS,
  DEAL_STATUSES,
  EVENT_NOTICES,
  LIMITS,
  type Range,
  READ_NOTIFICATION_DAYS,
} from '@poultry-market/domain';

export interface Check {
  readonly rule: string;
  /** Gives one row, with a `message`, for each breach. */
  readonly query: string;
}

function list(values: readonly string[]): string {
  return `(${values.map((value) => `'${value}'`).join(', ')})`;
}

function outside(column: string, { min, max }: Range): string {
  return `${column} not between ${min} and ${max}`;
}

/** `message` is a `format()` template, filled in from `values`. */
function check(rule: string, message: string, values: string, from: string): Check {
  return { rule, query: `select format('${message}', ${values}) as message from ${from}` };
}

const WITH_OFFER = 'orders o join offers f on f.id = o.offer_id';

const STOCK = [
  check(
    'stock',
    'Offer %s has %s kg left, but its total is %s kg and its deals hold %s kg',
    'id, remaining_kg - excess_kg, total_kg, coalesce(sold_kg, 0)',
    `offers left join (
       select offer_id, sum(coalesce(loaded_kg, requested_kg)) as sold_kg from orders
       where status in ${list(DEAL_STATUSES)} group by offer_id
     ) deals on offer_id = id
     where remaining_kg - excess_kg <> total_kg - coalesce(sold_kg, 0)
       or excess_kg < 0 or (excess_kg > 0 and remaining_kg > 0)`,
  ),
  check(
    'oversold',
    'Offer %s has %s kg left',
    'id, remaining_kg - excess_kg',
    `offers f where remaining_kg < 0 or (excess_kg > 0 and not exists (
       select from orders where offer_id = f.id and loaded_kg is not null))`,
  ),
  check(
    'empty offer open',
    'Offer %s has nothing left but is %s',
    'id, status',
    "offers where remaining_kg = 0 and status <> 'closed'",
  ),
  check(
    'pending on closed offer',
    'Order %s is pending on the closed offer %s',
    'o.id, f.id',
    `${WITH_OFFER} where o.status = 'pending' and f.status = 'closed'`,
  ),
  check(
    'offer limits',
    'Offer %s is out of range: %s kg of %s kg birds at %s MAD',
    'id, total_kg, avg_weight_kg, price_per_kg_mad',
    `offers where ${outside('total_kg', LIMITS.totalKg)} or ${outside('avg_weight_kg', LIMITS.avgWeightKg)}
       or ${outside('price_per_kg_mad', LIMITS.pricePerKgMad)}`,
  ),
];

const ORDERS = [
  check(
    'order total',
    'Order %s totals %s MAD for %s kg at %s MAD',
    'id, total_mad, requested_kg, unit_price_mad',
    'orders where total_mad <> requested_kg * unit_price_mad',
  ),
  check(
    'order limits',
    'Order %s is out of range: %s kg at %s MAD',
    'id, requested_kg, unit_price_mad',
    `orders where ${outside('requested_kg', LIMITS.requestedKg)}
       or ${outside('unit_price_mad', LIMITS.pricePerKgMad)}`,
  ),
  check(
    'order terms',
    'Order %s has other terms than its offer %s, which cannot have changed since',
    'o.id, f.id',
    `${WITH_OFFER} where (o.status = 'pending' or f.terms_version = 1)
       and (o.unit_price_mad, o.avg_weight_kg, o.scale_type, o.region)
         <> (f.price_per_kg_mad, f.avg_weight_kg, f.scale_type, f.region)`,
  ),
  check(
    'one pending order',
    'Buyer %s has several pending orders on offer %s: %s',
    "buyer_id, offer_id, string_agg(id::text, ', ')",
    "orders where status = 'pending' group by offer_id, buyer_id having count(*) > 1",
  ),
  check(
    'order timeline',
    'Order %s is %s, which its decision and completion times do not show',
    'id, status',
    `orders where (status = 'pending') <> (decided_at is null)
       or (status = 'completed') <> (completed_at is not null)`,
  ),
  check(
    'order history',
    'Order %s is %s, but its history is %s',
    "id, status, coalesce(story, '{}')",
    `orders left join (
       select order_id, array_agg(type order by position) as story from order_events group by order_id
     ) stories on order_id = id
     where coalesce(array_to_string(story, ' '), '') !~ format('^%s$', case status when 'pending' then 'placed'
       when 'completed' then 'placed accepted completed( weighed)*' else 'placed ' || status end)`,
  ),
  check(
    'order history',
    'Order %s does not exist, but has the event %s',
    'order_id, type',
    'order_events where not exists (select from orders where id = order_id)',
  ),
  check(
    'rejection reason',
    'Order %s is %s on an offer that is %s with %s kg left, which its rejection reason does not fit',
    'o.id, o.status, f.status, f.remaining_kg',
    `${WITH_OFFER} where (o.status <> 'rejected' and num_nonnulls(reject_code, reject_note) > 0)
       or (reject_price_mad is not null and (reject_code is distinct from 'price_moved' or reject_price_mad = unit_price_mad))
       or (reject_code = 'sold_out' and f.remaining_kg <> 0 and (f.status <> 'closed'
         or not exists (select from orders where offer_id = f.id and loaded_kg is not null)))
       or (reject_code = 'offer_closed' and f.status <> 'closed')`,
  ),
];

const LOADS = [
  check(
    'weighed load',
    'Order %s is %s, with %s MAD due for %s kg weighed of %s kg ordered at %s MAD',
    'id, status, due_mad, loaded_kg, requested_kg, unit_price_mad',
    `orders where due_mad is distinct from loaded_kg * unit_price_mad
       or (loaded_kg is not null and (status <> 'completed' or loaded_kg not between 0 and 2 * requested_kg + 100))`,
  ),
  check(
    'weighing history',
    'Order %s weighs %s kg, but its history ends on %s kg',
    'id, o.loaded_kg, latest.loaded_kg',
    `orders o join (
       select distinct on (order_id) order_id, loaded_kg from order_events order by order_id, position desc
     ) latest on order_id = id
     where o.loaded_kg is distinct from latest.loaded_kg`,
  ),
  check(
    'late weighing',
    'Order %s was completed at %s, and its weight corrected at %s',
    'id, completed_at, e.created_at',
    // A server's clock decides, and the database's stamps, so the two are given an hour to differ.
    `orders join order_events e on order_id = id
     where type = 'weighed' and e.created_at > completed_at + interval '${CORRECTION_HOURS + 1} hours'`,
  ),
  check(
    'pickup',
    'Order %s is to be collected at %s, before its birds were to be ready on %s',
    'id, pickup_at, ordered_available_from',
    'orders where pickup_at < ordered_available_from',
  ),
];

const PARTIES = [
  check(
    'offer owner',
    'Offer %s belongs to %s, who is not a farmer',
    'f.id, farmer_id',
    "offers f left join users u on u.id = farmer_id where u.role is distinct from 'farmer'",
  ),
  check(
    'order buyer',
    'Order %s was placed by %s, who is not a wholesaler',
    'o.id, buyer_id',
    "orders o left join users u on u.id = buyer_id where u.role is distinct from 'wholesaler'",
  ),
  check(
    'order offer',
    'Order %s is on offer %s of farmer %s, who has no such offer',
    'o.id, o.offer_id, o.farmer_id',
    'orders o left join offers f on f.id = o.offer_id where f.farmer_id is distinct from o.farmer_id',
  ),
  check(
    'idempotency key',
    'A request key of user %s stands for %s, which is no offer, order or account of theirs',
    'user_id, resource_id',
    `idempotency_keys k
     where k.resource_id <> k.user_id
       and not exists (select from offers where id = k.resource_id and farmer_id = k.user_id)
       and not exists (select from orders where id = k.resource_id and k.user_id in (buyer_id, farmer_id))`,
  ),
];

const NOTICES = Object.entries(EVENT_NOTICES).flatMap(([event, notice]) =>
  notice ? [list([event, notice.type, notice.to])] : [],
);

/**
 * Each order's history says who must have been told what, and how often: any figure is a weighing.
 * A deleted user has no inbox. Only the recent ones are sure to be kept.
 */
const OWED = `(
  select e.order_id, notice.type, u.id as user_id, count(*) as owed,
    count(*) filter (where e.created_at > now() - interval '${READ_NOTIFICATION_DAYS - 1} days') as kept
  from order_events e join orders o on o.id = e.order_id
    join (values ${NOTICES.join(', ')}) notice (event, type, recipient)
      on event = case when e.loaded_kg is null then e.type else 'weighed' end
    join users u on u.id = case recipient when 'farmer' then farmer_id else buyer_id end
  where u.deleted_at is null group by 1, 2, 3)`;

/** These may be missing, since data from before `party_left` has deletions of which nobody was told. */
const MAY_BE_TOLD = `(
  select o.id, 'party_left', case when buyer.deleted_at is null then buyer_id else farmer_id end, 1, 0
  from orders o join users buyer on buyer.id = buyer_id join users farmer on farmer.id = farmer_id
  where status in ${list(DEAL_STATUSES)} and num_nonnulls(buyer.deleted_at, farmer.deleted_at) = 1)`;

const TOLD = `(
  select order_id, type, user_id, count(*) as told from notifications
  where order_id is not null and type <> 'order_date_moved' group by 1, 2, 3
) sent left join (${OWED} union all ${MAY_BE_TOLD}) due using (order_id, type, user_id)`;

const NOTIFICATIONS = [
  check(
    'missing notification',
    'User %s has no %s notification for order %s',
    'user_id, type, order_id',
    `${OWED} due left join notifications n using (order_id, type, user_id)
     group by user_id, type, order_id, kept having count(n.id) < kept`,
  ),
  check(
    'stray notification',
    'User %s has a notification, %s, that order %s does not call for',
    'user_id, type, order_id',
    `${TOLD} where owed is null`,
  ),
  check(
    'stray notification',
    'User %s has a notification, %s, about an offer or order that is not theirs',
    'user_id, type',
    `notifications n left join offers f on f.id = n.offer_id left join orders o on o.id = n.order_id
     where case type when 'offer_paused' then user_id <> f.farmer_id or order_id is not null
       when 'order_date_moved' then user_id is distinct from buyer_id else order_id is null end`,
  ),
  check(
    'repeated notification',
    'Order %s has %s %s notifications',
    'order_id, told, type',
    `${TOLD} where told > owed`,
  ),
  check(
    'notification contents',
    'Notification %s does not show the offer, other party, kg and total of order %s',
    'n.id, o.id',
    `notifications n join orders o on o.id = n.order_id
     where (n.offer_id, n.from_id, n.requested_kg, n.total_mad) is distinct from
       (o.offer_id, case n.user_id when buyer_id then farmer_id else buyer_id end, o.requested_kg, o.total_mad)`,
  ),
  check(
    'notification contents',
    'Notification %s does not show a weight or date that order %s has had',
    'n.id, o.id',
    `notifications n join orders o on o.id = n.order_id
     where (type = 'order_date_moved') <> (available_from is not null)
       or n.due_mad is distinct from n.loaded_kg * unit_price_mad
       or (type = 'order_weighed' and not exists (
         select from order_events e where e.order_id = o.id and e.loaded_kg = n.loaded_kg))`,
  ),
  check(
    'notification contents',
    'Notification %s is about offer %s, which does not exist',
    'id, offer_id',
    'notifications n where not exists (select from offers where id = n.offer_id)',
  ),
];

function whileSuspended(what: string, table: string, condition: string): Check {
  return check(
    'suspension',
    `Suspended user %s still has ${what} %s`,
    'u.id, t.id',
    `users u join ${table} t on ${condition} where u.suspended_at is not null`,
  );
}

const MODERATION = [
  check(
    'block',
    'Order %s is pending, though %s has blocked its other party',
    'id, blocker_id',
    "orders join blocks using (buyer_id, farmer_id) where status = 'pending'",
  ),
  check(
    'block',
    'A block by %s is not between them and a trader of the other role',
    'blocker_id',
    `blocks left join users buyer on buyer.id = buyer_id left join users farmer on farmer.id = farmer_id
     where buyer.role is distinct from 'wholesaler' or farmer.role is distinct from 'farmer'
       or blocker_id not in (buyer_id, farmer_id)`,
  ),
  check(
    'report',
    'A report by %s against %s is about %s, which is no offer of theirs and no order between the two',
    'reporter_id, reported_id, subject_id',
    `reports where not exists (select from offers where id = subject_id and farmer_id = reported_id)
       and not exists (select from orders where id = subject_id
         and (reporter_id, reported_id) in ((buyer_id, farmer_id), (farmer_id, buyer_id)))`,
  ),
  whileSuspended('the session', 'sessions', 't.user_id = u.id'),
  whileSuspended('the active offer', 'offers', "t.farmer_id = u.id and t.status = 'active'"),
  whileSuspended('the pending order', 'orders', "u.id in (t.buyer_id, t.farmer_id) and t.status = 'pending'"),
];

function leftBehind(rule: string, what: string, table: string, owner: string, condition = 'true'): Check {
  return check(
    rule,
    `Deleted user %s still has ${what} %s`,
    'u.id, t.id',
    `users u join ${table} t on t.${owner} = u.id where u.deleted_at is not null and ${condition}`,
  );
}

const DELETION = [
  leftBehind('deleted user trading', 'the open offer', 'offers', 'farmer_id', "t.status <> 'closed'"),
  leftBehind('deleted user trading', 'the pending order', 'orders', 'buyer_id', "t.status = 'pending'"),
  leftBehind('erasure', 'a note on offer', 'offers', 'farmer_id', 't.note is not null'),
  leftBehind('erasure', 'a label on offer', 'offers', 'farmer_id', 't.label is not null'),
  leftBehind('erasure', 'a message on order', 'orders', 'buyer_id', 't.message is not null'),
  leftBehind('erasure', 'a written reason on order', 'orders', 'farmer_id', 't.reject_note is not null'),
  leftBehind('erasure', 'the notification', 'notifications', 'user_id'),
  leftBehind('erasure', 'the session', 'sessions', 'user_id'),
  leftBehind('erasure', 'the device token', 'device_tokens', 'user_id'),
  check(
    'erasure',
    'Deleted user %s still has %s',
    'id, what',
    `users join (
       select blocker_id, 'a block' from blocks
       union select reporter_id, 'a note on a report' from reports where note is not null
       union select user_id, 'a known device' from known_devices
     ) kept (id, what) using (id) where deleted_at is not null`,
  ),
  check(
    'erasure',
    'Deleted user %s still has a request key for %s',
    'id, resource_id',
    'users join idempotency_keys on user_id = id where deleted_at is not null',
  ),
  check(
    'erasure',
    'Deleted user %s still has a name, phone, identifier or password',
    'id',
    'users where deleted_at is not null and num_nonnulls(display_name, phone, identifier, password_hash) > 0',
  ),
];

export const CHECKS: readonly Check[] = [
  ...STOCK,
  ...ORDERS,
  ...LOADS,
  ...PARTIES,
  ...NOTIFICATIONS,
  ...MODERATION,
  ...DELETION,
];
