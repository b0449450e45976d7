// The app's page with Welcome, or an active offer's figures, already in it: for slow links and for previews.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  formatNumber,
  type Language,
  FIRST_PAGE_WORDS,
  type OfferFigures,
  regionName,
} from '@poultry-market/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Mustache from 'mustache';
import { DatabaseUnavailableError, type Store } from '../db/store';
import { ApiError } from '../modules/api-error';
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
const buttons = (signUp: string): string => `
  <a id="sign-up" href="#sign-up">{{${signUp}}}</a>
  <a id="sign-in" href="#sign-in">{{signIn}}</a>
  <progress aria-label="{{appName}}"></progress>`;

const WELCOME = `
<main id="first" class="welcome" lang="{{language}}" dir="{{direction}}">
  <h1><strong>{{appName}}</strong></h1>
  {{#welcome}}<p><b>{{purpose}}</b></p><p>{{farmers}}</p><p>{{wholesalers}}</p><p>{{noFees}}</p>{{/welcome}}
  ${buttons('createAccount')}
</main>`;

const FIGURES = `
<main id="first" lang="{{language}}" dir="{{direction}}">
  <p>{{appName}}</p>
  <h1>{{link.heading}}</h1>
  <strong>{{price}}</strong>
  <dl>{{#rows}}<dt>{{label}}</dt><dd>{{value}}</dd>{{/rows}}</dl>
  ${buttons('link.signUp')}
</main>`;

function inWords(offer: OfferFigures, language: Language): object {
  const { facts, scales, units, ...words } = FIRST_PAGE_WORDS[language];
  const amount = (value: number | string, unit: string): string =>
    `${formatNumber(value, language)}\u00a0${unit}`;
  const dates = new Intl.DateTimeFormat(`${language}-MA`, { dateStyle: 'long', timeZone: 'UTC' });
  const rows = [
    { label: facts.remaining, value: amount(offer.remainingKg, units.kg) },
    { label: facts.avgWeight, value: amount(Number(offer.avgWeightKg), units.kg) },
    { label: facts.region, value: regionName(offer.region, language) },
    { label: facts.scale, value: scales[offer.scaleType] },
    { label: facts.availableFrom, value: dates.format(new Date(offer.availableFrom)) },
  ];
  const summary = rows.map(({ label, value }) => `${label} ${value}`).join(' · ');
  return { ...words, rows, summary, price: amount(offer.pricePerKgMad, units.madPerKg) };
}

function filled(page: string, view: object, body: string, tags = ''): string {
  return page
    .replace('</title>', (end) => end + Mustache.render(tags, view))
    .replace('<div id="root">', (start) => start + Mustache.render(body, view));
}

export async function firstPages(
  app: FastifyInstance,
  { dir, store }: { dir: string; store: Store },
): Promise<void> {
  const readPage = (): Promise<string> => readFile(path.join(dir, 'index.html'), 'utf8');

  async function figuresFor(request: FastifyRequest, offerId: string): Promise<OfferFigures | undefined> {
    try {
      await app.countCall(request, undefined);
      return await findOfferFigures(store, { offerId });
    } catch (error) {
      // Over the limit, or with no database, the app still opens.
      if (error instanceof ApiError || error instanceof DatabaseUnavailableError) return undefined;
      throw error;
    }
  }

  app.get('/', async (request, reply) => {
    const page = await readPage();
    return sendPage(request, reply, (reader) =>
      filled(page, { ...reader, ...FIRST_PAGE_WORDS[reader.language] }, WELCOME),
    );
  });

  app.get<{ Params: { id: string } }>('/offer/:id', async (request, reply) => {
    const offerId = idOf(request.params.id);
    const [page, offer] = await Promise.all([readPage(), figuresFor(request, offerId)]);
    const origin = `${request.protocol}://${request.host}`;
    return sendPage(request, reply, (reader) =>
      offer
        ? filled(page, { ...reader, ...inWords(offer, reader.language), origin, offerId }, FIGURES, TAGS)
        : page,
    );
  });
}
