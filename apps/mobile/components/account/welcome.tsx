import { router } from 'expo-router';
import { type ReactElement, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { LinkedOffer } from '@/components/offers/linked-offer';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Hen } from '@/components/ui/hen';
import { IconTile } from '@/components/ui/icon';
import { Banknote, Truck, Warehouse } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useOfferFigures } from '@/hooks/offers/use-offer-figures';
import { linkedOfferId } from '@/lib/navigation/return-path';
import { currentFarewell, onFarewell } from '@/lib/session/farewell';
import { NoticeButton } from './notice-button';
import { LanguagePicker } from './preference-pickers';

const POINTS = [
  { icon: Warehouse, text: 'welcome.farmers' },
  { icon: Truck, text: 'welcome.wholesalers' },
  { icon: Banknote, text: 'welcome.noFees' },
] as const;

function Introduction(): ReactElement {
  const { t } = useWords();
  return (
    <>
      <View className="items-center gap-2 py-4">
        <View className="mb-2 size-24 items-center justify-center rounded-3xl bg-primary">
          <Hen size={72} color="primary-foreground" />
        </View>
        <Text variant="display" role="heading" centered className="max-w-full">
          {t('common.appName')}
        </Text>
        <Text color="muted-foreground" centered>
          {t('welcome.purpose')}
        </Text>
      </View>
      {POINTS.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <IconTile glyph={icon} tone="primary" size={44} />
          <Text className="flex-1">{t(text)}</Text>
        </View>
      ))}
    </>
  );
}

export function Welcome(): ReactElement {
  const { t } = useWords();
  const farewell = useSyncExternalStore(onFarewell, currentFarewell);
  const reason = farewell && (
    <Notice
      tone={farewell === 'deleted' ? 'muted' : 'warning'}
      title={t(`farewells.${farewell}.title`)}
      text={t(`farewells.${farewell}.text`)}
      urgent
    />
  );
  const linked = useOfferFigures(linkedOfferId());
  const offer = linked.isSuccess && linked.data;
  const footer = (
    <ActionBar summary={reason}>
      <Button
        variant={offer ? 'primary' : 'outline'}
        label={t(offer ? 'link.signUp' : 'auth.createAccount')}
        onPress={() => router.navigate('/sign-up')}
      />
      <Button
        variant={offer ? 'outline' : 'primary'}
        label={t('auth.signIn')}
        onPress={() => router.navigate('/sign-in')}
      />
    </ActionBar>
  );
  return (
    <Screen>
      <ScrollBody footer={footer}>
        <LanguagePicker />
        {offer ? <LinkedOffer offer={offer} /> : linked.isLoading ? <Loading /> : <Introduction />}
        <NoticeButton name="privacy" variant="link" />
      </ScrollBody>
    </Screen>
  );
}
