/** One family per weight: Android answers a bold request on a loaded font with its own system font. */
export const FONT_FAMILIES = { regular: 'PlexArabicRegular', heavy: 'PlexArabicBold' };

/**
 * `maxScale` is how far the reader's text size may enlarge it. Reading text doubles and more. Headings and
 * figures are large already, and would break inside a word or a number; captions sit in the tab bar.
 */
export const TEXT_SIZES = {
  tab: { px: 14, leading: 1.6, maxScale: 1.25 },
  sm: { px: 14, leading: 1.6, maxScale: 3 },
  base: { px: 16, leading: 1.6, maxScale: 3 },
  lg: { px: 18, leading: 1.6, maxScale: 1.5 },
  xl: { px: 20, leading: 1.5, maxScale: 1.4 },
  '2xl': { px: 24, leading: 1.5, maxScale: 1.3 },
  '3xl': { px: 30, leading: 1.5, maxScale: 1.3 },
};
