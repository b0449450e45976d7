import { expect, it } from 'vitest';
import { isAvailableDateAllowed, pickupProblem } from './dates';

it.each([
  ['2027-01-06', '2026-01-05', false],
  ['2027-01-06', '2026-01-06', true],
  ['2027-01-06', '2028-01-06', true],
  ['2027-01-06', '2028-01-07', false],
  ['2028-02-29', '2027-02-28', false],
  ['2028-02-29', '2027-03-01', true],
  ['2028-02-29', '2029-02-28', true],
  ['2028-02-29', '2029-03-01', false],
])('on %s, %s is allowed: %s', (today, date, allowed) => {
  expect(isAvailableDateAllowed(date, today)).toBe(allowed);
});

it('lets an offer keep an old date, but not move to another', () => {
  expect(isAvailableDateAllowed('2020-05-01', '2027-01-06', '2020-05-01')).toBe(true);
  expect(isAvailableDateAllowed('2020-05-02', '2027-01-06', '2020-05-01')).toBe(false);
});

it.each([
  ['2027-01-06T22:59:59Z', '2027-01-01', 'pickup_past'],
  ['2027-01-06T23:00:00Z', '2027-01-06', undefined],
  ['2027-01-07T23:59:59Z', '2027-01-08', 'pickup_early'],
  ['2027-01-08T00:30:00+01:00', '2027-01-08', 'pickup_early'],
  ['2027-01-08T00:00:00Z', '2027-01-08', undefined],
  ['2028-01-06T23:59:59Z', '2027-01-08', undefined],
  ['2028-01-07T00:00:00Z', '2027-01-08', 'date_range'],
  ['9999-12-31T23:30:00-01:00', '2027-01-08', 'date_range'],
])('a pickup at %s of birds ready on %s has the problem %s', (pickupAt, availableFrom, problem) => {
  expect(pickupProblem(pickupAt, availableFrom, Date.parse('2027-01-06T23:00:00Z'))).toBe(problem);
});
