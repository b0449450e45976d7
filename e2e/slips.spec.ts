// A thumb that taps twice, and a Back pressed by mistake.
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** The second tap comes in the frame that shows the next button, however slow the machine is. */
async function doubleTap(phone: Phone, first: string, second: string) {
  const tapped = phone.page.evaluate(
    (name) =>
      new Promise<void>((resolve) => {
        const observer = new MutationObserver(() => {
          const button = document.querySelector<HTMLElement>(`button[aria-label="${name}"]`);
          if (!button) return;
          observer.disconnect();
          button.click();
          resolve();
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    second,
  );
  await phone.tap(first);
  await tapped;
  await expect(phone.button(second)).toBeEnabled();
}

test('a double tap does not reach the button that appears under it', async ({ open, farmer, buyer }) => {
  const offer = await farmer.offer();
  const order = await buyer.order(offer, 1000);
  const phone = await open(farmer, `/order/${order.id}`);

  await doubleTap(phone, 'Accept', 'Accept order');
  await phone.tap('Not now', 'See the offer');
  await doubleTap(phone, 'Close', 'Close offer');
  await phone.tap('Not now');
  await doubleTap(phone, 'Pause', 'Resume');
  await doubleTap(phone, 'Post again', 'Save');

  expect(await farmer.all('/me/offers')).toMatchObject([{ status: 'paused', pendingOrders: 1 }]);
});

test("the browser's Back asks every time before it drops what was typed", async ({ open, farmer }) => {
  const phone = await open(farmer);
  await phone.tap('New offer');
  await phone.fill({ 'Price per kg': '14,50' });

  for (const answer of ['Keep editing', 'Keep editing', 'Leave']) {
    await phone.page.evaluate(() => history.back());
    await expect(phone.sheet).toShow('Leave without saving?');
    await expect(phone.page).toHaveURL('/offer/new');
    await phone.tap(answer);
    if (answer !== 'Leave') await expect(phone.field('Price per kg')).toHaveValue('14,50');
  }
  await expect(phone.title).toHaveText('My offers');
  await expect(phone.page).toHaveURL('/my-offers');
});
