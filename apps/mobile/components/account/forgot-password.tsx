import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { KeyRound } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/sheet';
import { FailureState, Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useServerInfo } from '@/hooks/account/use-account';
import { SupportContact } from './support-contact';

function WhomToAsk(): ReactElement {
  const { t } = useWords();
  const { data, error, refetch } = useServerInfo();
  if (data === undefined)
    return error ? <FailureState error={error} onRetry={() => void refetch()} /> : <Loading />;
  if (data.supportContact === null) return <Text>{t('auth.forgotWithoutContact')}</Text>;
  return <SupportContact label={t('auth.forgotWithContact')} />;
}

export function ForgotPassword(): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="link" label={t('auth.forgot')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('auth.forgot')} icon={KeyRound} onClose={() => setOpen(false)}>
          <WhomToAsk />
        </Sheet>
      )}
    </>
  );
}
