import { normaliseTyping } from './normalise';

/** Whatever is pasted ahead of the number: a word, "N°", an emoji. */
const LABEL = /^[^\d+]*/;
/** With the marks that join a user name to its digits. */
const WORD = /\p{L}[\p{L}\p{M}]*[._-]*/gu;
const PHONE_WORD =
  /^(?:t[eé]l(?:[eé]phone)?|phone|gsm|mob(?:ile)?|portable|fixe|whatsapp|n|no|num(?:[eé]ro)?|(?:ال)?(?:هاتف|رقم)|واتساب)[._-]*$/;
const PUNCTUATION = /[ .,،_\-\u2010-\u2015\u2212/()+]/g;
/** Landlines start with 5 and mobiles with 6 or 7. Finer ranges are left open, since operators keep adding them. */
const MOROCCAN = /^(?:(?:00)?212)?0?([5-7]\d{8})$/;

/** "ahmed0655512345" is a user name, or an e-mail address left unfinished. */
function endsInName(label: string): boolean {
  const word = label.match(WORD)?.pop();
  return word !== undefined && label.endsWith(word) && !PHONE_WORD.test(word);
}

/** A Moroccan number in E.164 however it was typed or pasted, or null. */
export function readPhone(typed: string): string | null {
  const whole = normaliseTyping(typed);
  const text = whole.replace(LABEL, '');
  if (endsInName(whole.slice(0, whole.length - text.length))) return null;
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
