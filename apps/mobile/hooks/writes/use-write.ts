import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { raiseShield } from '@/lib/device/tap-shield';
import {
  dismissWrite,
  onWriteDone,
  onWritesChange,
  sendWrite,
  standingOf,
  watchWrite,
  writeIn,
} from '@/lib/writes';
import type { Bodies, WriteKind } from '@/lib/writes/kinds';
import { isSameSlot, type Slot, type Write } from '@/lib/writes/write';
import { useView } from '../copy/use-view';
import type { Submission } from './submission';

export function useWriteIn(slot: Slot | null): Write | undefined {
  return useSyncExternalStore(onWritesChange, () => (slot ? writeIn(slot) : undefined));
}

/**
 * A control's hold on a write. While its screen is in front it shows how the write goes, and otherwise the
 * write is news. `onDone` takes the control away, and waits for its screen to be in front.
 */
export function useWrite<Kind extends WriteKind>(
  kind: Kind,
  subject = '',
  onDone?: (write: Write) => void,
  onScreen?: object,
): Submission<Bodies[Kind]> {
  const write = useWriteIn({ kind, subject });
  const focused = useIsFocused();
  const [draft] = useState(write?.state === 'done' ? undefined : write?.body);
  const [sentHere, setSentHere] = useState(false);
  const [done, setDone] = useState<Write | null>(null);
  const standing = useView((view) => standingOf(view, subject));

  const leave = useRef(onDone);
  useEffect(() => {
    leave.current = onDone;
  });
  useLayoutEffect(() => (focused ? watchWrite({ kind, subject }) : undefined), [focused, kind, subject]);
  useEffect(
    () =>
      onWriteDone(
        (news) => leave.current && isSameSlot(news.write, { kind, subject }) && setDone(news.write),
      ),
    [kind, subject],
  );
  useEffect(() => {
    if (!done || !focused) return;
    raiseShield();
    leave.current?.(done);
  }, [done, focused]);

  const shown = write?.state === 'done' || (write?.standing ?? standing) !== standing ? undefined : write;
  return {
    submit(body) {
      raiseShield();
      setSentHere(true);
      void sendWrite(kind, subject, body, onScreen);
    },
    state: (done ?? shown)?.state ?? 'idle',
    error: shown?.error ?? null,
    canRetry: sentHere && shown?.state === 'unsent',
    draft,
    clear: () => dismissWrite({ kind, subject }),
  };
}
