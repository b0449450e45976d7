import { expect, it } from 'vitest';
import { forgottenSince, needsConfirming, offerAgeDays } from './offer-age';

const NOW = Date.parse('2027-01-10T08:00:00Z');

it.each([
  ['2027-01-08T08:00:01Z', '2026-06-01', 1, false],
  ['2027-01-08T08:00:00Z', '2026-06-01', 2, true],
  ['2026-06-01T08:00:00Z', '2027-01-09', 1, false],
  ['2026-06-01T08:00:00Z', '2027-01-08', 2, true],
  ['2026-06-01T08:00:00Z', '2027-02-01', 0, false],
])('confirmed at %s and ready on %s is %i days old', (confirmedAt, availableFrom, days, isAsked) => {
  const offer = { confirmedAt, availableFrom };
  expect(offerAgeDays(offer, NOW)).toBe(days);
  expect(needsConfirming({ ...offer, status: 'active' }, NOW)).toBe(isAsked);
  expect(needsConfirming({ ...offer, status: 'paused' }, NOW)).toBe(false);
});

it('forgets an offer at the instant that it is 7 days old', () => {
  const offer = { confirmedAt: forgottenSince(NOW), availableFrom: '2026-06-01' };
  expect([offerAgeDays(offer, NOW - 1), offerAgeDays(offer, NOW)]).toEqual([6, 7]);
});
