import { and, eq, lt, sql } from 'drizzle-orm';
import { ago, deleteSome, isInLast, isMisdated, secondsLeftOf } from '../../db/fragments';
import { NOW, passwordAttempts as tried, passwordChecks as checks } from '../../db/schema';
import { command, db, row, type Slots } from '../../db/statement';

const FREE_ATTEMPTS = 10;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 15 * 60;
const FORGOTTEN_AFTER = '1 day';
const CHECKS_PER_HOUR = 100;

interface OfSubject {
  subject: string;
}

interface FromSource extends OfSubject {
  source: string;
}

/** Doubles with each wrong password. The exponent is capped only so that it cannot overflow. */
const waitSeconds = sql`case when ${tried.attempts} < ${FREE_ATTEMPTS} then null else least(
  ${FIRST_WAIT_SECONDS} * 2 ^ least(${tried.attempts} - ${FREE_ATTEMPTS}, 20), ${LONGEST_WAIT_SECONDS}) end`;

const secondsLeft = sql<number>`coalesce(ceil(${waitSeconds} - extract(epoch from ${NOW} - ${tried.lastAt})), 0)::int`;

/** Counts a try before the password is checked, so that parallel guesses gain nothing. No row: it must wait. */
export const countAttempt = command((v: Slots<FromSource>) =>
  db
    .insert(tried)
    .values({ subject: v.subject, source: v.source, attempts: 1 })
    .onConflictDoUpdate({
      target: [tried.subject, tried.source],
      set: { attempts: sql`${tried.attempts} + 1`, lastAt: NOW },
      setWhere: sql`${secondsLeft} <= 0 or ${isMisdated(tried.lastAt)}`,
    }),
);

export const findWait = row((v: Slots<FromSource>) =>
  db
    .select({ secondsLeft })
    .from(tried)
    .where(and(eq(tried.subject, v.subject), eq(tried.source, v.source))),
);

export const forgetAttemptsFrom = command((v: Slots<FromSource>) =>
  db.delete(tried).where(and(eq(tried.subject, v.subject), eq(tried.source, v.source))),
);

export const forgetAttempts = command((v: Slots<OfSubject>) =>
  db.delete(tried).where(eq(tried.subject, v.subject)),
);

export const deleteOldAttempts = command((v: Slots<{ most: number }>) =>
  deleteSome(tried, sql`${lt(tried.lastAt, ago(FORGOTTEN_AFTER))} or ${isMisdated(tried.lastAt)}`, v.most),
);

const ofLastHour = sql`from unnest(${checks.times}) checked where ${isInLast('1 hour', sql`checked`)}`;
const hourIsFull = sql`(select count(*) ${ofLastHour}) >= ${CHECKS_PER_HOUR}`;

/** As `countAttempt`, for all addresses together. */
export const countCheck = command((v: Slots<OfSubject>) =>
  db
    .insert(checks)
    .values({ subject: v.subject, times: sql`array[${NOW}]` })
    .onConflictDoUpdate({
      target: checks.subject,
      set: { times: sql`array(select checked ${ofLastHour}) || ${NOW}` },
      setWhere: sql`not ${hourIsFull}`,
    }),
);

/** No row: the hour has room. */
export const findHourlyWait = row((v: Slots<OfSubject>) =>
  db
    .select({
      secondsLeft: sql<number>`(select ${secondsLeftOf('1 hour', sql`min(checked)`)} ${ofLastHour})`,
    })
    .from(checks)
    .where(and(eq(checks.subject, v.subject), hourIsFull)),
);

export const uncountCheck = command((v: Slots<OfSubject>) =>
  db
    .update(checks)
    .set({ times: sql`${checks.times}[:cardinality(${checks.times}) - 1]` })
    .where(eq(checks.subject, v.subject)),
);

export const forgetChecks = command((v: Slots<OfSubject>) =>
  db.delete(checks).where(eq(checks.subject, v.subject)),
);

export const deleteOldChecks = command((v: Slots<{ most: number }>) =>
  deleteSome(checks, sql`not exists (select ${ofLastHour})`, v.most),
);
