import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ShieldCheck } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';

export function PrivacyNotice({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant={variant} icon={ShieldCheck} label={t('privacy.title')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('privacy.title')} icon={ShieldCheck} onClose={() => setOpen(false)}>
          {(['kept', 'seen', 'erased'] as const).map((topic) => (
            <View key={topic}>
              <Text variant="strong" role="heading" aria-level={3}>
                {t(`privacy.${topic}.title`)}
              </Text>
              <Text>{t(`privacy.${topic}.text`)}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
