import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { catchUp } from '@/lib/copy/catch-up';
import { en } from '@/locales/en';
import { ANY_ROUTE, intercept, link, rewriteReplies, scriptedStreams } from '../support/link';
import { newMarket } from '../support/market';
import { phone } from '../support/phone';
import { openAppAs, press, restartApp, see, words } from '../support/screens';

const TRANSLATION_KEY = new RegExp(`\\b(${Object.keys(en).join('|')})\\.\\w`);
const UNKNOWN = 'from_the_future';

beforeEach(() => void scriptedStreams());

/** The server now says something else wherever it would have said one of these. */
const replaceValues = (...known: string[]) =>
  rewriteReplies((_key, value) => (known.includes(value) ? UNKNOWN : value));

const count = (text: string) => screen.queryAllByText(words(text, { exact: true })).length;

function expectNeutral(...absentButtons: string[]) {
  for (const leak of [TRANSLATION_KEY, /from_the_future|undefined|Something went wrong|cannot be shown/])
    expect(screen.queryAllByText(leak).map(({ props }) => props.children)).toEqual([]);
  for (const name of absentButtons)
    expect(screen.queryAllByRole('button', { name: words(name, { exact: true }) })).toHaveLength(0);
}

/** Checks the screen as it comes from the server, and then as it comes from the saved copy. */
async function nowAndAfterRestart(url: string, check: () => Promise<void>) {
  await check();
  link.up = false;
  restartApp(url);
  await see('Offline');
  await check();
}

it('shows and rings a notification of an unknown type as news', async () => {
  const { farmer, buyer, offer } = await newMarket();
  replaceValues('order_created');
  await openAppAs(farmer, '/notifications');
  await see('No notifications yet');
  await waitFor(() => expect(phone.notifications.permission).toBe('granted'));
  await buyer.order(offer);
  await act(catchUp);

  await waitFor(() => expect(phone.notifications.tray).toMatchObject([{ content: { title: 'News' } }]));
  await press(en.notifications.hide);
  await nowAndAfterRestart('/notifications', async () => {
    await see('14,500.00 MAD');
    expect(count('News')).toBe(1);
    expectNeutral();
  });
});

it.each([
  ['farmer', '/incoming-orders?tab=all'],
  ['buyer', '/my-orders?tab=closed'],
] as const)('shows the %s an order of an unknown status and history, with no action', async (who, list) => {
  const market = await newMarket();
  await market.farmer.act(await market.buyer.order(market.offer), 'accept');
  replaceValues('accepted');
  await openAppAs(market[who], list);

  await nowAndAfterRestart(list, async () => {
    const card = await see('14,500.00 MAD');
    expect(count('Other')).toBe(1);
    expectNeutral();
    fireEvent.press(card);
    await see('Timeline');
    // The badge, and the timeline's second step.
    expect([count('Other'), count('Sent')]).toEqual([2, 1]);
    expectNeutral('Accept', 'Reject', 'Mark completed', 'Cancel order');
  });
});

it('shows an unknown reject code as another reason, beside the farmer’s words', async () => {
  const { farmer, buyer, offer } = await newMarket();
  const order = await buyer.order(offer);
  await farmer.act(order, 'reject', { reasonCode: 'price_moved', reason: 'Ask me on Monday' });
  replaceValues('price_moved');
  await openAppAs(buyer, `/order/${order.id}`);

  await nowAndAfterRestart(`/order/${order.id}`, async () => {
    await see('Another reason');
    await see('Ask me on Monday');
    expectNeutral();
  });
});

describe.each([
  ['status', 'active'],
  ['scale type', 'public_weighbridge'],
  ['region', 'MA-09'],
])('an offer of an unknown %s', (_field, known) => {
  it.each(['farmer', 'buyer'] as const)('is shown to the %s with no action', async (who) => {
    const market = await newMarket();
    const url = `/offer/${market.offer.id}`;
    replaceValues(known);
    await openAppAs(market[who], url);

    await nowAndAfterRestart(url, async () => {
      await see('Update the app to act on this offer');
      await see('Other');
      expectNeutral('Order', 'Edit', 'Pause', 'Resume', 'Close', 'Update', 'Post again');
    });
  });
});

it('lets a row that cannot be drawn fail alone', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { farmer, buyer, offer } = await newMarket();
  const broken = await buyer.order(offer);
  await buyer.order(await farmer.postOffer(), 100);
  rewriteReplies((_key, row: { id?: string } | null) =>
    row?.id === broken.id ? { ...row, createdAt: 'at dawn' } : row,
  );
  await openAppAs(farmer, '/incoming-orders');

  await nowAndAfterRestart('/incoming-orders', async () => {
    await see('1,450.00 MAD');
    expect(count('This cannot be shown. Update the app.')).toBe(1);
  });
});

it('says "Update the app" when the server needs a newer one, and keeps the saved deals readable', async () => {
  const { farmer, buyer, offer } = await newMarket();
  const order = await farmer.act(await buyer.order(offer), 'accept');
  await openAppAs(buyer, '/my-orders?tab=accepted');
  await see('14,500.00 MAD');

  const refusal = JSON.stringify({ code: 'update_required', message: 'In other words' });
  link.interceptors.clear();
  intercept(ANY_ROUTE, async () => new Response(refusal, { status: 426 }));
  restartApp('/my-orders?tab=accepted');
  await see('Update the app');
  await see('14,500.00 MAD');

  act(() => router.navigate(`/order/${order.id}`));
  await screen.findByRole('button', { name: /^Call/ });
  await see('Update the app');
  await press('Back');
  expect(count('Offline')).toBe(0);
});
