import type { ReactElement } from 'react';
import { useWords } from '@/context/language';
import type { Submission } from '@/hooks/writes/submission';
import { ActionBar } from './action-bar';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet, type SheetProps } from './sheet';
import { SubmitButton } from './submit-button';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'held'> {
  confirmLabel: string;
  declineLabel?: string;
  submission: Submission;
  /** What is being agreed to, where that can change under the thumb. The button then waits a moment again. */
  terms?: string;
  /** Stays in view with the buttons. */
  warning?: ReactElement | false;
  /** Why it can no longer be confirmed. */
  frozenBy?: string | false;
  /** It needs no signal. */
  local?: boolean;
}

/** Every confirmation: a consequence or some fields, then the way out and the way on. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { confirmLabel, declineLabel, submission, terms, warning, frozenBy, local, ...sheet } = props;
  const { t } = useWords();
  const sending = submission.state === 'sending';
  // What has been sent cannot be called back, so nothing may look as if it could.
  const decline =
    submission.state === 'unknown' ? t('writes.leaveWaiting') : (declineLabel ?? t('common.notNow'));
  return (
    <Sheet
      {...sheet}
      held={sending}
      footer={
        <ActionBar
          writes={!local}
          progress={submission}
          summary={frozenBy ? <Notice tone="muted" title={frozenBy} urgent /> : warning}
        >
          <Button variant="outline" label={decline} disabled={sending} onPress={sheet.onClose} />
          {!frozenBy && (
            <SubmitButton
              key={`${confirmLabel} ${terms}`}
              label={confirmLabel}
              variant={sheet.tone === 'danger' ? 'danger' : 'primary'}
              writes={!local}
              submission={submission}
            />
          )}
        </ActionBar>
      }
    />
  );
}
