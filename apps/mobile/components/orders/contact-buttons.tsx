import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { MessageCircle, Phone } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/context/language';
import { callPhone, openWhatsApp } from '@/lib/device/contact';

/** On a card it is Call alone, in short. */
export function ContactButtons({ phone, onCard }: { phone: string; onCard?: boolean }): ReactElement {
  const words = useWords();
  const { t } = words;
  const [failed, setFailed] = useState(false);
  const number = words.phone(phone);
  const reach = (by: typeof callPhone) => (): void => void by(phone).then((opened) => setFailed(!opened));
  const call = { icon: Phone, label: t('order.call', { number }), onPress: reach(callPhone) };
  return (
    <>
      {onCard ? (
        <Button {...call} compact variant="tinted" shortLabel={t('order.callShort')} />
      ) : (
        <Row>
          <Button {...call} shortLabel={number} />
          <Button
            variant="tinted"
            icon={MessageCircle}
            label={t('order.whatsApp')}
            onPress={reach(openWhatsApp)}
          />
        </Row>
      )}
      {failed && <Notice tone="warning" title={t('order.callFailed', { number })} urgent />}
    </>
  );
}
