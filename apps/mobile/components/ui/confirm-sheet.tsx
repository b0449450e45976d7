import type { ReactElement } from 'react';
import { useWords } from '@/context/language';
import type { Submission } from '@/hooks/writes/use-attempt';
import { ActionBar } from './action-bar';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { SubmitButton } from './submit-button';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  submission: Submission;
}

/** A sheet that ends in one write: its consequence or its fields, then the way out and the way on. */
export function ConfirmSheet({ confirmLabel, submission, ...sheet }: ConfirmSheetProps): ReactElement {
  const { t } = useWords();
  return (
    <Sheet
      {...sheet}
      footer={
        <ActionBar writes error={submission.error}>
          <Button variant="outline" label={t('common.notNow')} onPress={sheet.onClose} />
          <SubmitButton
            key={confirmLabel}
            label={confirmLabel}
            variant={sheet.tone === 'danger' ? 'danger' : 'primary'}
            submission={submission}
          />
        </ActionBar>
      }
    />
  );
}
