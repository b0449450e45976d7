import type { ReactElement } from 'react';
import { useWords } from '@/context/language';
import { isBusy, type Submission } from '@/hooks/writes/submission';
import { useArmed } from '@/hooks/writes/use-armed';
import { Button, type ButtonProps } from './button';
import { RefreshCw } from './icons';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'writes' | 'compact'> {
  submission: Submission;
}

export function SubmitButton({ submission, writes = true, ...button }: SubmitButtonProps): ReactElement {
  const { t } = useWords();
  const busy = isBusy(submission);
  const look = busy
    ? { label: t(submission.state === 'unknown' ? 'writes.checking' : 'writes.sending') }
    : submission.canRetry && { label: t('common.retry'), icon: RefreshCw };
  return (
    <Button
      {...button}
      {...look}
      writes={writes}
      busy={busy}
      held={!useArmed()}
      onPress={submission.submit}
    />
  );
}
