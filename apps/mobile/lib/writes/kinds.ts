import type {
  AcceptInput,
  CompleteInput,
  IdentifierChange,
  NewOffer,
  NewOrder,
  NewReport,
  OfferPatch,
  PasswordChange,
  ProfileInput,
  ProfilePatch,
  RejectInput,
} from '@poultry-market/domain';

/** What each kind of write sends. */
export interface Bodies {
  postOffer: NewOffer;
  editOffer: OfferPatch;
  updateOffer: OfferPatch;
  confirmOffer: undefined;
  pauseOrResume: OfferPatch;
  closeOffer: OfferPatch;
  placeOrder: NewOrder;
  accept: AcceptInput;
  reject: RejectInput;
  cancel: undefined;
  complete: CompleteInput;
  notCollected: CompleteInput;
  correctWeight: CompleteInput;
  onboard: ProfileInput;
  editProfile: ProfilePatch;
  changePassword: PasswordChange;
  changeIdentifier: IdentifierChange;
  reportOffer: NewReport;
  reportOrder: NewReport;
  block: undefined;
  unblock: undefined;
  deleteAccount: undefined;
  markAllRead: undefined;
}

export type WriteKind = keyof Bodies;

export interface Route {
  readonly method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:id` stands for the write's subject, here and in `screen`. */
  readonly path: string;
  readonly gives?: 'offers' | 'orders' | 'profile';
  /** Where the user makes it. */
  readonly screen: string;
  /** Its body is never stored. */
  readonly secret?: true;
  /** Its success takes the user to another part of the app, and needs no words. */
  readonly evident?: true;
  /** It changes whose offers the user sees, which no catch-up tells. */
  readonly changesMarket?: true;
}

const OFFER_CHANGE = { method: 'PATCH', path: '/offers/:id', gives: 'offers', screen: '/offer/:id' } as const;
const ORDER_ACTION = { method: 'POST', gives: 'orders', screen: '/order/:id' } as const;
const BLOCKING = { path: '/me/blocks/:id', screen: '/blocked', changesMarket: true } as const;

/** Every write that a signed-in user can ask for. */
export const WRITES: Record<WriteKind, Route> = {
  // Its subject is the query that filled the form in, so that a draft returns to that form alone.
  postOffer: { method: 'POST', path: '/offers', gives: 'offers', screen: '/offer/new?:id' },
  editOffer: { ...OFFER_CHANGE, screen: '/offer/:id/edit' },
  updateOffer: OFFER_CHANGE,
  confirmOffer: { ...OFFER_CHANGE, method: 'POST', path: '/offers/:id/confirm' },
  pauseOrResume: OFFER_CHANGE,
  closeOffer: OFFER_CHANGE,
  placeOrder: { method: 'POST', path: '/orders', gives: 'orders', screen: '/offer/:id/order' },
  accept: { ...ORDER_ACTION, path: '/orders/:id/accept' },
  reject: { ...ORDER_ACTION, path: '/orders/:id/reject' },
  cancel: { ...ORDER_ACTION, path: '/orders/:id/cancel' },
  complete: { ...ORDER_ACTION, path: '/orders/:id/complete' },
  notCollected: { ...ORDER_ACTION, path: '/orders/:id/complete' },
  correctWeight: { ...ORDER_ACTION, method: 'PUT', path: '/orders/:id/loaded-kg' },
  onboard: { method: 'PUT', path: '/me', gives: 'profile', screen: '/onboarding', evident: true },
  editProfile: { method: 'PATCH', path: '/me', gives: 'profile', screen: '/edit-profile' },
  changePassword: { method: 'PUT', path: '/me/password', screen: '/profile', secret: true },
  changeIdentifier: {
    method: 'PUT',
    path: '/me/identifier',
    gives: 'profile',
    screen: '/profile',
    secret: true,
  },
  reportOffer: { method: 'POST', path: '/reports', screen: '/offer/:id' },
  reportOrder: { method: 'POST', path: '/reports', screen: '/order/:id' },
  block: { ...BLOCKING, method: 'PUT' },
  unblock: { ...BLOCKING, method: 'DELETE' },
  deleteAccount: { method: 'DELETE', path: '/me', screen: '/profile' },
  markAllRead: { method: 'POST', path: '/notifications/read', screen: '/notifications' },
};
