import { type Language, LANGUAGES } from '@poultry-market/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Sends a page in the browser's language. A crawler names none, and gets what most of the market reads. */
export function sendPage(
  request: FastifyRequest,
  reply: FastifyReply,
  render: (page: { language: Language; direction: string }) => string,
): FastifyReply {
  const language = (new Negotiator(request).language(['ar', ...LANGUAGES]) ?? 'ar') as Language;
  return reply
    .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
    .type('text/html; charset=utf-8')
    .send(render({ language, direction: language === 'ar' ? 'rtl' : 'ltr' }));
}
