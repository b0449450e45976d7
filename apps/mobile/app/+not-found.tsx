import type { ReactElement } from 'react';
import { Missing } from '@/components/ui/detail-screen';
import { Screen } from '@/components/ui/screen';
import { useWords } from '@/context/language';

export default function NotFoundRoute(): ReactElement {
  const { t } = useWords();
  return (
    <Screen title={t('common.appName')}>
      <Missing title={t('errors.not_found')} />
    </Screen>
  );
}
