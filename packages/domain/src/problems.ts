import { LIMITS, type Range } from './limits';
import { formatNumber } from './number-format';

/** What can be wrong with one field. Schemas report the key; the API sends both, and the app translates the key. */
export const PROBLEM_TEMPLATES = {
  required: 'Fill in this field',
  price_range: 'The price is in dirhams per kg, from {{min}} to {{max}}. Example: 14.50',
  price_decimals: 'A price in dirhams has at most 2 decimals. Example: 14.50',
  price_unreadable: 'Type one price, in dirhams per kg. Example: 14.50',
  weight_range: 'The weight of one bird is in kg, from {{min}} to {{max}}. Example: 2.2',
  weight_decimals: 'A weight in kg has at most 2 decimals. Example: 2.25',
  weight_unreadable: 'Type one weight, in kg. Example: 2.2',
  weight_order: 'The highest weight is below the lowest',
  total_range: 'The quantity is in kg, from {{min}} to {{max}}',
  requested_range: 'The quantity is in kg, from {{min}} to {{max}}',
  kg_whole: 'Type whole kg, with no decimals. Example: 3500',
  kg_unreadable: 'Type one quantity, in kg. Example: 3500',
  over_remaining: 'That is more than the kg left',
  below_sold: 'The total cannot be less than the kg already sold',
  correction_too_low: 'An offer holds at least {{min}} kg, sold kg included. Close it instead.',
  correction_too_high: 'An offer holds at most {{max}} kg, sold kg included. Post a new offer for the rest.',
  date_invalid: 'Choose a real date',
  date_range: 'Choose a date within a year of today',
  pickup_invalid: 'Choose a night and an hour',
  pickup_past: 'That time has passed. Choose a later one.',
  pickup_early: 'The birds are not ready by then. Choose a later time.',
  loaded_range: 'That is far more than was ordered. Check the figure.',
  birds_unreadable: 'Type a whole number of birds. Example: 1500',
  birds_need_weight: 'Fill in the bird weight first',
  label_too_long: 'Use at most {{max}} characters',
  region_invalid: 'Choose a region',
  scale_invalid: 'Choose a scale type',
  role_invalid: 'Choose farmer or wholesaler',
  name_length: 'A name has {{min}} to {{max}} characters',
  name_reserved: 'This name is kept for deleted accounts. Choose another.',
  reason_invalid: 'Choose a reason',
  text_too_long: 'Use at most {{max}} characters',
  text_invalid: 'This text holds a character that cannot be saved',
  phone_invalid: 'Type a Moroccan phone number. Example: 0612345678',
  identifier_invalid: 'Type a Moroccan phone number or an e-mail address',
  password_length: 'Use at least {{min}} characters',
  password_too_long: 'Use at most {{max}} characters',
  password_common: 'This password is too easy to guess. Join two or three words and a number of your own.',
  password_unchanged: 'This is your current password. Choose a different one.',
} as const;

export type FieldProblem = keyof typeof PROBLEM_TEMPLATES;

/** What `{{min}}` and `{{max}}` stand for, in every language. */
export const PROBLEM_RANGES: Partial<Record<FieldProblem, Range>> = {
  price_range: LIMITS.pricePerKgMad,
  weight_range: LIMITS.avgWeightKg,
  total_range: LIMITS.totalKg,
  requested_range: LIMITS.requestedKg,
  correction_too_low: LIMITS.totalKg,
  correction_too_high: LIMITS.totalKg,
  label_too_long: LIMITS.label,
  name_length: LIMITS.displayName,
  text_too_long: LIMITS.freeText,
  password_length: LIMITS.password,
  password_too_long: LIMITS.password,
};

function inEnglish(key: FieldProblem): string {
  return PROBLEM_TEMPLATES[key].replace(/{{(min|max)}}/g, (_, end: keyof Range) =>
    formatNumber(PROBLEM_RANGES[key]?.[end] ?? 0, 'en'),
  );
}

export const FIELD_PROBLEMS = Object.fromEntries(
  (Object.keys(PROBLEM_TEMPLATES) as FieldProblem[]).map((key) => [key, inEnglish(key)]),
) as Record<FieldProblem, string>;

export function isFieldProblem(text: string): text is FieldProblem {
  return Object.hasOwn(FIELD_PROBLEMS, text);
}
