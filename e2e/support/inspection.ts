// What every screen and sheet owes its reader: axe's rules, room for a thumb, and nothing cut off.
import axe from 'axe-core';

import { expect } from './expect';
import type { Phone } from './phone';

const TOP_LAYER = '[role=dialog]';

/** Runs in the page. */
async function seriousFindings(topLayer: string) {
  const inPage = (window as unknown as { axe: typeof axe }).axe;
  const scope = document.querySelector(topLayer) ?? document;
  const { violations } = await inPage.run(scope, { resultTypes: ['violations'], preload: false });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

/** Runs in the page. */
function layoutFindings(topLayer: string) {
  const root = document.querySelector(topLayer) ?? document.body;
  const findings: string[] = [];
  for (const element of root.querySelectorAll<HTMLElement>(
    'div, span, h1, h2, h3, button, input, textarea',
  )) {
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const report = (fault: string) =>
      findings.push(`${fault}: ${element.ariaLabel ?? element.textContent?.slice(0, 40)}`);

    const isTarget = element.matches(
      'button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox]',
    );
    if (isTarget && Math.min(width, height) < 47.5) report(`a target of ${width} × ${height}`);
    // The filter chips scroll sideways, and a card shows only the start of a message.
    if (element.closest('[data-testid=filter-chips], [data-testid=excerpt]')) continue;
    if (isTarget && (left < -1 || right > innerWidth + 1)) report('a target off the screen');
    if (![...element.childNodes].some((node) => node instanceof Text) || element.matches('textarea'))
      continue;
    if (parseFloat(getComputedStyle(element).fontSize) < 14) report('text under 14 px');
    if (left < -1 || right > innerWidth + 1) report('text off the screen');
    if (element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0)
      report('text wider than its box');
  }
  return findings;
}

/** Checks what is on top as it is, then at 320 px with 200% text. A finding fails the test without ending it. */
export async function inspect({ page }: Phone, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // Contrast means nothing in the middle of a fade.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .map(({ effect, finished }) => effect?.getTiming().iterations !== Infinity && finished),
    ),
  );
  const findings = [
    ...(await page.evaluate(seriousFindings, TOP_LAYER)),
    ...(await page.evaluate(layoutFindings, TOP_LAYER)),
  ];

  const usual = page.viewportSize()!;
  const scaleText = (size: string) =>
    page.evaluate((to) => (document.documentElement.style.fontSize = to), size);
  await page.setViewportSize({ ...usual, width: 320 });
  await scaleText('200%');
  findings.push(...(await page.evaluate(layoutFindings, TOP_LAYER)).map((finding) => `enlarged, ${finding}`));
  await scaleText('');
  await page.setViewportSize(usual);
  expect.soft(findings, name).toEqual([]);
}
