import type { Party, Role } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/icon';
import { Truck, Warehouse } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';

/** Who is on the other side, and how long they have traded here. */
export function PartySummary({ party, role }: { party: Party; role: Role }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { memberSince, completedDeals } = party;
  const known = memberSince !== undefined && completedDeals !== undefined;
  return (
    <View className="flex-row gap-3">
      <IconTile
        glyph={role === 'farmer' ? Warehouse : Truck}
        tone={party.deleted ? 'muted' : 'primary'}
        size={44}
      />
      <View className="flex-1">
        <Text variant="section">{words.name(party)}</Text>
        <Text variant="secondary">{`${t(`roles.${role}`)} · ${words.region(party.region)}`}</Text>
        {!party.deleted && (
          // The lines keep their room until they arrive, so nothing moves under the thumb.
          <Text variant="secondary">
            {known
              ? `${t('party.memberSince', { month: words.month(memberSince) })}\n${t('party.deals', { count: completedDeals })}`
              : ' \n '}
          </Text>
        )}
      </View>
    </View>
  );
}
