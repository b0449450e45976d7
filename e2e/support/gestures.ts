import type { Locator } from '@playwright/test';

import { expect } from './expect';
import type { Phone } from './phone';

/**
 * Two taps on one spot, 250 ms apart, the second on whatever is there by then. The page's own timer spaces
 * them, so that a slow machine cannot turn them into two separate taps.
 */
export async function tapTwice(button: Locator) {
  await button.click({ trial: true });
  await button.evaluate(async (element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    // Off centre, where another tab than the current one comes to lie.
    const tap = () =>
      document
        .elementFromPoint(left + width * 0.85, top + height / 2)!
        .dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true }));
    const gap = new Promise((resolve) => setTimeout(resolve, 250));
    tap();
    await gap;
    tap();
  });
}

/** Whole, and neither scrolled away nor under the pinned bar. */
export function expectInView(phone: Phone, text: string, within = phone.screen) {
  const phrase = new RegExp(text.replace(/[.?]/g, '\\$&').replaceAll(' ', '[\\s\u2066-\u2069]+'));
  return expect(within.getByText(phrase)).toBeInViewport({ ratio: 0.99 });
}

/** From the farmer's offer detail, types one figure in its sheet and saves. */
export async function updateOffer(phone: Phone, figure: 'price' | 'remaining', typed: string) {
  const { offer, common } = phone.words;
  await phone.tap(offer.update);
  await phone.fill({ [offer[figure]]: typed });
  await phone.tap(common.save);
}

/** A signal that comes back refreshes what is on screen, without the wait for a poll. */
export async function reconnect({ page, screen, words }: Phone) {
  await page.context().setOffline(true);
  await expect(screen).toShow(words.common.offline);
  await page.context().setOffline(false);
}
