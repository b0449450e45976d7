import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useWords } from '@/context/language';
import { IDLE } from '@/hooks/writes/submission';
import { guardUnload, undoHistoryStep } from '@/lib/navigation/browser-exit';
import { ConfirmSheet } from './confirm-sheet';
import { TriangleAlert } from './icons';
import { Text } from './text';

/** Asks before Back throws away what was typed. What has been sent is kept with its write, and needs no question. */
export function LeaveGuard({ form }: { form: { dirty: boolean; locked: boolean } }): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const unsaved = form.dirty && !form.locked;

  useEffect(() => (unsaved ? guardUnload() : undefined), [unsaved]);
  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (action.type === 'RESET') undoHistoryStep();
    setHeld(action);
  });

  return (
    held && (
      <ConfirmSheet
        local
        title={t('leave.title')}
        icon={TriangleAlert}
        tone="danger"
        confirmLabel={t('leave.discard')}
        declineLabel={t('leave.stay')}
        submission={{ ...IDLE, submit: () => navigation.dispatch(held) }}
        onClose={() => setHeld(null)}
      >
        <Text>{t('leave.text')}</Text>
      </ConfirmSheet>
    )
  );
}
