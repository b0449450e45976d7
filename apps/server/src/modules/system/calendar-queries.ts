// What upkeep clears is gone for good, so it does not act on a date that has only just leapt far ahead.
import { sql } from 'drizzle-orm';
import { calendar, NOW, sessions, users } from '../../db/schema';
import { db, present, row, type Slots } from '../../db/statement';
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

export async function isClockBelieved(store: Runner): Promise<boolean> {
  return present(await noteToday(store, {})).doubtedSince === null;
}
