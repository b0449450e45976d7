// Having an order on screen is reading what the inbox says of it.
import { DEFAULT_PAGE_SIZE } from '@poultry-market/domain';

import { ok } from '../apps/server/test/support/traders';
import { expect, test } from './support/fixtures';

test("opening an order past the inbox's first page reads it", async ({ open, farmer, buyer, rival }) => {
  const offer = await farmer.offer();
  await buyer.order(offer, 1000);
  for (let rows = 0; rows < DEFAULT_PAGE_SIZE; rows += 2)
    await ok(rival.act(await rival.order(offer, 100), 'cancel'));
  const phone = await open(farmer, '/incoming-orders');
  await expect(phone.bell).toHaveAccessibleName(`Notifications, ${DEFAULT_PAGE_SIZE + 1} unread`);
  await phone.cards.click();
  await expect(phone.screen).toShow('Timeline');
  await phone.back();
  await expect(phone.bell).toHaveAccessibleName(`Notifications, ${DEFAULT_PAGE_SIZE} unread`);
});

test('watching an order change reads it', async ({ open, farmer, buyer }) => {
  const order = await buyer.order(await farmer.offer(), 1000);
  const phone = await open(buyer, `/order/${order.id}`);
  await expect(phone.screen).toShow('Under review');
  await ok(farmer.act(order, 'accept'));
  await expect(phone.screen).toShow('Accepted');
  await expect.poll(() => buyer.inbox()).toMatchObject({ unread: 0, items: [{ read: true }] });
  await phone.back();
  await expect(phone.bell).toHaveAccessibleName('Notifications');
});
