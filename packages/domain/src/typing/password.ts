import { westernDigits } from './normalise';

/** Keyboards differ in their digits, in how they compose letters, and in the space that they add after a word. */
export function canonicalPassword(typed: string): string {
  return westernDigits(typed.normalize('NFKC')).trim();
}
