import { and, eq, gt, lte, ne, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { ago, deleteSome } from '../../db/fragments';
import { NOW, sessions, users } from '../../db/schema';
import { command, db, row, rows, type Slots } from '../../db/statement';
import { sessionEndedSignal } from '../events/queries';

const isLive = gt(sessions.refreshedAt, ago('180 days'));

export const insertSession = command((v: Slots<{ sessionId: string; userId: string }>) =>
  db.insert(sessions).values({ id: v.sessionId, userId: v.userId }),
);

export const findLiveSessions = rows((v: Slots<{ sessionIds: string[] }>) =>
  db
    .select({ sessionId: sessions.id, userId: sessions.userId, role: users.role })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(sql`${sessions.id} = any(${v.sessionIds})`, isLive)),
);

/** Keeps it from ending until the transaction does. */
export const holdSession = row((v: Slots<{ sessionId: string }>) =>
  db.select({ id: sessions.id }).from(sessions).where(eq(sessions.id, v.sessionId)).for('key share'),
);

/** Touches no row when a token of a later generation has been presented. */
export const renewSession = command((v: Slots<{ sessionId: string; generation: number }>) =>
  db
    .update(sessions)
    .set({ generation: v.generation, refreshedAt: NOW })
    .where(and(eq(sessions.id, v.sessionId), lte(sessions.generation, v.generation), isLive)),
);

/** On commit, every server hears of it and ends the sessions' event streams. */
function ending(which: SQL | undefined): SQLWrapper {
  const ended = db
    .$with('ended')
    .as(db.delete(sessions).where(which).returning({ id: sessions.id, userId: sessions.userId }));
  return db
    .with(ended)
    .select({ signal: sessionEndedSignal(ended.id, ended.userId) })
    .from(ended);
}

export const endSession = command((v: Slots<{ sessionId: string }>) => ending(eq(sessions.id, v.sessionId)));

export const endSessionsOf = command((v: Slots<{ userId: string }>) => ending(eq(sessions.userId, v.userId)));

export const endOtherSessions = command((v: Slots<{ userId: string; sessionId: string }>) =>
  ending(and(eq(sessions.userId, v.userId), ne(sessions.id, v.sessionId))),
);

export const deleteDeadSessions = command((v: Slots<{ most: number }>) =>
  deleteSome(sessions, not(isLive), v.most),
);
