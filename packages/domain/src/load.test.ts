import { expect, it } from 'vitest';
import { canCorrectWeight, isFarFromOrder, isNotCollected, remainingAfterWeighing, sumOrders } from './load';
import type { Order } from './schemas/shapes';

const ordered = { requestedKg: 1000, totalMad: '14500.00', loadedKg: null, dueMad: null };
const weighed = { ...ordered, loadedKg: 1043, dueMad: '15123.50' };
const notCollected = { ...ordered, loadedKg: 0, dueMad: '0.00' };

it('questions a figure more than a fifth off the order', () => {
  expect([799, 800, 1200, 1201].map((kg) => isFarFromOrder(1000, kg))).toEqual([true, false, false, true]);
});

it('tells birds not collected from birds not weighed', () => {
  expect([ordered, weighed, notCollected].map(isNotCollected)).toEqual([false, false, true]);
});

it('sums the weighed figure where there is one', () => {
  expect(sumOrders([ordered, weighed, notCollected] as Order[])).toEqual({ kg: 2043, mad: '29623.50' });
  expect(sumOrders([])).toEqual({ kg: 0, mad: '0.00' });
});

it.each([
  [ordered, 1000, 1043, 1957],
  [ordered, 1000, 0, 3000],
  [ordered, 2900, 1200, 0],
  [weighed, 3043, 1010, 0],
  [weighed, 3043, 900, 100],
  [notCollected, 0, 1000, 2000],
])('case %#: weighing moves what is left of 3,000 kg', (order, soldKg, loadedKg, left) => {
  expect(remainingAfterWeighing(order, { totalKg: 3000, soldKg }, loadedKg)).toBe(left);
});

it('allows a correction for 48 hours after completing', () => {
  const [completedAt, last] = ['2027-01-06T02:00:00.000Z', Date.parse('2027-01-08T02:00:00Z')];
  expect([last, last + 1].map((now) => canCorrectWeight({ completedAt }, now))).toEqual([true, false]);
  expect(canCorrectWeight({ completedAt: null }, last)).toBe(false);
});
