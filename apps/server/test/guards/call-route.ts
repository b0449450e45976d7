import { openEvents } from '../support/event-stream';
import type { StandIn } from '../support/stand-in';
import type { Client } from '../support/traders';
import type { Route, Scene } from './routes';

/** Sends the route's sample request. An event stream that opens is dropped at once, since it would never end. */
export async function callRoute(
  server: StandIn,
  route: Route,
  scene: Scene,
  caller: Client,
  role = route.roles[0]!,
) {
  if (route.name === 'GET /events') {
    const { response } = await openEvents(await server.listen(), caller);
    response.destroy();
    if (response.statusCode === 200)
      return { status: 200, answer: '200', headers: response.headers, text: '' };
  }
  const sample = route.sample(scene, role);
  return caller.send(route.method, route.pathOf(sample), sample.body);
}
