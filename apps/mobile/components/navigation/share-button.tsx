import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { Share2 } from '@/components/ui/icons';
import { FailureNotice } from '@/components/ui/notice';
import { useToast } from '@/components/ui/toast';
import { useWords } from '@/context/language';
import { useAttempt } from '@/hooks/writes/use-attempt';
import { shareText } from '@/lib/device/share';

interface ShareButtonProps {
  text: () => string;
  label?: string;
  /** With it, the button is an icon alone. */
  iconLabel?: string;
}

export function ShareButton({ text, label, iconLabel }: ShareButtonProps): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const sharing = useAttempt(async () => {
    if ((await shareText(text())) === 'copied') toast(t('share.copied'));
  });
  return (
    <>
      {iconLabel ? (
        <IconButton icon={Share2} color="primary" label={iconLabel} onPress={sharing.submit} />
      ) : (
        <Button variant="outline" icon={Share2} label={label ?? t('share.action')} onPress={sharing.submit} />
      )}
      <FailureNotice error={sharing.error} />
    </>
  );
}
