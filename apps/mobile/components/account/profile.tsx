import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { BellButton } from '@/components/navigation/bell-button';
import { NotificationSettings } from '@/components/notifications/notification-settings';
import { ConnectHint } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { IconTile } from '@/components/ui/icon';
import { Ban, KeyRound, Pencil, Trash2, Truck, Warehouse } from '@/components/ui/icons';
import { Card, FactRow } from '@/components/ui/layout';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useSession } from '@/context/session';
import { useProfileRefresh } from '@/hooks/account/use-account';
import { DeleteAccountSheet } from './delete-account-sheet';
import { IdentifierSheet } from './identifier-sheet';
import { PasswordSheet } from './password-sheet';
import { NoticeButton } from './notice-button';
import { LanguagePicker, ThemePicker } from './preference-pickers';
import { SignOutButton } from './sign-out-button';
import { SupportContact } from './support-contact';

export function Profile(): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { user } = useSession();
  useProfileRefresh();
  const [sheet, setSheet] = useState<'password' | 'identifier' | 'delete' | null>(null);
  if (!user?.role || !user.displayName || !user.region || !user.phone) return null;

  const otherPhone = user.identifier.includes('@') || user.identifier === user.phone ? undefined : user.phone;
  const close = (): void => setSheet(null);
  return (
    <Screen title={t('tabs.profile')} actions={<BellButton />}>
      <ScrollBody>
        <View className="items-center gap-1">
          <IconTile glyph={user.role === 'farmer' ? Warehouse : Truck} tone="primary" size={96} round />
          <Text variant="page" centered className="max-w-full">
            {words.name({ displayName: user.displayName, deleted: false })}
          </Text>
          <Text variant="secondary">{t(`roles.${user.role}`)}</Text>
        </View>
        <Card>
          <FactRow label={t('profile.region')} value={words.region(user.region)} />
          <FactRow label={t('profile.phone')} value={words.phone(user.phone)} />
          <FactRow label={t('profile.signsInWith')} value={words.identifier(user.identifier)} />
          <Button
            variant="tinted"
            writes
            icon={Pencil}
            label={t('profile.edit')}
            onPress={() => router.navigate('/edit-profile')}
          />
          <Button
            variant="outline"
            writes
            label={
              otherPhone
                ? t('identifier.usePhone', { number: words.phone(otherPhone) })
                : t('identifier.change')
            }
            onPress={() => setSheet('identifier')}
          />
          <ConnectHint />
        </Card>
        <Field label={t('profile.language')}>
          <LanguagePicker />
        </Field>
        <Field label={t('profile.theme')}>
          <ThemePicker />
        </Field>
        <NotificationSettings />
        <Button
          variant="outline"
          writes
          icon={KeyRound}
          label={t('password.change')}
          onPress={() => setSheet('password')}
        />
        <Button
          variant="outline"
          icon={Ban}
          label={t('block.list')}
          onPress={() => router.navigate('/blocked')}
        />
        <NoticeButton name="privacy" variant="outline" />
        <NoticeButton name="terms" variant="outline" />
        <SignOutButton variant="outline" />
        <Button
          variant="caution"
          writes
          icon={Trash2}
          label={t('profile.delete')}
          onPress={() => setSheet('delete')}
        />
        <SupportContact />
      </ScrollBody>
      {sheet === 'identifier' && <IdentifierSheet suggestedPhone={otherPhone} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet role={user.role} onClose={close} />}
    </Screen>
  );
}
