import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Share2 } from '@/components/ui/icons';
import { FailureNotice } from '@/components/ui/notice';
import { useToast } from '@/components/ui/toast';
import { useWords } from '@/context/language';
import { useAttempt } from '@/hooks/writes/use-attempt';
import { shareText } from '@/lib/device/share';

export function ShareButton({ text }: { text: () => string }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const sharing = useAttempt(async () => {
    if ((await shareText(text())) === 'copied') toast(t('share.copied'));
  });
  return (
    <>
      <Button variant="outline" icon={Share2} label={t('share.action')} onPress={sharing.submit} />
      <FailureNotice error={sharing.error} />
    </>
  );
}
