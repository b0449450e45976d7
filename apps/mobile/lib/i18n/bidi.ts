const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** Keeps a phone number or an amount in reading order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** What someone wrote, each line in its own direction and unable to reorder the text around it. */
export function userText(text: string): string {
  return text.replace(DIRECTION_CONTROLS, '').replace(/.+/g, '\u2068$&\u2069');
}
