import {
  comesTooEarly,
  type Decimal,
  estimateBirds,
  formatNumber,
  formatPhone,
  isErrorCode,
  isFieldProblem,
  isOneOf,
  type MarketSummary,
  OFFER_STATUSES,
  type OfferStatus,
  OPEN_ORDER_STATUSES,
  ORDER_STATUSES,
  type OrderStatus,
  type Offer,
  type Order,
  type Party,
  PROBLEM_RANGES,
  REGION_CODES,
  type RegionCode,
  regionName,
  REJECT_CODES,
  type Rejection,
  type Role,
  SCALE_TYPES,
  type ScaleType,
  type Sum,
  sumOrders,
  WEIGHT_CLASS_RANGES,
  type WeightClass,
  type WeightRange,
} from '@poultry-market/domain';
import { ApiError, NetworkError } from '@/lib/api/failures';
import { leftToRight, userText } from './bidi';
import { TimeWording } from './time-wording';

/** Turns the market's values into words, in one language. */
export class Wording extends TimeWording {
  get isRtl(): boolean {
    return this.language === 'ar';
  }

  private inOrder(text: string): string {
    return this.isRtl ? leftToRight(text) : text;
  }

  number(value: number | Decimal): string {
    return this.inOrder(formatNumber(value, this.language));
  }

  /** A figure to put in a field: no grouping and no hidden marks. */
  editable(value: number | Decimal): string {
    return this.language === 'en' ? String(value) : String(value).replace('.', ',');
  }

  /** "2.20" reads "2.2". */
  weightFigure(kg: Decimal): string {
    return this.number(Number(kg));
  }

  weight(kg: Decimal): string {
    return this.kg(Number(kg));
  }

  /** Each unit is tied to its number, so that no line ends between them. */
  kg(kg: number): string {
    return `${this.number(kg)}\u00a0${this.t('units.kg')}`;
  }

  money(mad: Decimal): string {
    return `${this.number(mad)}\u00a0${this.t('units.mad')}`;
  }

  price(madPerKg: Decimal): string {
    return `${this.number(madPerKg)}\u00a0${this.t('units.madPerKg')}`;
  }

  birds(kg: number, avgWeightKg: Decimal): string {
    return this.t('units.birds', { count: estimateBirds(kg, avgWeightKg) });
  }

  kgInBirds(kg: number, avgWeightKg: Decimal): string {
    return `${this.kg(kg)} ${this.birds(kg, avgWeightKg)}`;
  }

  weightRange({ minKg, maxKg }: WeightRange): string | null {
    if (minKg && maxKg)
      return this.t('ranges.between', { low: this.weightFigure(minKg), high: this.weight(maxKg) });
    if (minKg) return this.t('ranges.atLeast', { low: this.weight(minKg) });
    return maxKg ? this.t('ranges.atMost', { high: this.weight(maxKg) }) : null;
  }

  weightClass(name: WeightClass): string {
    const { minKg, maxKg } = WEIGHT_CLASS_RANGES.standard;
    return this.t(`weightClasses.${name}`, { low: this.weightFigure(minKg), high: this.weightFigure(maxKg) });
  }

  market(summary: MarketSummary | null): string {
    if (summary === null) return this.t('market.none');
    const { offers, minPriceMad, maxPriceMad } = summary;
    const high = this.price(maxPriceMad);
    const prices =
      minPriceMad === maxPriceMad ? high : this.t('ranges.between', { low: this.number(minPriceMad), high });
    return `${this.t('market.offers', { count: offers })} · ${prices}`;
  }

  /** A newer server may send a value that this app has no words for. */
  private get unknown(): string {
    return this.t('unknown.value');
  }

  scale(type: ScaleType): string {
    return isOneOf(SCALE_TYPES, type) ? this.t(`scales.${type}`) : this.unknown;
  }

  offerStatus(status: OfferStatus): string {
    return isOneOf(OFFER_STATUSES, status) ? this.t(`offerStatuses.${status}`) : this.unknown;
  }

  orderStatus(
    { status, loadedKg }: { status: OrderStatus; loadedKg?: number | null },
    role: Role | null,
  ): string {
    if (loadedKg === 0) return this.t('orderStatuses.notCollected');
    if (!isOneOf(ORDER_STATUSES, status)) return this.unknown;
    return this.t(`orderStatuses.${status === 'pending' && role === 'wholesaler' ? 'underReview' : status}`);
  }

  region(code: RegionCode): string {
    if (!isOneOf(REGION_CODES, code)) return this.unknown;
    return regionName(code, this.language);
  }

  written(text: string): string {
    return userText(text, this.isRtl);
  }

  name(party: Pick<Party, 'displayName' | 'deleted'>): string {
    return party.deleted ? this.t('party.deleted') : this.written(party.displayName.replace(/\s+/g, ' '));
  }

  /** Those that are there, on one line. */
  list(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
  }

  offerTitle({ label, region }: Pick<Offer, 'label' | 'region'>): string {
    return label ? this.written(label) : this.region(region);
  }

  sum({ kg, mad }: Sum): string {
    return this.list(this.kg(kg), this.money(mad));
  }

  /** The other party, the kilos and the amount. */
  orderLine(order: Order, role: Role | null): string {
    return this.list(this.name(role === 'farmer' ? order.buyer : order.farmer), this.sum(sumOrders([order])));
  }

  /** For an open order whose offer's date has moved past its pickup. */
  earlyTruck({ status, pickupAt, offer }: Order): string {
    return isOneOf(OPEN_ORDER_STATUSES, status) && comesTooEarly(pickupAt, offer.availableFrom)
      ? this.t('pickup.tooEarly', { date: this.shortDate(offer.availableFrom) })
      : '';
  }

  phone(e164: string): string {
    return this.inOrder(formatPhone(e164));
  }

  identifier(identifier: string): string {
    return identifier.includes('@') ? this.inOrder(identifier) : this.phone(identifier);
  }

  /** The coded reason in the reader's language, then the farmer's own words. */
  rejection({
    rejectCode,
    rejectNote,
    rejectRemainingKg,
    rejectPriceMad,
  }: Pick<Order, keyof Rejection | 'rejectPriceMad'>): string {
    const coded =
      rejectCode &&
      (isOneOf(REJECT_CODES, rejectCode)
        ? this.t(`rejectReasons.${rejectCode}`, { kg: this.kg(rejectRemainingKg ?? 0) })
        : this.t('unknown.reason'));
    const price = rejectPriceMad && this.t('order.newPrice', { price: this.price(rejectPriceMad) });
    return [coded, price, rejectNote && this.written(rejectNote)].filter(Boolean).join('\n');
  }

  /** A newer server may name a problem that this app has no words for; its English is shown then. */
  problem(keyOrMessage: string): string {
    if (!isFieldProblem(keyOrMessage)) return keyOrMessage;
    const { min = 0, max = 0 } = PROBLEM_RANGES[keyOrMessage] ?? {};
    return this.t(`problems.${keyOrMessage}`, { min: this.number(min), max: this.number(max) });
  }

  failure(error: Error): string {
    if (error instanceof NetworkError) return this.t('failures.network');
    if (!(error instanceof ApiError)) return this.t('failures.unexpected');
    if (error.limit) return this.t(`limits.${error.limit.kind}`, { max: this.number(error.limit.max) });
    if (error.retryAfterSeconds)
      return this.t('failures.wait', { count: Math.ceil(error.retryAfterSeconds / 60) });
    return isErrorCode(error.code) ? this.t(`errors.${error.code}`) : error.message;
  }
}
