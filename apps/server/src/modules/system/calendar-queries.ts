// What upkeep clears is gone for good, so it does not act on a date that has only just leapt far ahead.
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { calendar, notifications, NOW, offers, orderEvents, orders, sessions, users } from '../../db/schema';
import { command, db, present, row, type Slots } from '../../db/statement';
import type { Runner } from '../../db/store';

const LONGEST_BELIEVED_GAP_DAYS = 60;
/** Time for someone to notice a wrong clock. After it, the server really was off that long. */
const DOUBT_DAYS = 3;

const today = sql`${NOW}::date`;

/** For data from before the calendar, and for a new market. */
const lastSignOfLife = sql`coalesce(greatest(
  (select max(${sessions.refreshedAt}) from ${sessions}), (select max(${users.createdAt}) from ${users})
)::date, ${today})`;

const noteToday = row((_: Slots<object>) => {
  const noted = db.$with('noted', { doubtedSince: calendar.doubtedSince }).as(sql`
    insert into ${calendar} (believed_on, doubted_since)
    select case when believed then ${today} else last_believed end, case when not believed then doubt_began end
    from (
      select coalesce((select believed_on from ${calendar}), ${lastSignOfLife}) as last_believed,
        least((select doubted_since from ${calendar}), ${today}) as doubt_began
    ) stored, lateral (
      select ${today} - last_believed <= ${LONGEST_BELIEVED_GAP_DAYS} or ${today} - doubt_began >= ${DOUBT_DAYS} as believed
    ) verdict
    on conflict (id) do update set believed_on = excluded.believed_on, doubted_since = excluded.doubted_since
    returning doubted_since`);
  return db.with(noted).select().from(noted);
});

/** A clock that is behind the sign-ups and offers from before the leap is no more right than the leap was. */
const isSetRightAgain = sql`exists (select from ${calendar} where doubted_since - ${today} > ${DOUBT_DAYS} and ${NOW} >= greatest(
  (select max(created_at) from ${users} where created_at < doubted_since),
  (select max(created_at) from ${offers} where created_at < doubted_since)))`;

/** The times that the clock wrote. A pickup is the buyer's, and rightly in the future. */
const STAMPS = ['created_at', 'updated_at', 'confirmed_at', 'decided_at', 'completed_at'];

function redating(table: PgTable): SQL {
  const times = Object.values(getTableColumns(table))
    .filter(({ name }) => STAMPS.includes(name))
    .map(({ name }) => sql.identifier(name));
  const changes = times.map((time) => sql`${time} = case when ${time} > ${NOW} then ${NOW} else ${time} end`);
  return sql`update ${table} set ${sql.join(changes, sql`, `)} where ${isSetRightAgain} and greatest${times} > ${NOW}`;
}

/** What was traded under the wrong date would head every list, and never age, until that date came. */
const redateTrade = command(() => {
  const steps = [offers, orders, orderEvents, notifications].map(
    (table, index) => sql`${sql.identifier(`redated_${index}`)} as (${redating(table)})`,
  );
  return sql`with ${sql.join(steps, sql`, `)} select`;
});

export async function isClockBelieved(store: Runner): Promise<boolean> {
  await redateTrade(store, {});
  return present(await noteToday(store, {})).doubtedSince === null;
}
