import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import { useWords } from '@/context/language';
import { guardUnload, undoHistoryStep } from '@/lib/navigation/browser-exit';
import { ActionBar } from './action-bar';
import { Button } from './button';
import { TriangleAlert } from './icons';
import { Sheet } from './sheet';
import { Text } from './text';

interface LeaveGuardProps {
  dirty: boolean;
  /** True while the form is sending itself, and so is the one that leaves. */
  sending: RefObject<boolean>;
}

/** Asks before Back throws away what was typed. */
export function LeaveGuard({ dirty, sending }: LeaveGuardProps): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);

  useEffect(() => (dirty ? guardUnload() : undefined), [dirty]);
  usePreventRemove(dirty, ({ data: { action } }) => {
    if (sending.current) return navigation.dispatch(action);
    if (action.type === 'RESET') undoHistoryStep();
    setHeld(action);
  });

  if (held === null) return null;
  const stay = (): void => setHeld(null);
  return (
    <Sheet
      title={t('leave.title')}
      icon={TriangleAlert}
      tone="warning"
      onClose={stay}
      footer={
        <ActionBar>
          <Button variant="caution" label={t('leave.discard')} onPress={() => navigation.dispatch(held)} />
          <Button label={t('leave.stay')} onPress={stay} />
        </ActionBar>
      }
    >
      <Text>{t('leave.text')}</Text>
    </Sheet>
  );
}
