import type { BlockedUser, Offer } from '@poultry-market/domain';
import { describe, expect, test } from 'vitest';
import { setScene } from '../guards/routes';
import { onBothDatabases } from '../support/both-databases';
import { answerOf, dayFromNow, ok, orderIn, type Trader, UNKNOWN_ID } from '../support/traders';

async function browsed(buyer: Trader, farmer: Trader, sort = 'newest') {
  return (await buyer.all<Offer>(`/offers?sort=${sort}`)).filter((offer) => offer.farmer.id === farmer.id);
}

onBothDatabases((server) => {
  describe.each([
    { by: 'farmer', of: 'wholesaler', status: 'rejected' },
    { by: 'wholesaler', of: 'farmer', status: 'cancelled' },
  ] as const)('a block by the $by', ({ by, of, status }) => {
    test('hides the offers and stops orders as a pause would, for this buyer only, until it is lifted', async () => {
      const scene = await setScene(server);
      const { farmer, wholesaler, offer, pending } = scene;
      const onPaused = await wholesaler.tryOrder({ id: pending.offerId }, 10);
      expect(await answerOf(scene[by].block(scene[of]))).toBe('204');
      // The other cannot lift it.
      await ok(scene[of].unblock(scene[by]));

      for (const sort of ['newest', 'price']) expect(await browsed(wholesaler, farmer, sort)).toEqual([]);
      for (const id of [offer.id, pending.offerId])
        expect(await answerOf(wholesaler.get(`/offers/${id}`))).toBe('404 not_found');
      expect((await wholesaler.tryOrder(offer, 10)).text).toBe(onPaused.text);
      expect(await browsed(await server.wholesaler(), farmer)).toHaveLength(3);

      expect(await answerOf(scene[by].unblock(scene[of]))).toBe('204');
      expect(await browsed(wholesaler, farmer)).toHaveLength(3);
      expect(await answerOf(wholesaler.tryOrder(offer, 10))).toBe('201');
    });

    test(`leaves their pending orders ${status}, and deals and other people's orders as they were`, async () => {
      const scene = await setScene(server);
      const { farmer, wholesaler, pending, accepted } = scene;
      const ofRival = await orderIn('pending', farmer, await server.wholesaler());
      const elsewhere = await orderIn('pending', await server.farmer(), wholesaler);
      const { unread } = await scene[of].inbox();
      await ok(scene[by].block(scene[of]));
      await ok(scene[by].block(scene[of]));

      expect(await scene[of].readOrder(pending)).toMatchObject({ status, rejectReason: null });
      expect((await scene[of].toldOf(pending))[0]).toBe(`order_${status}`);
      expect((await scene[of].inbox()).unread).toBe(unread + 1);
      expect(await scene[of].all('/me/blocks')).toEqual([]);
      expect((await farmer.readOrder(ofRival)).status).toBe('pending');
      expect((await wholesaler.readOrder(elsewhere)).status).toBe('pending');
      expect((await wholesaler.readOrder(accepted)).farmer.phone).toBe(farmer.me.phone);
      expect((await ok(farmer.act(accepted, 'complete'))).buyer.phone).toBe(wholesaler.me.phone);
    });

    test("keeps offers out of the buyer's changes, but for one with a load to come, and makes up for it after", async () => {
      const scene = await setScene(server);
      const { farmer, wholesaler, pending, accepted } = scene;
      const { cursor } = await wholesaler.changes();
      await ok(scene[by].block(scene[of]));
      const availableFrom = dayFromNow(5);
      for (const { offerId } of [pending, accepted])
        await ok(farmer.edit({ id: offerId }, { availableFrom }));

      const during = await wholesaler.changes(cursor);
      expect(during.changes!.orders).toMatchObject([{ id: pending.id, status }]);
      for (const { changes } of [during, await wholesaler.changes()])
        expect(changes!.offers).toMatchObject([{ id: accepted.offerId, availableFrom }]);

      await ok(scene[by].unblock(scene[of]));
      expect((await wholesaler.changes(during.cursor)).changes!.offers).toContainEqual(
        expect.objectContaining({ id: pending.offerId, availableFrom }),
      );
    });

    test("shows a past order's offer as paused, and without the farmer's words", async () => {
      const scene = await setScene(server);
      const { farmer, wholesaler, pending } = scene;
      await ok(scene[by].block(scene[of]));
      const written = { label: 'An insult', note: 'A threat', status: 'active' };
      await ok(farmer.edit({ id: pending.offerId }, written));

      const hidden = { status: 'paused', label: null, note: null };
      expect((await wholesaler.readOrder(pending)).offer).toMatchObject(hidden);
      for (const path of ['/orders', '/me/changes'])
        expect((await wholesaler.get(path)).text).not.toMatch(/insult|threat/);
      expect((await farmer.readOrder(pending)).offer).toMatchObject(written);
      await ok(farmer.edit({ id: pending.offerId }, { status: 'closed' }));
      expect((await wholesaler.readOrder(pending)).offer).toMatchObject({ ...hidden, status: 'closed' });
    });

    test('holds when the other lifts a block of their own', async () => {
      const scene = await setScene(server);
      await ok(scene[by].block(scene[of]));
      await ok(scene[of].block(scene[by]));
      await ok(scene[of].unblock(scene[by]));
      expect(await browsed(scene.wholesaler, scene.farmer)).toEqual([]);
    });

    test('is listed, newest first and page by page', async () => {
      const [user, first, second] = [await server[by](), await server[of](), await server[of]()];
      for (const other of [first, second]) await ok(user.block(other));
      await ok(first.send('DELETE', '/me'));

      const rest = { region: 'MA-09', blockedAt: expect.stringMatching(/Z$/) };
      expect(await user.all<BlockedUser>('/me/blocks', 1)).toEqual([
        { id: second.id, displayName: second.me.displayName, deleted: false, ...rest },
        { id: first.id, displayName: 'Deleted user', deleted: true, ...rest },
      ]);
    });

    test('needs a trader of the other role', async () => {
      const user = await server[by]();
      for (const other of [user, await server[by](), await server.newcomer(), { id: UNKNOWN_ID }])
        expect(await answerOf(user.block(other))).toBe('404 not_found');
    });
  });

  test("a page of Browse is full, however many of a blocked farmer's offers come first", async () => {
    const [honest, flooder, buyer] = [
      await server.farmer(),
      await server.farmer(),
      await server.wholesaler(),
    ];
    const { id } = await honest.offer();
    await Promise.all([1, 2, 3].map(() => flooder.offer()));
    await ok(buyer.block(flooder));
    expect(await buyer.read('/offers?limit=1')).toMatchObject({ items: [{ id }] });
  });
});
