// Every write of a signed-in user that takes an idempotency key, ready to send.
import { type Client, withKey } from '../support/traders';
import { ROUTES, setScene } from './routes';

const KINDS = {
  'POST /offers': 'offer',
  'PATCH /offers/:id': 'offer',
  'POST /offers/:id/confirm': 'offer',
  'POST /orders': 'order',
  'POST /orders/:id/accept': 'order',
  'POST /orders/:id/reject': 'order',
  'POST /orders/:id/cancel': 'order',
  'POST /orders/:id/complete': 'order',
  'PUT /orders/:id/loaded-kg': 'order',
  'PUT /me': 'account',
  'PATCH /me': 'account',
  'PUT /me/password': 'account',
  'PUT /me/identifier': 'account',
  'PUT /me/blocks/:userId': 'account',
  'DELETE /me/blocks/:userId': 'account',
  'POST /reports': 'account',
  'DELETE /me': 'account',
  'POST /notifications/read': 'account',
};

export const KEYED_WRITES = Object.entries(KINDS).map(([name, kind]) => ({
  name,
  kind,
  async stage(server: Parameters<typeof setScene>[0]) {
    const route = ROUTES.find((each) => each.name === name)!;
    const role = route.roles[0]!;
    const scene = await setScene(server);
    const sample = route.sample(scene, role);
    const send = (as: Client, key: string) =>
      as.send<{ id: string } | undefined>(route.method, route.pathOf(sample), sample.body, withKey(key));
    return { user: scene[role], send };
  },
}));

/** A deletion erases its own key with the account. */
export const REPEATABLE_WRITES = KEYED_WRITES.filter(({ name }) => name !== 'DELETE /me');
