// The writes that are under way, or whose end the user has yet to see. They outlive the screens that made them.
import { createListeners, type Unsubscribe } from '../runtime/listeners';
import { WRITES } from './kinds';
import { eraseWrite, saveWrite } from './saved';
import { isSameSlot, isUnderWay, type Slot, type Write } from './write';

export interface Writes {
  readonly all: readonly Write[];
  /** Those whose own control is on screen. The rest are shown as news. */
  readonly watched: readonly Slot[];
}

let writes: Writes = { all: [], watched: [] };
const changes = createListeners();
const successes = createListeners<{ write: Write; watched: boolean }>();

export const onWritesChange = changes.add;
export const onWriteDone = successes.add;

export function currentWrites(): Writes {
  return writes;
}

export function setWrites(part: Partial<Writes>): void {
  writes = { ...writes, ...part };
  changes.notify();
}

export function writeIn(slot: Slot): Write | undefined {
  return writes.all.find((write) => isSameSlot(write, slot));
}

const othersThan = (slot: Slot): Write[] => writes.all.filter((write) => !isSameSlot(write, slot));

/** Forgets a write that has ended. */
export function dismissWrite(slot: Slot): void {
  const write = writeIn(slot);
  if (!write || isUnderWay(write)) return;
  eraseWrite(slot);
  setWrites({ all: othersThan(slot) });
}

export function recordWrite(write: Write): void {
  const done = write.state === 'done';
  if (done) eraseWrite(write);
  else saveWrite(write);
  if (done && WRITES[write.kind].evident) return setWrites({ all: othersThan(write) });
  const watched = writes.watched.some((slot) => isSameSlot(slot, write));
  if (done) successes.notify({ write, watched });
  setWrites({ all: done && watched ? othersThan(write) : [...othersThan(write), write] });
}

/** A control shows this slot's write until the returned function is called. By then any failure has been seen. */
export function watchWrite(slot: Slot): Unsubscribe {
  // An earlier success says nothing about the control that has just opened.
  if (writeIn(slot)?.state === 'done') dismissWrite(slot);
  setWrites({ watched: [...writes.watched, slot] });
  return () => {
    dismissWrite(slot);
    setWrites({ watched: writes.watched.filter((other) => other !== slot) });
  };
}
