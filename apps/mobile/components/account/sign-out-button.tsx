import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { LogOut } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/context/connectivity';
import { useWords } from '@/context/language';
import { useSession } from '@/context/session';
import { useAttempt } from '@/hooks/writes/use-attempt';

export function SignOutButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useWords();
  const online = useOnline();
  const signOut = useAttempt(useSession().signOut);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant={variant} icon={LogOut} label={t('profile.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          local
          title={t('signOut.title')}
          icon={LogOut}
          tone="danger"
          confirmLabel={t('signOut.confirm')}
          submission={signOut}
          onClose={() => setAsking(false)}
        >
          <Text>{t('signOut.text')}</Text>
          {!online && <Notice tone="warning" title={t('signOut.offline')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
