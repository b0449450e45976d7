import type { BlockedUser } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Ban } from '@/components/ui/icons';
import { Card } from '@/components/ui/layout';
import { ProgressNotice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Awaiting, EmptyState } from '@/components/ui/states';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useBlocked } from '@/hooks/account/use-blocked';
import { useWrite } from '@/hooks/writes/use-write';

/** It stays busy until the list comes back without its row. */
const awaitList = (): void => undefined;

function BlockedRow({ user }: { user: BlockedUser }): ReactElement {
  const words = useWords();
  const write = useWrite('unblock', user.id, awaitList);
  return (
    <Card>
      <Text variant="strong">{words.list(words.name(user), words.region(user.region))}</Text>
      <SubmitButton
        variant="outline"
        label={words.t('block.lift')}
        submission={{ ...write, submit: () => write.submit(undefined) }}
      />
      <ProgressNotice progress={write} />
    </Card>
  );
}

export function BlockedList(): ReactElement {
  const { t } = useWords();
  const { data, error, refetch } = useBlocked();
  return (
    <Screen title={t('block.list')} back>
      <ScrollBody>
        {data?.map((user) => <BlockedRow key={user.id} user={user} />) ?? (
          <Awaiting error={error} onRetry={() => void refetch()} />
        )}
        {data?.length === 0 && <EmptyState icon={Ban} title={t('block.none')} />}
      </ScrollBody>
    </Screen>
  );
}
