import { contactLink } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useWords } from '@/context/language';
import { useServerInfo } from '@/hooks/account/use-account';
import { openLink } from '@/lib/device/contact';

/** The people who run the market, if they have said how to reach them. */
export function SupportContact({ label }: { label?: string }): ReactElement | null {
  const words = useWords();
  const contact = useServerInfo().data?.supportContact;
  if (!contact) return null;
  const link = contactLink(contact);
  return (
    <Field label={label ?? words.t('notices.contact')}>
      {link ? (
        <Button variant="tinted" label={words.written(contact)} onPress={() => void openLink(link)} />
      ) : (
        <Text selectable>{words.written(contact)}</Text>
      )}
    </Field>
  );
}
