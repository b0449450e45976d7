// What a rule decides, in full. The server stores it and adds nothing.
import type { PlainDate } from './dates';
import type { Decimal } from './money';
import type { Rejection } from './rejections';
import type { NewOffer } from './schemas/offers';
import type { NotificationType, OfferStatus, OrderEventType, OrderStatus, Role } from './vocabulary';

export interface OfferState extends NewOffer {
  readonly remainingKg: number;
  /** How far heavy loads have taken what is sold past the total. */
  readonly excessKg: number;
  readonly status: OfferStatus;
  readonly termsVersion: number;
}

export interface OfferRecord extends OfferState {
  readonly id: string;
  readonly farmerId: string;
}

/** It keeps the terms and the date that its offer had. */
export interface PlacedOrder extends Pick<NewOffer, 'avgWeightKg' | 'scaleType' | 'region'> {
  readonly id: string;
  readonly offerId: string;
  readonly buyerId: string;
  readonly farmerId: string;
  readonly status: OrderStatus;
  readonly requestedKg: number;
  readonly unitPriceMad: Decimal;
  readonly totalMad: Decimal;
  readonly orderedAvailableFrom: PlainDate;
  readonly message: string | null;
  readonly pickupAt: string | null;
}

export interface Load {
  readonly loadedKg: number;
  readonly dueMad: Decimal;
}

/** A step names its rows by what they share, so a rule can settle a thousand orders without loading one. */
export type OfferScope = { readonly offerId: string } | { readonly farmerId: string };
export type OrderScope = OfferScope | Pair | { readonly orderId: string } | { readonly buyerId: string };

export interface Pair {
  readonly farmerId: string;
  readonly buyerId: string;
}

export interface OfferStep {
  readonly scope: OfferScope;
  /** Only the offers in this status. */
  readonly from?: OfferStatus;
  readonly change: Partial<OfferState>;
  /** Its farmer has shown that it is still for sale, so its age starts again. */
  readonly confirms?: boolean;
  /** Put in its farmer's inbox. */
  readonly notice?: NotificationType;
}

export interface Happening {
  /** Added to the order's history. */
  readonly event?: OrderEventType;
  /** Put in the inbox of the order's party in that role. */
  readonly notice?: { readonly type: NotificationType; readonly to: Role };
}

export interface OrderStep extends Happening {
  readonly scope: OrderScope;
  /** Only the orders in this status. */
  readonly from?: OrderStatus;
  readonly change?: Partial<
    Rejection & Load & Pick<PlacedOrder, 'status' | 'message'> & { rejectPriceMad: Decimal }
  >;
  /** What its notice shows, besides the order. */
  readonly news?: Load | Pick<NewOffer, 'availableFrom'>;
}

/** The steps apply in this order. One with a `change` passes over the rows that already have it. */
export interface Outcome {
  readonly posted?: OfferRecord;
  readonly placed?: Happening & { readonly order: PlacedOrder };
  readonly offers?: readonly OfferStep[];
  readonly orders?: readonly OrderStep[];
}

export function together(...outcomes: Pick<Outcome, 'offers' | 'orders'>[]): Outcome {
  return {
    offers: outcomes.flatMap(({ offers = [] }) => offers),
    orders: outcomes.flatMap(({ orders = [] }) => orders),
  };
}
