// An active offer's address gives the app's page with the figures already in it, for previews and slow links.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { formatNumber, type Language, OFFER_WORDS, type OfferFigures, REGIONS } from '@poultry-market/domain';
import type { FastifyInstance } from 'fastify';
import Mustache from 'mustache';
import { DatabaseUnavailableError, type Store } from '../db/store';
import { findOfferFigures } from '../modules/offers/link-queries';
import { idOf } from '../modules/wire';
import { sendPage } from './language';

const TAGS = `
<meta name="robots" content="noindex">
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{appName}}">
<meta property="og:title" content="{{link.heading}} · {{price}}">
<meta property="og:description" content="{{summary}}">
<meta property="og:url" content="{{origin}}/offer/{{offerId}}">
<meta property="og:image" content="{{origin}}/icon-512.png">`;

// The links only set the fragment, which the app reads when it arrives. Another page would start its download anew.
const FIGURES = `
<main id="offer" lang="{{language}}" dir="{{direction}}">
  <p>{{appName}}</p>
  <h1>{{link.heading}}</h1>
  <strong>{{price}}</strong>
  <dl>{{#rows}}<dt>{{label}}</dt><dd>{{value}}</dd>{{/rows}}</dl>
  <a id="sign-up" href="#sign-up">{{link.signUp}}</a>
  <a id="sign-in" href="#sign-in">{{signIn}}</a>
  <progress aria-label="{{appName}}"></progress>
</main>`;

function inWords(offer: OfferFigures, language: Language): object {
  const { facts, scales, units, ...words } = OFFER_WORDS[language];
  const amount = (value: number | string, unit: string): string =>
    `${formatNumber(value, language)}\u00a0${unit}`;
  const dates = new Intl.DateTimeFormat(`${language}-MA`, { dateStyle: 'long', timeZone: 'UTC' });
  const rows = [
    { label: facts.remaining, value: amount(offer.remainingKg, units.kg) },
    { label: facts.avgWeight, value: amount(Number(offer.avgWeightKg), units.kg) },
    { label: facts.region, value: REGIONS[offer.region][language === 'ar' ? 'nameAr' : 'nameFr'] },
    { label: facts.scale, value: scales[offer.scaleType] },
    { label: facts.availableFrom, value: dates.format(new Date(offer.availableFrom)) },
  ];
  const summary = rows.map(({ label, value }) => `${label} ${value}`).join(' · ');
  return { ...words, rows, summary, price: amount(offer.pricePerKgMad, units.madPerKg) };
}

export async function offerPage(
  app: FastifyInstance,
  { dir, store }: { dir: string; store: Store },
): Promise<void> {
  app.get<{ Params: { id: string } }>('/offer/:id', async (request, reply) => {
    const offerId = idOf(request.params.id);
    const page = await readFile(path.join(dir, 'index.html'), 'utf8');
    const offer = await findOfferFigures(store, { offerId }).catch((error: unknown) => {
      // The app still opens, on what it has saved.
      if (!(error instanceof DatabaseUnavailableError)) throw error;
    });
    return sendPage(request, reply, (reader) => {
      if (!offer) return page;
      const origin = `${request.protocol}://${request.host}`;
      const view = { ...reader, ...inWords(offer, reader.language), origin, offerId };
      return page
        .replace('</title>', (end) => end + Mustache.render(TAGS, view))
        .replace('<div id="root">', (start) => start + Mustache.render(FIGURES, view));
    });
  });
}
