import { normaliseTyping } from './normalise';

/** Whatever is pasted ahead of the number: a word, "N°", an emoji. */
const LABEL = /^[^\d+]*/;
const PUNCTUATION = /[ .,،_\-\u2010-\u2015\u2212/()+]/g;
/** Landlines start with 5 and mobiles with 6 or 7. Finer ranges are left open, since operators keep adding them. */
const MOROCCAN = /^(?:(?:00)?212)?0?([5-7]\d{8})$/;

/** A Moroccan number in E.164 however it was typed or pasted, or null. */
export function readPhone(typed: string): string | null {
  const text = normaliseTyping(typed).replace(LABEL, '');
  const digits = text.replace(PUNCTUATION, '');
  // After a plus, "+61 2345 678" is another country's number, not a mobile without its zero.
  if (text.includes('+') && !/^(00)?212/.test(digits)) return null;
  const national = MOROCCAN.exec(digits)?.[1];
  return national === undefined ? null : `+212${national}`;
}

/** "+212612345678" as Moroccans write it: "06 12 34 56 78". */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+212/, '0').replace(/\d\d(?=\d)/g, '$& ');
}
