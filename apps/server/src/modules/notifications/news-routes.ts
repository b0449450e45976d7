import { DEFAULT_PAGE_SIZE, refreshBody } from '@poultry-market/domain';
import { inboxPageShape } from '@poultry-market/domain/shapes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Store } from '../../db/store';
import { admitByRefreshToken, BY_REFRESH_TOKEN } from '../accounts/by-refresh-token';
import type { Sessions } from '../accounts/sessions';
import { ApiError } from '../api-error';
import { findSessionOfToken } from './news-queries';
import { getInbox } from './service';

const newsBody = refreshBody.extend({
  after: z.string().optional().describe('The id of the newest notification that the caller has met'),
});

/** A closed app's access token has always expired. This spares it a refresh, which would race the open app's. */
export const newsRoutes: FastifyPluginAsyncZod<{ store: Store; sessions: Sessions }> = async (
  app,
  { store, sessions },
) => {
  app.post(
    '/auth/news',
    {
      ...BY_REFRESH_TOKEN,
      schema: {
        summary: 'My new unread notifications, by a refresh token that stays as it is',
        body: newsBody,
        response: { 200: inboxPageShape.pick({ items: true }) },
      },
    },
    async (request) => {
      const { refreshToken, after } = request.body;
      const { session, claims } = await admitByRefreshToken(request, sessions, refreshToken);
      if (!(await findSessionOfToken(store, claims))) throw new ApiError('unauthenticated');
      const { items } = await getInbox(store, session.userId, { limit: DEFAULT_PAGE_SIZE });
      const met = items.findIndex(({ id }) => id === after);
      return { items: items.filter(({ read }, index) => !read && (met < 0 || index < met)) };
    },
  );
};
