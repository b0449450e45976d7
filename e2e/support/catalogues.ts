import { require } from 'tsx/cjs/api';

// The app is a CommonJS package whose catalogues import the domain, an ES module. Playwright's loader cannot mix them.
const load = (language: string) => require(`../../apps/mobile/locales/${language}.ts`, import.meta.url);

const { ar }: typeof import('../../apps/mobile/locales/ar') = load('ar');
const { en }: typeof import('../../apps/mobile/locales/en') = load('en');
const { fr }: typeof import('../../apps/mobile/locales/fr') = load('fr');

export const CATALOGUES = { ar, fr, en };

/** The words of a label that come before its first figure. */
export const opening = (label: string) => label.split('{{')[0]!.trim();
