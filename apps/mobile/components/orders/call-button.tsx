import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Phone } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/context/language';
import { callPhone } from '@/lib/device/phone-call';

export function CallButton({ phone }: { phone: string }): ReactElement {
  const words = useWords();
  const [failed, setFailed] = useState(false);
  const number = words.phone(phone);
  return (
    <>
      <Button
        icon={Phone}
        label={words.t('order.call', { number })}
        onPress={() => void callPhone(phone).then((opened) => setFailed(!opened))}
      />
      {failed && <Notice tone="warning" title={words.t('order.callFailed', { number })} urgent />}
    </>
  );
}
