// The weighed kilos are the deal.
import { ok } from '../apps/server/test/support/traders';
import { asRead, expect, test } from './support/fixtures';
import { expectInView } from './support/gestures';
import { withoutLiveEvents } from './support/network';
import { delayCall } from './support/weak-link';

const WEIGHED = 'Weighed at loading (optional)';

test('a weighed load sets what is due and what is left, for both parties', async ({
  open,
  farmer,
  buyer,
}) => {
  const offer = await farmer.offer();
  const order = await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
  const [farm, truck] = [
    await open(farmer, `/order/${order.id}`),
    await open(buyer, '/my-orders?tab=closed'),
  ];
  await truck.calls.idle();
  await farm.tap('Mark completed');
  await farm.fill({ [WEIGHED]: '1043' });
  await expect(farm.sheet).toShow('Amount due 15,123.50 MAD', 'That leaves 1,957 kg of 3,000 kg');
  await farm.tap('Yes, completed');
  await expect(farm.screen).toShow('Completed', 'Weighed 1,043 kg Ordered: 1,000 kg', '15,123.50 MAD');
  expect(await farmer.readOffer(offer)).toMatchObject({ remainingKg: 1957 });

  await expect(truck.cards).toShow('1,043 kg', '15,123.50 MAD', 'Ordered: 1,000 kg');
  await expect(truck.screen).toShow('Today 1,043 kg · 15,123.50 MAD');
  await expect.poll(() => truck.rung()).toContainEqual(expect.stringContaining('Your load was weighed'));
  await truck.cards.click();
  expect(asRead(await truck.share())).toMatch(/Weighed: 1,043 kg .* Amount due: 15,123.50 MAD/);

  await farm.tap('Correct the weight');
  await farm.fill({ Weighed: '1034' });
  await farm.tap('Save the weight');
  await expect(truck.screen).toShow('14,993.00 MAD', 'Completed · 1,043 kg', 'Weight corrected · 1,034 kg');
  expect(await farmer.readOffer(offer)).toMatchObject({ remainingKg: 1966 });
});

test('a bad weight gets its error in Arabic, and a far one is questioned first', async ({
  open,
  farmer,
  buyer,
}) => {
  const order = await ok(farmer.act(await buyer.order(await farmer.offer(), 500), 'accept'));
  const phone = await open(farmer, `/order/${order.id}`, { language: 'ar' });
  const { orderActions, problems, weighing } = phone.words;
  await phone.tap(orderActions.complete.open);
  for (const [typed, answer] of [
    ['520,5', problems.kg_whole],
    ['5200', problems.loaded_range],
    ['٦٠١', weighing.far.replace('{{kg}}', '601 كلغ').replace('{{ordered}}', '500 كلغ')],
  ] as const) {
    await phone.fill({ [weighing.weighedOptional]: typed });
    await phone.tap(orderActions.complete.confirm);
    await expect(phone.sheet).toShow(answer);
  }
  expect(await farmer.readOrder(order)).toMatchObject({ status: 'accepted' });

  await phone.tap(/601/);
  await expect(phone.sheet).toHaveCount(0);
  expect(await farmer.readOrder(order)).toMatchObject({ loadedKg: 601 });
});

test('birds not collected come back, and one tap offers them again', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer({ label: 'House 2' });
  const order = await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
  await ok(farmer.act(await buyer.order(offer, 2000), 'accept'));
  const [farm, truck] = [
    await open(farmer, `/order/${order.id}`),
    await open(buyer, '/my-orders?tab=closed'),
  ];
  await farm.tap('Not collected');
  await expectInView(farm, '1,000 kg come back to an offer that is closed', farm.sheet);
  await farm.tap('Yes, not collected', 'Post these 1,000 kg again');
  await expect(farm.field('Total quantity')).toHaveValue('1000');
  await farm.tap('Save');
  await expect(farm.cards).toShow('House 2', '1,000 kg left');
  await farm.page.goto(`/order/${order.id}`);
  await farm.tap('Post these 1,000 kg again');
  await expectInView(farm, 'The first offer stays on sale, with 1,000 kg');

  await expect(truck.wholeCards).toShow('Not collected');
  await expect(truck.screen).not.toShow('Completed', '14,500.00 MAD');
});

test('a weighing that has become a sell-out is asked again', async ({ open, farmer, buyer, rival }) => {
  const offer = await farmer.offer();
  const order = await ok(farmer.act(await buyer.order(offer, 1000), 'accept'));
  const phone = await open(farmer, `/order/${order.id}`, { prepare: withoutLiveEvents });
  const arrive = await delayCall(phone.page, `POST /orders/${order.id}/complete`);
  await phone.tap('Mark completed');
  await phone.fill({ [WEIGHED]: '1100' });
  await phone.tap('Yes, completed');
  await ok(farmer.act(await rival.order(offer, 1900), 'accept'));
  await rival.order(offer, 100);
  arrive();

  await expect(phone.sheet).toShow(
    'The stock has changed',
    'This sells out the offer',
    'Coq du Nord · 100 kg',
  );
  await phone.tap('Yes, completed');
  await expect(phone.sheet).toHaveCount(0);
  expect(await farmer.readOffer(offer)).toMatchObject({ status: 'closed' });
});
