import { router } from 'expo-router';
import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/button';
import { CircleCheck, Clock } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useToast } from '@/components/ui/toast';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { useView } from '@/hooks/copy/use-view';
import { currentCopy } from '@/lib/copy/store';
import { viewOf } from '@/lib/copy/view';
import { writeSubject, writeTitle } from '@/lib/i18n/write-text';
import { WRITES } from '@/lib/writes/kinds';
import { currentWrites, dismissWrite, onWriteDone, onWritesChange } from '@/lib/writes';
import { isSameSlot, isUnderWay, type Write } from '@/lib/writes/write';

const LOOKS = {
  sending: { tone: 'muted', icon: Clock },
  unknown: { tone: 'warning' },
  done: { tone: 'primary', icon: CircleCheck },
  refused: { tone: 'danger' },
  unsent: { tone: 'danger' },
} as const;

/** To what it made, as that now is, or else back to where it was made. */
function open(write: Write): void {
  const { gives, screen } = WRITES[write.kind];
  const result = write.resultId && `/${gives === 'offers' ? 'offer' : 'order'}/${write.resultId}`;
  router.navigate(result ?? screen.replace(':id', write.subject));
  // A form takes back what was typed. A sheet is opened anew by the user, and takes it then.
  if (write.state === 'done') dismissWrite(write);
}

function NewsItem({ write }: { write: Write }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { role } = useTrader();
  const [title, about] = useView((view) => [
    writeTitle(write, view, words),
    writeSubject(write, view, role, words),
  ]);
  const advice =
    write.state === 'unknown' ? t('writes.unknownAdvice') : write.error && words.failure(write.error);
  return (
    <Notice {...LOOKS[write.state]} title={title} text={[about, advice].filter(Boolean).join('\n')} urgent>
      {!isUnderWay(write) && (
        <Row>
          <Button variant="outline" label={t('common.dismiss')} onPress={() => dismissWrite(write)} />
          <Button variant="outline" label={t('common.open')} onPress={() => open(write)} />
        </Row>
      )}
    </Notice>
  );
}

/** How the writes are going whose own screens the user has left. */
export function WriteNews(): ReactElement | null {
  const { all, watched } = useSyncExternalStore(onWritesChange, currentWrites);
  const { height } = useWindowDimensions();
  const news = all.filter((write) => !watched.some((slot) => isSameSlot(slot, write)));
  return news.length === 0 ? null : (
    <ScrollView
      tabIndex={0}
      style={{ flexGrow: 0, maxHeight: height * 0.35 }}
      contentContainerClassName="gap-2 px-4 pt-2"
    >
      {news.map((write) => (
        <NewsItem key={write.key} write={write} />
      ))}
    </ScrollView>
  );
}

/** Confirms each write that succeeds under the user's eyes. */
export function WriteToasts(): null {
  const words = useWords();
  const toast = useToast();
  useEffect(
    () =>
      onWriteDone(({ write, watched }) => {
        if (watched) toast(writeTitle(write, viewOf(currentCopy()), words));
      }),
    [toast, words],
  );
  return null;
}
