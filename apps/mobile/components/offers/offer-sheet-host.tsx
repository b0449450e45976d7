import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useState } from 'react';
import { useView } from '@/hooks/copy/use-view';
import { CloseSheet, UpdateSheet } from './offer-sheets';

const SHEETS = { update: UpdateSheet, close: CloseSheet };
type Open = (name: keyof typeof SHEETS, offerId: string) => void;

const OpenContext = createContext<Open>(() => undefined);

export function useOfferSheet(): Open {
  return use(OpenContext);
}

/** Holds the open sheet for a whole screen, since the card that opened it may leave its list meanwhile. */
export function OfferSheetHost({ children }: PropsWithChildren): ReactElement {
  const [open, setOpen] = useState<{ name: keyof typeof SHEETS; offerId: string } | null>(null);
  const offer = useView(({ offers }) => offers.find(({ id }) => id === open?.offerId));
  const OpenSheet = open && SHEETS[open.name];
  return (
    <OpenContext value={useCallback<Open>((name, offerId) => setOpen({ name, offerId }), [])}>
      {children}
      {OpenSheet && offer && <OpenSheet key={offer.id} offer={offer} onClose={() => setOpen(null)} />}
    </OpenContext>
  );
}
