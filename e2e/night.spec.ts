// Trucks come at night, and the accepted orders are that night's list.
import type { BrowserContext } from '@playwright/test';

import { dayFromNow, ok, type Trader } from '../apps/server/test/support/traders';
import { asRead, expect, test } from './support/fixtures';

const [EVENING, MORNING, NEXT_MORNING] = [3, 4, 5].map(dayFromNow);
const at = (time: string) => (context: BrowserContext) => context.clock.install({ time });

for (const now of [`${EVENING}T23:00+01:00`, `${MORNING}T01:00+01:00`]) {
  test(`at ${now.slice(11, 16)}, tonight at 2 is the coming 2 o'clock on the phone's clock`, async ({
    open,
    farmer,
    buyer,
  }) => {
    const offer = await farmer.offer();
    const phone = await open(buyer, `/offer/${offer.id}/order`, {
      timezoneId: 'Etc/GMT-1',
      prepare: at(now),
    });
    await phone.tap('1,000 kg', 'Tonight', 'Confirm order');
    await expect(phone.screen).toShow('Choose a night and an hour');
    await expect(phone.button('22:00')).toHaveCount(0);
    await phone.tap('02:00', 'Confirm order');
    await expect(phone.wholeCards).toShow('Tonight 02:00', /Waiting \d days/);
    const [order] = await buyer.all<{ pickupAt: string }>('/orders');
    expect(new Date(order!.pickupAt)).toEqual(new Date(`${MORNING}T02:00+01:00`));
  });
}

async function agreeOnFourTrucks(farmer: Trader, buyer: Trader) {
  const offer = await farmer.offer({ note: 'Second gate' });
  for (const [kg, pickupAt] of [
    [100, `${MORNING}T03:00:00Z`],
    [200, undefined],
    [300, `${EVENING}T22:00:00Z`],
    [500, `${NEXT_MORNING}T01:00:00Z`],
  ] as const)
    await ok(farmer.act(await buyer.order(offer, kg, { pickupAt }), 'accept'));
}

for (const role of ['farmer', 'buyer'] as const) {
  test(`the ${role}'s accepted orders are listed by night, with sums and a way to call`, async ({
    open,
    farmer,
    buyer,
  }) => {
    await agreeOnFourTrucks(farmer, buyer);
    const [me, other, list] =
      role === 'farmer' ? [farmer, buyer, '/incoming-orders'] : [buyer, farmer, '/my-orders'];
    const phone = await open(me, `${list}?tab=accepted`, { prepare: at(`${EVENING}T18:00Z`) });
    await expect(phone.screen.getByTestId('deciding-figure')).toHaveText([/300/, /100/, /500/, /200/]);
    await expect(phone.screen).toShow(
      'Tonight 400 kg · 5,800.00 MAD',
      'Tomorrow night 500 kg · 7,250.00 MAD',
      'No pickup time 200 kg · 2,900.00 MAD',
    );
    await expect(phone.button(/^Call 0/)).toHaveCount(4);

    await phone.cards.first().click();
    await expect(phone.screen).toShow("Farmer's note Second gate");
    await phone.page.evaluate(() => (window.open = (url) => ((document.title = String(url)), null)) && 0);
    await phone.tap('WhatsApp');
    await expect(phone.page).toHaveTitle(`https://wa.me/${other.me.phone!.slice(1)}`);
  });
}

test('an overdue truck asks the farmer how it ended', async ({ open, farmer, buyer }) => {
  await agreeOnFourTrucks(farmer, buyer);
  const phone = await open(farmer, '/incoming-orders?tab=accepted', { prepare: at(`${MORNING}T01:00Z`) });
  const asking = phone.wholeCards.filter({ hasText: 'How did it end?' });
  // The one with no pickup time has been ready for two days.
  await expect(asking.getByTestId('deciding-figure')).toHaveText([/300/, /200/]);
  await asking.first().getByRole('button', { name: 'Not collected' }).click();
  await phone.tap('Yes, not collected');
  await expect(phone.screen).toShow('Tonight 100 kg · 1,450.00 MAD');
  await expect(asking).toShow('200 kg');
});

test('a buyer sees what is secured and what still waits', async ({ open, farmer, buyer }) => {
  await agreeOnFourTrucks(farmer, buyer);
  const waiting = await buyer.order(await farmer.offer(), 900);
  const phone = await open(buyer, '/my-orders');
  await expect(phone.screen).toShow('Secured: 1,100 kg', 'Waiting: 900 kg');
  await ok(farmer.act(waiting, 'accept'));
  await expect(phone.screen).toShow('Secured: 2,000 kg', 'Waiting: 0 kg');
});

test("a day's sum and statement hold every load, past the first page, latest closed first", async ({
  open,
  farmer,
  buyer,
  rival,
}) => {
  const offer = await farmer.offer({ totalKg: 10_000 });
  const agree = async (who: Trader) => ok(farmer.act(await who.order(offer, 100), 'accept'));
  const firstAgreed = await agree(rival);
  for (let load = 0; load < 44; load++)
    await ok(farmer.act(await agree(buyer), 'complete', { loadedKg: 101 }));
  await ok(farmer.act(await agree(buyer), 'complete', { loadedKg: 0 }));
  await ok(farmer.act(firstAgreed, 'complete'));

  // A zone where it is now about noon, so that no midnight cuts the day in two.
  const hoursWest = new Date().getUTCHours() - 12;
  const timezoneId = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  const phone = await open(farmer, '/incoming-orders?tab=completed', { timezoneId });
  await expect(phone.screen).toShow('Today 4,544 kg · 65,888.00 MAD');
  await expect(phone.cards.first()).toShow('Coq du Nord');
  const statement = (await phone.share('Share the statement: Today')).split('\n').map(asRead);
  expect(statement.filter((line) => line.includes('101 kg weighed · 14.50 MAD/kg'))).toHaveLength(44);
  expect(statement).toContain('Total: 4,544 kg · 65,888.00 MAD');
});

test('a truck that would come before the birds is pointed out, and is not overdue', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  await buyer.order(offer, 1000, { pickupAt: `${MORNING}T02:00:00Z` });
  await ok(farmer.edit(offer, { availableFrom: dayFromNow(14) }));
  const phone = await open(farmer, '/incoming-orders', { prepare: at(`${MORNING}T09:00Z`) });
  await phone.tap('Accept');
  await expect(phone.sheet).toShow('The birds are not ready until');
  await phone.tap('Accept order');
  await phone.openTab('Accepted');
  await expect(phone.wholeCards).toShow('Last night 02:00', 'The birds are not ready until');
  await expect(phone.wholeCards).not.toShow('How did it end?');
});

test('a pickup on another day goes by the calendar, and a slip in its year breaks nothing', async ({
  open,
  farmer,
  buyer,
}) => {
  const phone = await open(buyer, `/offer/${(await farmer.offer()).id}/order`);
  await phone.tap('1,000 kg', 'Another day');
  for (const typed of ['20271-01-09', '0002-01-09', EVENING!])
    await phone.screen.getByLabel('The evening of').fill(typed);
  await phone.tap('02:00', 'Confirm order');
  await expect(phone.cards).toShow(new RegExp(`Pickup: ${Number(MORNING!.slice(8))} [^,]+, 02:00`));
});
