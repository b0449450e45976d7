// Renders the icons in this folder from the hen in lib/look/brand.ts: npx tsx apps/mobile/assets/draw.mts
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { BRAND_GREEN, HEN_PATH } from '../lib/look/brand';

/** `hen` is the share of the width that the hen takes; `corner` is absent where there is no green ground. */
const PICTURES: { file: string; pixels: number; hen: number; corner?: number }[] = [
  { file: 'icon.png', pixels: 1024, hen: 0.72, corner: 0 },
  // Launchers may crop to a circle that is 61% of the width.
  { file: 'adaptive-icon.png', pixels: 1024, hen: 0.5 },
  { file: 'notification-icon.png', pixels: 96, hen: 0.96 },
  { file: 'favicon.png', pixels: 48, hen: 0.82, corner: 20 },
  { file: '../public/icon-192.png', pixels: 192, hen: 0.72, corner: 20 },
  { file: '../public/icon-512.png', pixels: 512, hen: 0.6, corner: 0 },
];

const browser = await chromium.launch({
  executablePath: execFileSync('which', ['chromium']).toString().trim(),
});
for (const { file, pixels, hen, corner } of PICTURES) {
  const margin = 50 * (1 - hen);
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${BRAND_GREEN}" />`}
      <path d="${HEN_PATH}" fill="#fff" fill-rule="evenodd" transform="translate(${margin} ${margin}) scale(${hen})" />
    </svg>`);
  await page.screenshot({
    path: fileURLToPath(new URL(file, import.meta.url)),
    omitBackground: corner !== 0,
  });
}
await browser.close();
