import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { BellOff, Clock } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/context/language';
import { useNotificationPermission } from '@/hooks/notifications/use-push';

export function PermissionBanner(): ReactElement | null {
  const { t } = useWords();
  const { denied, canOpenSettings, openSettings } = useNotificationPermission();
  if (!denied) return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.off')}
      text={t(canOpenSettings ? 'notifications.offAdvice' : 'notifications.offAdviceBrowser')}
    >
      {canOpenSettings && (
        <Button variant="outline" label={t('notifications.openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}

export function NotificationSettings(): ReactElement {
  const { t } = useWords();
  const advice = t(
    Platform.OS === 'web' ? 'notifications.closedAdviceBrowser' : 'notifications.closedAdvice',
  );
  return (
    <Field label={t('notifications.title')}>
      <View className="gap-2">
        <PermissionBanner />
        <Notice tone="muted" icon={Clock} title={t('notifications.closed')} text={advice} />
      </View>
    </Field>
  );
}
