const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
/** A phone number in groups, or an amount with spaces between its thousands. */
const GROUPED_DIGITS = /\+?\d(?:[ .-]?\d){8,}|\b\d{1,3}(?: \d{3})+\b(?:[.,]\d+)?/g;

/** Keeps a phone number or an amount in reading order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** What someone wrote, each line in its own direction and unable to reorder the text around it. */
export function userText(text: string, amongRightToLeft: boolean): string {
  return text.replace(DIRECTION_CONTROLS, '').replace(/.+/g, (line) => {
    if (RIGHT_TO_LEFT.test(line)) return `\u2068${line.replace(GROUPED_DIGITS, leftToRight)}\u2069`;
    return amongRightToLeft ? leftToRight(line) : line;
  });
}
