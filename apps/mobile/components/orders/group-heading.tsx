import { type Order, sumOrders } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ShareButton } from '@/components/navigation/share-button';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { statementText } from '@/lib/i18n/shared-text';

interface GroupHeadingProps {
  title: string;
  /** The statement's heading, which must still be true tomorrow. */
  datedTitle?: string;
  /** All the deals of the group, or none while only some are known. */
  deals?: Order[];
}

export function GroupHeading({ title, datedTitle = title, deals = [] }: GroupHeadingProps): ReactElement {
  const words = useWords();
  const { role } = useTrader();
  return (
    <View className="flex-row flex-wrap items-center py-1">
      <View className="flex-1">
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
        {deals.length > 0 && (
          <Text variant="label" color="primary">
            {words.sum(sumOrders(deals))}
          </Text>
        )}
      </View>
      {deals.length > 0 && (
        <ShareButton
          iconLabel={words.t('share.statement', { title })}
          text={() => statementText(datedTitle, deals, role, words)}
        />
      )}
    </View>
  );
}
