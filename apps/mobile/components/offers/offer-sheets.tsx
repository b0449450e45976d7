import {
  isLockedByOrders,
  type Offer,
  patchBetween,
  soldKg,
  typedKilos,
  updateForm,
} from '@poultry-market/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PendingLines } from '@/components/orders/pending-lines';
import { Button } from '@/components/ui/button';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ui/confirm-sheet';
import { Lock, Pencil } from '@/components/ui/icons';
import { Half, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useView } from '@/hooks/copy/use-view';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { ordersList } from '@/lib/copy/lists';
import { useMarketHint } from './market-hint';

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
          {`${words.offerTitle(offer)}\n${t('closeOffer.left', { kg: words.kg(offer.remainingKg), price: words.price(offer.pricePerKgMad) })}`}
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

export function CloseSheet(props: OfferSheetProps): ReactElement {
  return <ConfirmSheet {...useCloseSheet(props)} />;
}

/** The morning's figures in one place, and a way past the orders that hold them. */
export function UpdateSheet(props: OfferSheetProps): ReactElement {
  const { offer, onClose } = props;
  const words = useWords();
  const { t } = words;
  const write = useWrite('updateOffer', offer.id, onClose);
  const confirmation = useWrite('confirmOffer', offer.id, onClose);
  const shownIds = useView(ordersList({ offerId: offer.id, statuses: ['pending'] }).select).map(
    ({ id }) => id,
  );
  const count = shownIds.length;
  const schema = updateForm(offer);
  const form = useSchemaForm({
    schema,
    initial: {
      pricePerKgMad: words.editable(offer.pricePerKgMad),
      avgWeightKg: words.editable(Number(offer.avgWeightKg)),
      remainingKg: words.editable(offer.remainingKg),
    },
    follows: true,
    checkedAgainst: soldKg(offer),
    progress: confirmation.state === 'idle' ? write : confirmation,
    save(wanted) {
      const patch = patchBetween(offer, wanted);
      // Saving yesterday's figures says that they still hold.
      if (Object.keys(patch).length === 0)
        return offer.status === 'active' ? confirmation.submit(undefined) : onClose();
      write.submit({
        ...patch,
        ...(isLockedByOrders(count) && { rejectPending: true, rejectOnly: shownIds }),
      });
    },
  });
  const typed = useWatch({ control: form.control });
  const reading = schema.safeParse(typed);
  const kg = typedKilos.safeParse(typed.remainingKg).data;
  const mustClose = reading.error?.issues.some(({ message }) => message === 'correction_too_low');
  const closes = kg === 0 && !mustClose;
  const changes = !reading.success || Object.keys(patchBetween(offer, reading.data)).length > 0;
  const rejects = isLockedByOrders(count) && changes;
  const hint = useMarketHint(offer.region);
  const [closing, setClosing] = useState(false);
  const closeSheet = useCloseSheet(props);

  function answerFirst(): void {
    onClose();
    router.navigate(`/offer/${offer.id}/pending`);
  }

  // The same window with other contents: iOS will not present one while another is leaving.
  if (closing) return <ConfirmSheet {...closeSheet} />;
  const closed = offer.status === 'closed' && !form.locked;
  const saveLabel = rejects ? t('offer.rejectAndSave', { count }) : t('common.save');
  const field = {
    control: form.control,
    locked: form.locked || closed,
    onSubmit: rejects || closes ? undefined : form.submit,
  };
  return (
    <ConfirmSheet
      title={words.offerTitle(offer)}
      icon={Pencil}
      tone={rejects || closes ? 'danger' : 'primary'}
      confirmLabel={closes ? t('offerForm.saveAndClose') : saveLabel}
      terms={shownIds.join()}
      frozenBy={closed && t('errors.offer_closed')}
      submission={{ ...form, canRetry: form.canRetry && !rejects }}
      dirty={form.dirty}
      onClose={onClose}
    >
      <TextField
        {...field}
        name="pricePerKgMad"
        kind="decimal"
        label={t('offer.price')}
        unit={t('units.mad')}
        hint={hint}
      />
      <Row>
        <Half>
          <TextField
            {...field}
            name="avgWeightKg"
            kind="decimal"
            label={t('offer.avgWeight')}
            unit={t('units.kg')}
          />
        </Half>
        <Half>
          <TextField
            {...field}
            name="remainingKg"
            kind="whole"
            label={t('offer.remaining')}
            unit={t('units.kg')}
            hint={kg === undefined ? null : words.birds(kg, reading.data?.avgWeightKg ?? offer.avgWeightKg)}
          />
        </Half>
      </Row>
      {closes && <Notice tone="warning" title={t('offer.zeroCloses')} urgent />}
      {mustClose && (
        <Button
          variant="caution"
          icon={Lock}
          label={t('offer.closeInstead')}
          onPress={() => setClosing(true)}
        />
      )}
      {isLockedByOrders(count) && (
        <Notice
          tone="warning"
          title={t(closes ? 'closeOffer.rejects' : 'offer.pendingOrders', { count })}
          text={closes ? undefined : t('offer.changeRejects')}
        >
          <Button
            variant="outline"
            label={t('offer.answerFirst')}
            disabled={form.locked}
            onPress={answerFirst}
          />
          <PendingLines offerId={offer.id} />
        </Notice>
      )}
    </ConfirmSheet>
  );
}
