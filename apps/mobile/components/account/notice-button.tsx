import { topicsOf } from '@poultry-market/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ClipboardList, ShieldCheck } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';

const ICONS = { privacy: ShieldCheck, terms: ClipboardList };

/** Opens the privacy notice or the terms of use, with no need of a signal. */
export function NoticeButton({
  name,
  variant,
}: { name: keyof typeof ICONS } & Pick<ButtonProps, 'variant'>): ReactElement {
  const { t, language } = useWords();
  const [open, setOpen] = useState(false);
  const heading = t(`notices.${name}`);
  return (
    <>
      <Button variant={variant} icon={ICONS[name]} label={heading} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={heading} icon={ICONS[name]} onClose={() => setOpen(false)}>
          {topicsOf(name, language).map(({ title, text }) => (
            <View key={title}>
              <Text variant="strong" role="heading" aria-level={3}>
                {title}
              </Text>
              <Text>{text}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
