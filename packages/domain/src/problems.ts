/** What can be wrong with one field. Schemas report the key; the API sends both, and the app translates the key. */
export const FIELD_PROBLEMS = {
  required: 'Fill in this field',
  price_range: 'The price is in dirhams per kg, from 5 to 100. Example: 14.50',
  price_decimals: 'A price in dirhams has at most 2 decimals. Example: 14.50',
  price_unreadable: 'Type one price, in dirhams per kg. Example: 14.50',
  weight_range: 'The weight of one bird is in kg, from 0.5 to 6. Example: 2.2',
  weight_decimals: 'A weight in kg has at most 2 decimals. Example: 2.25',
  weight_unreadable: 'Type one weight, in kg. Example: 2.2',
  weight_order: 'The highest weight is below the lowest',
  total_range: 'The quantity is in kg, from 50 to 100,000',
  requested_range: 'The quantity is in kg, from 1 to 100,000',
  kg_whole: 'Type whole kg, with no decimals. Example: 3500',
  kg_unreadable: 'Type one quantity, in kg. Example: 3500',
  over_remaining: 'That is more than the kg left',
  below_sold: 'The total cannot be less than the kg already sold',
  correction_too_low: 'An offer holds at least 50 kg, sold kg included. Close it instead.',
  correction_too_high: 'An offer holds at most 100,000 kg, sold kg included. Post a new offer for the rest.',
  date_invalid: 'Choose a real date',
  date_range: 'Choose a date within a year of today',
  pickup_invalid: 'Choose a night and an hour',
  pickup_past: 'That time has passed. Choose a later one.',
  pickup_early: 'The birds are not ready by then. Choose a later time.',
  loaded_range: 'That is far more than was ordered. Check the figure.',
  birds_unreadable: 'Type a whole number of birds. Example: 1500',
  birds_need_weight: 'Fill in the bird weight first',
  label_too_long: 'Use at most 40 characters',
  region_invalid: 'Choose a region',
  scale_invalid: 'Choose a scale type',
  role_invalid: 'Choose farmer or wholesaler',
  name_length: 'A name has 1 to 60 characters',
  text_too_long: 'Use at most 300 characters',
  text_invalid: 'This text holds a character that cannot be saved',
  phone_invalid: 'Type a Moroccan phone number. Example: 0612345678',
  identifier_invalid: 'Type a Moroccan phone number or an e-mail address',
  password_length: 'A password has 8 to 128 characters',
  password_common: 'This password is too easy to guess. Choose another.',
} as const;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

export function isFieldProblem(text: string): text is FieldProblem {
  return Object.hasOwn(FIELD_PROBLEMS, text);
}
