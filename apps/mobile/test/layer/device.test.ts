import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { apiOrigin } from '@/lib/api/origin';
import { newId } from '@/lib/runtime/ids';
import { callPhone } from '@/lib/device/contact';
import { shareText } from '@/lib/device/share';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('makes distinct version 4 UUIDs', () => {
  const ids = Array.from({ length: 200 }, newId);
  expect(new Set(ids).size).toBe(200);
  for (const id of ids)
    expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

it('dials, and says so when nothing can, except on iOS, where that may be a cancelled prompt', async () => {
  const openURL = jest
    .mocked(Linking.openURL)
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No dialler'));
  expect(await callPhone('+212612345678')).toBe(true);
  expect(await callPhone('+212612345678')).toBe(Platform.OS === 'ios');
  expect(openURL).toHaveBeenCalledWith('tel:+212612345678');
});

it.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'dismissed'],
] as const)("shares through the system's sheet (%s)", async (action, outcome) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await shareText('3,000 kg')).toBe(outcome);
  expect(share).toHaveBeenCalledWith({ message: '3,000 kg' });
});

describe('a release bundle', () => {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  beforeEach(() => Object.assign(globalThis, { __DEV__: false }));
  afterEach(() => {
    Object.assign(globalThis, { __DEV__: true });
    process.env.EXPO_PUBLIC_API_URL = configured;
  });

  it.each(['', 'http://market.example.org'])('talks to no server when its address is "%s"', (address) => {
    process.env.EXPO_PUBLIC_API_URL = address;
    expect(apiOrigin).toThrow('https://');
  });

  it('takes an HTTPS address, with or without a final slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://market.example.org/';
    expect(apiOrigin()).toBe('https://market.example.org');
  });
});
