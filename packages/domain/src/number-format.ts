import type { Decimal } from './money';

export const LANGUAGES = ['ar', 'fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const NO_BREAK_SPACE = '\u00a0';

/** Western digits in every language. Intl is avoided because its output differs from phone to phone. */
export function formatNumber(value: number | Decimal, language: Language): string {
  const [thousands, point] = language === 'en' ? [',', '.'] : [NO_BREAK_SPACE, ','];
  const [whole = '', fraction] = String(value).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, thousands);
  return fraction === undefined ? grouped : grouped + point + fraction;
}
