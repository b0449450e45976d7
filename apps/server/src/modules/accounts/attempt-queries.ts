import { eq, lt, sql } from 'drizzle-orm';
import { ago, deleteSome } from '../../db/fragments';
import { NOW, passwordAttempts as tried } from '../../db/schema';
import { command, db, row, type Slots } from '../../db/statement';

const FREE_ATTEMPTS = 10;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 15 * 60;
const FORGOTTEN_AFTER = '1 day';

interface OfSubject {
  subject: string;
}

/** Doubles with each wrong password. The exponent is capped only so that it cannot overflow. */
const waitSeconds = sql`case when ${tried.attempts} < ${FREE_ATTEMPTS} then null else least(
  ${FIRST_WAIT_SECONDS} * 2 ^ least(${tried.attempts} - ${FREE_ATTEMPTS}, 20), ${LONGEST_WAIT_SECONDS}) end`;

const secondsLeft = sql<number>`coalesce(ceil(${waitSeconds} - extract(epoch from ${NOW} - ${tried.lastAt})), 0)::int`;

/** Counts a try before the password is checked, so that parallel guesses gain nothing. No row: it must wait. */
export const countAttempt = command((v: Slots<OfSubject>) =>
  db
    .insert(tried)
    .values({ subject: v.subject, attempts: 1 })
    .onConflictDoUpdate({
      target: tried.subject,
      set: { attempts: sql`${tried.attempts} + 1`, lastAt: NOW },
      setWhere: sql`${secondsLeft} <= 0`,
    }),
);

export const findWait = row((v: Slots<OfSubject>) =>
  db.select({ secondsLeft }).from(tried).where(eq(tried.subject, v.subject)),
);

export const forgetAttempts = command((v: Slots<OfSubject>) =>
  db.delete(tried).where(eq(tried.subject, v.subject)),
);

export const deleteOldAttempts = command((v: Slots<{ most: number }>) =>
  deleteSome(tried, lt(tried.lastAt, ago(FORGOTTEN_AFTER)), v.most),
);
