import type { ReactElement } from 'react';
import { useWords } from '@/context/language';
import { useArmed } from '@/hooks/writes/use-armed';
import type { Submission } from '@/hooks/writes/use-attempt';
import { Button, type ButtonProps } from './button';
import { RefreshCw } from './icons';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
  submission: Submission;
}

export function SubmitButton({ submission, ...button }: SubmitButtonProps): ReactElement {
  const { t } = useWords();
  const shared = { onPress: submission.submit, busy: submission.busy, held: !useArmed() };
  // A lost reply looks like being offline, and is the very moment when the user must be able to ask again.
  return submission.unsettled ? (
    <Button {...shared} variant={button.variant} label={t('common.retry')} icon={RefreshCw} />
  ) : (
    <Button {...shared} {...button} writes />
  );
}
