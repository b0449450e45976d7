// Other people on other phones: these calls go straight to the server.
import type { Offer, Order, Role, Session } from '@poultry-market/domain';
import { directFetch } from './link';

export const PASSWORD = 'three hens at dawn';

async function call<T>(method: string, path: string, body?: unknown, token?: string) {
  const response = await directFetch(`${process.env.EXPO_PUBLIC_API_URL}/api${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as T;
}

export const newCredentials = () => ({
  identifier: `${crypto.randomUUID()}@example.com`,
  password: PASSWORD,
});

export const withToken = (token: string) => ({
  call: <T>(method: string, path: string, body?: unknown) => call<T>(method, path, body, token),
});

export async function newTrader(role: Role, displayName = role === 'farmer' ? 'Aicha' : 'Brahim') {
  const credentials = newCredentials();
  const trader = withToken((await call<Session>('POST', '/auth/register', credentials)).accessToken);
  const phone = role === 'farmer' ? '+212612345678' : '+212698765432';
  await trader.call('PUT', '/me', { displayName, role, region: 'MA-09', phone });
  return {
    ...trader,
    credentials,
    phone,
    postOffer: (fields: object = {}) =>
      trader.call<Offer>('POST', '/offers', {
        avgWeightKg: '2.20',
        totalKg: 3000,
        scaleType: 'public_weighbridge',
        pricePerKgMad: '14.50',
        region: 'MA-09',
        availableFrom: new Date().toISOString().slice(0, 10),
        ...fields,
      }),
    order: (offer: Offer, requestedKg = 1000) =>
      trader.call<Order>('POST', '/orders', { offerId: offer.id, requestedKg }),
  };
}

export type Trader = Awaited<ReturnType<typeof newTrader>>;

export async function newMarket() {
  const [farmer, buyer] = await Promise.all([newTrader('farmer'), newTrader('wholesaler')]);
  return { farmer, buyer, offer: await farmer.postOffer() };
}
