import { expect, it } from 'vitest';
import { CURSOR_HOURS, cursorAt, holdsAt, readCursor } from './cursor';

const moment = { life: 'first', snapshot: '4294967300:4294967400:4294967300,4294967399', hour: 500_000 };
const cursor = readCursor(cursorAt(moment, 'user'));

it("carries a snapshot's transactions, past 32 bits", () => {
  expect(cursor).toMatchObject({
    oldestXid: 4294967300,
    nextXid: 4294967400,
    runningXids: [4294967300, 4294967399],
  });
  expect(readCursor(cursorAt({ ...moment, snapshot: '7:7:' }, 'user'))).toMatchObject({
    oldestXid: 7,
    nextXid: 7,
    runningXids: [],
  });
});

it('holds for one user, in one life of the database, until it lapses', () => {
  const lastHour = moment.hour + CURSOR_HOURS;
  expect(holdsAt({ ...moment, hour: lastHour }, cursor, 'user')).toBe(true);
  expect(holdsAt({ ...moment, hour: lastHour + 1 }, cursor, 'user')).toBe(false);
  expect(holdsAt({ ...moment, life: 'second' }, cursor, 'user')).toBe(false);
  expect(holdsAt(moment, cursor, 'another')).toBe(false);
});
