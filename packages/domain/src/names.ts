import type { Language } from './number-format';
import type { FieldProblem } from './problems';

export const DELETED_USER_NAMES = {
  en: 'Deleted user',
  fr: 'Utilisateur supprimé',
  ar: 'حساب محذوف',
} as const satisfies Record<Language, string>;

const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** NUL is left in, to be refused as in any text. */
const BREAKS_AND_CONTROLS = /(?:(?!\0)[\p{Cc}\u2028\u2029] *)+/gu;
/** With the Arabic stretching stroke and the blank fillers, which Unicode calls letters. */
const NOT_SPELLING = /[^\p{L}\p{N}]|[\u0640\u115f\u1160]/gu;

/** Pasted text brings these along unseen, so they are dropped and not refused. */
export function plainName(typed: string): string {
  return typed.replace(DIRECTION_CONTROLS, '').replace(BREAKS_AND_CONTROLS, ' ').trim();
}

function spellingOf(name: string): string {
  return name.normalize('NFKD').toLowerCase().replace(NOT_SPELLING, '');
}

/** The name that an account already has never blocks an edit. */
export function nameProblem(name: string, current: string | null): FieldProblem | undefined {
  if (current !== null && name === plainName(current)) return undefined;
  const isReserved = Object.values(DELETED_USER_NAMES).map(spellingOf).includes(spellingOf(name));
  return isReserved ? 'name_reserved' : undefined;
}
