import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { KeyRound } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/sheet';
import { FailureState, Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useServerInfo } from '@/hooks/account/use-account';

function SupportContact(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { data, error, refetch } = useServerInfo();
  if (data === undefined)
    return error ? <FailureState error={error} onRetry={() => void refetch()} /> : <Loading />;
  if (data.supportContact === null) return <Text>{t('auth.forgotWithoutContact')}</Text>;
  return (
    <>
      <Text>{t('auth.forgotWithContact')}</Text>
      <Text variant="title" color="primary" selectable>
        {words.written(data.supportContact)}
      </Text>
    </>
  );
}

export function ForgotPassword(): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="link" label={t('auth.forgot')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('auth.forgot')} icon={KeyRound} onClose={() => setOpen(false)}>
          <SupportContact />
        </Sheet>
      )}
    </>
  );
}
