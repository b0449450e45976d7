// What the API answers. The server imports these schemas; the app imports only their types.
import { z } from 'zod';
import { REGION_CODES } from '../regions';
import { REJECT_CODES } from '../rejections';
import {
  LIMIT_KINDS,
  NOTIFICATION_TYPES,
  OFFER_STATUSES,
  ORDER_EVENTS,
  ORDER_STATUSES,
  ROLES,
  SCALE_TYPES,
} from '../vocabulary';
import { WEIGHT_CLASSES } from '../weight';

const id = z.string().meta({ format: 'uuid' });
const instant = z.string().meta({ format: 'date-time' });
const plainDate = z.string().meta({ format: 'date' });
const decimal = z.string().meta({ examples: ['14.50'] });
const region = z.enum(REGION_CODES);
const scaleType = z.enum(SCALE_TYPES);
const offerStatus = z.enum(OFFER_STATUSES);
const orderStatus = z.enum(ORDER_STATUSES);
const rejectCode = z.enum(REJECT_CODES).nullable();
const forItsFarmer = z.int().nullable().describe('Null for anyone but the farmer');

export const meShape = z.object({
  id,
  identifier: z.string(),
  role: z.enum(ROLES).nullable(),
  displayName: z.string().nullable(),
  region: region.nullable(),
  phone: z.string().nullable(),
  createdAt: instant,
});

export const sessionShape = z.object({ accessToken: z.string(), refreshToken: z.string(), user: meShape });

export const partyShape = z.object({
  id,
  displayName: z.string(),
  region,
  deleted: z.boolean(),
  memberSince: instant.optional().describe('Only when one offer or order is fetched'),
  completedDeals: z.int().optional().describe('Only when one offer or order is fetched'),
});

export const offerShape = z.object({
  id,
  farmer: partyShape,
  avgWeightKg: decimal,
  totalKg: z.int(),
  remainingKg: z.int(),
  scaleType,
  pricePerKgMad: decimal,
  region,
  availableFrom: plainDate,
  label: z.string().nullable(),
  note: z.string().nullable(),
  status: offerStatus,
  termsVersion: z.int(),
  createdAt: instant,
  updatedAt: instant,
  confirmedAt: instant.describe('When its farmer last showed that it is still for sale'),
  soldKg: forItsFarmer,
  pendingOrders: forItsFarmer,
  pendingKg: forItsFarmer,
  myPendingOrderId: id
    .nullable()
    .optional()
    .describe('Only when a wholesaler fetches one offer: their pending order on it'),
});

const orderParty = partyShape.extend({
  phone: z.string().nullable().describe('Null until the order is accepted'),
});

export const orderShape = z.object({
  id,
  offerId: id,
  buyer: orderParty,
  farmer: orderParty,
  offer: z
    .object({
      avgWeightKg: decimal,
      scaleType,
      region,
      availableFrom: plainDate,
      remainingKg: z.int(),
      status: offerStatus,
      label: z.string().nullable(),
      note: z.string().nullable(),
      pendingOrders: forItsFarmer,
    })
    .describe('Weight, scale and region as when ordered; the rest as they are now'),
  orderedAvailableFrom: plainDate,
  requestedKg: z.int(),
  unitPriceMad: decimal,
  totalMad: decimal,
  loadedKg: z.int().nullable().describe('Null unless weighed. 0 means not collected'),
  dueMad: decimal.nullable().describe('loadedKg at unitPriceMad'),
  pickupAt: instant.nullable(),
  message: z.string().nullable(),
  status: orderStatus,
  rejectReason: z.string().nullable().describe('rejectNote, or else rejectCode in English'),
  rejectCode,
  rejectNote: z.string().nullable().describe("The farmer's own words"),
  rejectRemainingKg: z.int().nullable().describe('The kg left when it was rejected with not_enough_left'),
  rejectPriceMad: decimal.nullable().describe('The new price, when an edit rejected it with price_moved'),
  createdAt: instant,
  decidedAt: instant.nullable(),
  completedAt: instant.nullable(),
  history: z
    .array(z.object({ type: z.enum(ORDER_EVENTS), at: instant, loadedKg: z.int().nullable() }))
    .describe('Oldest first. It is only added to'),
});

