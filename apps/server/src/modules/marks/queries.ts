// A write marks what it changed for everyone who can see it, so that asking what is new reads only the answer.
import { and, eq, gte, lt, or, type SQL, sql, type SQLWrapper, type WithSubquery } from 'drizzle-orm';
import { ago, deleteSome, insertEach, isNotDeleted } from '../../db/fragments';
import { changeMarks as marks, NOW } from '../../db/schema';
import { command, db, row, rows, type Slots, type Statement } from '../../db/statement';
import type { Mark } from '../context';
import { CURSOR_HOURS, type Horizon } from './cursor';

/** Further behind than this, the open business is the shorter answer. */
export const MOST_MARKS = 200;

const markFields = { userId: marks.userId, kind: marks.kind, subjectId: marks.subjectId };

/** One mark for each row of `from`. */
export function markEach(
  kind: Mark['kind'],
  subjectId: SQLWrapper,
  userId: SQLWrapper,
  from: SQLWrapper,
): SQL {
  return sql`select ${userId} as user_id, ${kind} as kind, ${subjectId} as subject_id from ${from}`;
}

export interface MarkedWrite {
  /** The writes, as parts of one WITH. */
  readonly steps: WithSubquery[];
  /** Each made by `markEach`. */
  readonly marks: SQL[];
}

/**
 * One statement that makes a change and marks it. Deleted users get no mark.
 * Answers with the marks, to be announced after the commit.
 */
export function marking<Values extends object>(
  build: (values: Slots<Values>) => MarkedWrite,
): Statement<Values, Mark[]> {
  return rows((v: Slots<Values>) => {
    const write = build(v);
    const inserting = insertEach(
      marks,
      { userId: sql`user_id`, kind: sql`kind`, subjectId: sql`subject_id` },
      sql`(${sql.join(write.marks, sql` union all `)}) due where ${isNotDeleted(sql`user_id`)}`,
    );
    const marked = db.$with('marked', markFields).as(sql`${inserting} returning user_id, kind, subject_id`);
    return db
      .with(...write.steps, marked)
      .select()
      .from(marked);
  });
}

type Since = Horizon & { userId: string };

/** Transactions commit in any order, so those that were running at the horizon count as after it. */
function isNew(v: Slots<Since>): SQL | undefined {
  return and(
    eq(marks.userId, v.userId),
    gte(marks.xid, v.oldestXid),
    or(gte(marks.xid, v.nextXid), sql`${marks.xid} = any(${v.runningXids})`),
    // A backup may bring marks from a cluster that had counted further.
    lt(marks.xid, sql`pg_snapshot_xmax(pg_current_snapshot())::text::bigint`),
  );
}

/**
 * Transaction ids compare only within one life of the database. A copied folder or a failover has another start
 * time, a restore writes the table to another file, and recovery from a crash resets the statistics.
 */
const LIFE = sql<string>`concat_ws(' ', pg_postmaster_start_time(), pg_relation_filepath('change_marks'), stats_reset)`;

/** The whole of a poll that finds nothing. */
export const lookSince = row((v: Slots<Since>) =>
  db
    .select({
      life: LIFE,
      snapshot: sql<string>`pg_current_snapshot()::text`,
      hour: sql<number>`floor(extract(epoch from ${NOW}) / 3600)::int`,
      isBehind: sql<boolean>`exists ${db.select(markFields).from(marks).where(isNew(v))}`,
    })
    .from(sql`pg_stat_bgwriter`),
);

export const listMarksSince = rows((v: Slots<Since>) =>
  db
    .select(markFields)
    .from(marks)
    .where(isNew(v))
    .limit(MOST_MARKS + 1),
);

export const deleteMarksOf = command((v: Slots<{ userId: string }>) =>
  db.delete(marks).where(eq(marks.userId, v.userId)),
);

/** A day after the last cursor that could ask for them has lapsed. */
export const deleteOldMarks = command((v: Slots<{ most: number }>) =>
  deleteSome(marks, lt(marks.createdAt, ago(`${CURSOR_HOURS + 24} hours`)), v.most),
);
