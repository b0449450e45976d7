import type { ReactElement } from 'react';
import { useWords } from '@/context/language';
import { IconButton } from './button';
import { RefreshCw } from './icons';

/** For those who do not know to pull, and for browsers, where pulling does nothing. */
export function RefreshButton({ busy, onPress }: { busy: boolean; onPress: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <IconButton
      label={t('common.refresh')}
      icon={RefreshCw}
      color={busy ? 'outline' : 'primary'}
      onPress={onPress}
    />
  );
}
