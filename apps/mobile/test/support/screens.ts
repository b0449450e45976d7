import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import type { ReactTestInstance } from 'react-test-renderer';
import { queryClient } from '@/lib/copy/query-client';
import { chooseLanguage } from '@/lib/i18n';
import { sessionActions } from '@/lib/session/actions';
import type { Trader } from './market';
import './rendering';

afterEach(() => chooseLanguage('en'));

/** The whole app, from its own route files. */
export const openApp = (initialUrl = '/') => renderRouter('./app', { initialUrl });

/** Of the market, only what was saved is left. */
export function restartApp(url?: string) {
  screen.unmount();
  queryClient.clear();
  return openApp(url);
}

export async function openAppAs(trader: Trader, url?: string) {
  await sessionActions.signIn(trader.credentials);
  return openApp(url);
}

/** Matches text whatever direction marks and kinds of space it holds. */
export function words(text: string, { exact = false } = {}) {
  const marks = '[\\u2066-\\u2069]*';
  const letters = [...text].map((letter) => (letter === ' ' ? '\\s' : letter.replace(/[$()*+.?]/, '\\$&')));
  const pattern = marks + letters.join(marks) + marks;
  return new RegExp(exact ? `^${pattern}$` : pattern);
}

export async function see(text: string) {
  return (await screen.findAllByText(words(text)))[0];
}

export const gone = (text: string) =>
  waitFor(() => expect(screen.queryAllByText(words(text)).length).toBe(0));

export async function press(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name: words(name, { exact: true }), disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function isInside(element: ReactTestInstance, matches: (ancestor: ReactTestInstance) => boolean) {
  for (let node = element.parent; node; node = node.parent) if (matches(node)) return true;
  return false;
}

export const isInSheet = (element: ReactTestInstance) =>
  isInside(element, (node) => String(node.type) === 'Modal');
