/** Direction marks, joiners and other characters that travel unseen with pasted text. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Anything but controls, spaces, lone accents, and the few letters and symbols that are drawn blank. */
const VISIBLE = /[^\p{C}\p{Z}\p{M}\u115f\u1160\u2800\u3164\uffa0\ufffc\u{1d159}]/u;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE.test(text);
}

export function westernDigits(text: string): string {
  return text.replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) & 0xf));
}

/** Lower case, Western digits, ordinary spaces and nothing unseen. */
export function normaliseTyping(text: string): string {
  return westernDigits(text.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
