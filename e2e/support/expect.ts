import { expect as base, type ExpectMatcherState, type Locator } from '@playwright/test';

/** As a person reads it: without the invisible marks that isolate a name or a figure, and on one line. */
export const asRead = (text: string) =>
  text
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** "3,000 kg" is not found in "13,000 kg", nor "Order" in "Orders". */
function whole(phrase: string | RegExp) {
  if (phrase instanceof RegExp) return phrase;
  const escaped = asRead(phrase).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`(?<![\\p{L}\\d]|\\d[.,])${escaped}(?![\\p{L}\\d])`, 'u');
}

export const expect = base.extend({
  /** Waits until one element shows every phrase; with `.not`, until it is there and shows none of them. */
  async toShow(this: ExpectMatcherState, locator: Locator, ...phrases: (string | RegExp)[]) {
    const { isNot, timeout } = this;
    let texts: string[] = [];
    let unmet = phrases;
    const met = await base
      .poll(
        async () => {
          texts = (await locator.allInnerTexts()).map(asRead);
          unmet = phrases.filter((phrase) => texts.length !== 1 || whole(phrase).test(texts[0]!) === isNot);
          return unmet;
        },
        { timeout, intervals: [25, 50, 100] },
      )
      .toEqual([])
      .then(
        () => true,
        () => false,
      );
    return {
      pass: met !== isNot,
      message: () =>
        `Expected ${locator} ${isNot ? 'not ' : ''}to show: ${unmet.join(' | ')}\nFound: ${JSON.stringify(texts)}`,
    };
  },
});
