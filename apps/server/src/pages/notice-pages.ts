// The public pages that the app stores ask for. They need no script and no account.
import { contactLink, NOTICE_NAMES, NOTICE_WORDS, FIRST_PAGE_WORDS, topicsOf } from '@poultry-market/domain';
import type { FastifyInstance } from 'fastify';
import Mustache from 'mustache';
import { sendPage } from './language';

const PAGE = `<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{heading}} · {{appName}}</title>
<style>
  body { max-width: 560px; margin: auto; padding: 16px; font: 16px/1.6 sans-serif; overflow-wrap: anywhere }
  h2 { margin-bottom: 0; font-size: 18px }
  a { display: block; padding: 12px 0; color: #117d39; font-weight: bold }
</style>
<main>
  <a href="/">{{appName}}</a>
  <h1>{{heading}}</h1>
  {{#topics}}<h2>{{title}}</h2><p>{{text}}</p>{{/topics}}
  {{#supportContact}}<h2>{{contact}}</h2><a {{#link}}href="{{link}}"{{/link}}><bdi>{{supportContact}}</bdi></a>{{/supportContact}}
</main>
<nav><hr>{{#others}}<a href="{{name}}">{{title}}</a>{{/others}}</nav>`;

export async function noticePages(
  app: FastifyInstance,
  { supportContact }: { supportContact: string | null },
): Promise<void> {
  const link = contactLink(supportContact ?? '');
  for (const page of NOTICE_NAMES) {
    app.get(`/about/${page}`, (request, reply) =>
      sendPage(request, reply, (reader) => {
        const { titles, contact } = NOTICE_WORDS[reader.language];
        return Mustache.render(PAGE, {
          ...reader,
          appName: FIRST_PAGE_WORDS[reader.language].appName,
          heading: titles[page],
          topics: topicsOf(page, reader.language),
          others: NOTICE_NAMES.filter((name) => name !== page).map((name) => ({ name, title: titles[name] })),
          contact,
          supportContact,
          link,
        });
      }),
    );
  }
}