export const notificationShape = z.object({
  id,
  orderId: id.nullable().describe('Null when it is about an offer alone'),
  offerId: id,
  type: z.enum(NOTIFICATION_TYPES),
  read: z.boolean(),
  createdAt: instant,
  from: partyShape
    .pick({ id: true, displayName: true, deleted: true })
    .nullable()
    .describe("The order's other party"),
  requestedKg: z.int().nullable(),
  totalMad: decimal.nullable(),
  loadedKg: z.int().nullable().describe('With order_weighed'),
  dueMad: decimal.nullable().describe('With order_weighed'),
  availableFrom: plainDate.nullable().describe('With order_date_moved: the new date'),
});

export const offerFiguresShape = offerShape.pick({
  pricePerKgMad: true,
  avgWeightKg: true,
  remainingKg: true,
  scaleType: true,
  region: true,
  availableFrom: true,
});
export type OfferFigures = z.infer<typeof offerFiguresShape>;

export const groupShape = z.object({
  region,
  scaleType,
  weightClass: z.enum(WEIGHT_CLASSES),
  offers: z.int(),
  remainingKg: z.int(),
  minPriceMad: decimal,
  maxPriceMad: decimal,
});

const nextCursor = z.string().nullable();
export const offerPageShape = z.object({ items: z.array(offerShape), nextCursor });
export const orderPageShape = z.object({ items: z.array(orderShape), nextCursor });
export const inboxPageShape = z.object({ items: z.array(notificationShape), nextCursor, unread: z.int() });
const blockedUserShape = partyShape
  .pick({ id: true, displayName: true, region: true, deleted: true })
  .extend({ blockedAt: instant });
export const blockedPageShape = z.object({ items: z.array(blockedUserShape), nextCursor });
export const receiptShape = z.object({ received: z.boolean() });
const typicalPriceShape = z.object({
  region: region.nullable().describe('Null for the whole country'),
  priceMad: decimal.describe("The median of each farmer's own median"),
  farmers: z.int(),
});
export const groupsShape = z.object({
  items: z.array(groupShape),
  typicalPrices: z.array(typicalPriceShape),
});
export const countsShape = z.object({
  offers: z.record(offerStatus, z.int()),
  orders: z.record(orderStatus, z.int()),
});
export const changesShape = z.object({
  cursor: z.string().describe('Send it as `since` next time'),
  changes: z
    .object({
      fresh: z
        .boolean()
        .describe('True when these are the whole open business, in place of all that was held'),
      orders: z.array(orderShape),
      offers: z.array(offerShape),
      parties: z
        .array(orderParty)
        .describe('A phone is given while the two share an accepted or completed order'),
      notifications: z.array(notificationShape),
      counts: countsShape,
      unread: z.int(),
    })
    .nullable()
    .describe('Null when nothing has changed'),
});
export const settledShape = z.object({ kind: z.enum(['offer', 'order', 'account']), id });
export const infoShape = z.object({ version: z.string(), supportContact: z.string().nullable() });

export const errorShape = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('Each bad field and its message'),
  fieldCodes: z
    .record(z.string(), z.string())
    .optional()
    .describe('Codes by which to translate those messages'),
  limit: z
    .object({ kind: z.enum(LIMIT_KINDS), max: z.int() })
    .optional()
    .describe("With too_many_open or rate_limited: which of an account's limits was reached"),
  accountDeleted: z.boolean().optional().describe("With unauthenticated: the access token's account is gone"),
});

export type Me = z.infer<typeof meShape>;
export type Session = z.infer<typeof sessionShape>;
export type Party = z.infer<typeof partyShape>;
export type BlockedUser = z.infer<typeof blockedUserShape>;
export type Offer = z.infer<typeof offerShape>;
export type Order = z.infer<typeof orderShape>;
export type Notification = z.infer<typeof notificationShape>;
export type Group = z.infer<typeof groupShape>;
export type Groups = z.infer<typeof groupsShape>;
export type TypicalPrice = z.infer<typeof typicalPriceShape>;
export type InboxPage = z.infer<typeof inboxPageShape>;
export type Counts = z.infer<typeof countsShape>;
export type ChangesReply = z.infer<typeof changesShape>;
export type Changes = NonNullable<ChangesReply['changes']>;
export type Settled = z.infer<typeof settledShape>;
export type Info = z.infer<typeof infoShape>;
export type ErrorBody = z.infer<typeof errorShape>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
