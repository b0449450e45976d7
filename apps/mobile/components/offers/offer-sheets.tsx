import {
  isLockedByOrders,
  type Offer,
  priceForm,
  remainingForm,
  soldKg,
  typedKilos,
} from '@poultry-market/domain';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PendingLines } from '@/components/orders/pending-lines';
import { Button } from '@/components/ui/button';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ui/confirm-sheet';
import { Banknote, Lock, Weight } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { useMarketHint } from './market-hint';
import { PendingLock } from './pending-lock';

export type OfferSheetName = 'price' | 'remaining' | 'close';

interface OfferSheetProps {
  offer: Offer;
  onClose: () => void;
}

function useCloseSheet({ offer, onClose }: OfferSheetProps): ConfirmSheetProps {
  const words = useWords();
  const { t } = words;
  const write = useWrite('closeOffer', offer.id, onClose);
  const count = offer.pendingOrders ?? 0;
  return {
    title: t('closeOffer.title'),
    icon: Lock,
    tone: 'danger',
    confirmLabel: t('closeOffer.confirm'),
    terms: String(count),
    submission: { ...write, submit: () => write.submit({ status: 'closed' }) },
    onClose,
    children: (
      <>
        <Text variant="strong">
          {t('closeOffer.left', { kg: words.kg(offer.remainingKg), price: words.price(offer.pricePerKgMad) })}
        </Text>
        {count > 0 && (
          <Notice tone="warning" title={t('closeOffer.rejects', { count })}>
            <PendingLines offerId={offer.id} />
          </Notice>
        )}
        <Text>{t('closeOffer.text')}</Text>
      </>
    ),
  };
}

function PriceSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const write = useWrite('changePrice', offer.id, onClose);
  const form = useSchemaForm({
    schema: priceForm,
    initial: { pricePerKgMad: words.editable(offer.pricePerKgMad) },
    follows: true,
    save: write.submit,
    progress: write,
  });
  const hint = useMarketHint(offer.region);
  return (
    <ConfirmSheet
      title={t('offer.changePrice')}
      icon={Banknote}
      confirmLabel={t('common.save')}
      submission={form}
      dirty={form.dirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="pricePerKgMad"
        kind="decimal"
        label={t('offer.price')}
        unit={t('units.mad')}
        hint={hint}
        locked={form.locked}
        onSubmit={form.submit}
      />
    </ConfirmSheet>
  );
}

function RemainingSheet(props: OfferSheetProps): ReactElement {
  const { offer, onClose } = props;
  const words = useWords();
  const { t } = words;
  const write = useWrite('correctRemaining', offer.id, onClose);
  const schema = remainingForm(offer);
  const form = useSchemaForm({
    schema,
    initial: { remainingKg: words.editable(offer.remainingKg) },
    follows: true,
    checkedAgainst: soldKg(offer),
    save: write.submit,
    progress: write,
  });
  const typed = useWatch({ control: form.control, name: 'remainingKg' });
  const kg = typedKilos.safeParse(typed).data;
  const mustClose =
    schema.safeParse({ remainingKg: typed }).error?.issues[0]?.message === 'correction_too_low';
  const [closing, setClosing] = useState(false);
  const closeSheet = useCloseSheet(props);
  // The same window with other contents: iOS will not present one while another is leaving.
  if (closing) return <ConfirmSheet {...closeSheet} />;
  return (
    <ConfirmSheet
      title={t('offer.correctRemaining')}
      icon={Weight}
      confirmLabel={t(kg === 0 && !mustClose ? 'offerForm.saveAndClose' : 'common.save')}
      submission={form}
      dirty={form.dirty}
      onClose={onClose}
    >
      <Text variant="secondary">{t('offer.correctExplained', { kg: words.kg(soldKg(offer)) })}</Text>
      <TextField
        control={form.control}
        name="remainingKg"
        kind="whole"
        label={t('offer.remaining')}
        unit={t('units.kg')}
        hint={kg === undefined ? null : words.kgInBirds(kg, offer.avgWeightKg)}
        locked={form.locked}
        onSubmit={form.submit}
      />
      {kg === 0 && !mustClose && <Notice tone="warning" text={t('offer.zeroCloses')} />}
      {mustClose && (
        <Button
          variant="caution"
          icon={Lock}
          label={t('offer.closeInstead')}
          onPress={() => setClosing(true)}
        />
      )}
    </ConfirmSheet>
  );
}

function CloseSheet(props: OfferSheetProps): ReactElement {
  return <ConfirmSheet {...useCloseSheet(props)} />;
}

export function OfferSheet({ name, ...props }: OfferSheetProps & { name: OfferSheetName }): ReactElement {
  const { t } = useWords();
  // An order that arrives while a figure is being typed takes nothing away: saving then says why it cannot.
  const [locked] = useState(() => isLockedByOrders(props.offer.pendingOrders ?? 0));
  if (name === 'close') return <CloseSheet {...props} />;
  if (!locked) return name === 'price' ? <PriceSheet {...props} /> : <RemainingSheet {...props} />;
  return (
    <Sheet
      title={t(name === 'price' ? 'offer.changePrice' : 'offer.correctRemaining')}
      onClose={props.onClose}
    >
      <PendingLock offer={props.offer} onLeave={props.onClose} />
    </Sheet>
  );
}
