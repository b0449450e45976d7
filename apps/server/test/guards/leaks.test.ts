import { ORDER_STATUSES, type Session } from '@poultry-market/domain';
import { expect, it } from 'vitest';
import { digest } from '../../src/modules/digest';
import { contentsOf } from '../operations/contents';
import { newPhone, ok, orderIn, overHttp, PASSWORD, signUp, Trader, withKey } from '../support/traders';
import { callRoute } from './call-route';
import { ROUTES, setScene, sharedServer } from './routes';

const DEVICE_ID = 'the-phone-of-the-leaver';
const log: string[] = [];
const server = sharedServer({ logLevel: 'trace', logStream: { write: (line) => void log.push(line) } });

/** Without its country code, so that it is found however it is written. */
const phoneOf = (trader: Trader) => trader.me.phone!.slice(4);
const secretsOf = ({ me, session }: Trader) => [
  me.identifier,
  session.accessToken,
  session.refreshToken,
  PASSWORD,
  '$argon2',
];
const foundIn = (text: string, wanted: string[]) => wanted.filter((each) => text.includes(each));

/** The text of every reply that the reader can get about the order and its offer. */
async function allSeenBy(reader: Trader, order: { id: string; offerId: string }) {
  const paths = ROUTES.filter(({ method, name }) => method === 'GET' && !/events|openapi/.test(name)).map(
    (route) => route.pathOf({ id: route.name.includes('/offers') ? order.offerId : order.id }),
  );
  const news = reader.send('POST', '/auth/news', { refreshToken: reader.session.refreshToken });
  return (await Promise.all([news, ...paths.map((path) => reader.get(path))]))
    .map(({ text }) => text)
    .join('\n');
}

it.each(ORDER_STATUSES)(
  'with an order that is %s, phones go only to the parties of a deal',
  async (status) => {
    const [farmer, buyer, rival, neighbour] = await Promise.all([
      server.farmer(),
      server.wholesaler(),
      server.wholesaler(),
      server.farmer(),
    ]);
    const everyone = [farmer, buyer, rival, neighbour];
    const starts = await Promise.all(everyone.map((trader) => trader.changes()));
    const order = await orderIn(status, farmer, buyer);
    await rival.order({ id: order.offerId }, 10);
    await ok(neighbour.block(buyer));
    await ok(rival.block(neighbour));
    // A new phone puts each of them among the changes of those they trade with.
    for (const trader of everyone) await trader.onboard(trader.me.role!);
    const isDeal = status === 'accepted' || status === 'completed';

    for (const [index, reader] of everyone.entries()) {
      const seen =
        (await allSeenBy(reader, order)) + JSON.stringify(await reader.changes(starts[index]!.cursor));
      const others = everyone.filter((other) => other !== reader);
      const partners = isDeal && [farmer, buyer].includes(reader) ? others.slice(0, 1) : [];
      expect(foundIn(seen, others.map(phoneOf))).toEqual(partners.map(phoneOf));
      expect(foundIn(seen, others.flatMap(secretsOf))).toEqual([]);
    }
  },
);

it('shows a phone in no reply to a write but those that make, complete or weigh a deal', async () => {
  const showing: string[] = [];
  for (const route of ROUTES.filter(({ method, openTo }) => method !== 'GET' && openTo !== 'anyone')) {
    const scene = await setScene(server);
    const [caller, other] =
      route.roles[0] === 'farmer' ? [scene.farmer, scene.wholesaler] : [scene.wholesaler, scene.farmer];
    const { text } = await callRoute(server, route, scene, caller);
    expect(foundIn(text, secretsOf(other))).toEqual([]);
    if (text.includes(phoneOf(other))) showing.push(route.name);
  }
  expect(showing).toEqual([
    'POST /orders/:id/accept',
    'POST /orders/:id/complete',
    'PUT /orders/:id/loaded-kg',
  ]);
});

it('answers an unknown identifier exactly as a wrong password', async () => {
  const known = await server.anyone.login((await server.farmer()).me.identifier, 'not the password');
  const unknown = await server.anyone.login(newPhone(), 'not the password');

  expect(known.answer).toBe('401 wrong_credentials');
  expect({ ...unknown, headers: { ...unknown.headers, date: known.headers.date } }).toEqual(known);
});

it.each(['farmer', 'wholesaler'] as const)(
  'keeps nothing that a deleted %s wrote, in any table',
  async (role) => {
    const mark = `written by the ${role}`;
    const leaver = await (await signUp(server.transport)).onboard(role, { displayName: mark });
    const [farmer, buyer] =
      role === 'farmer' ? [leaver, await server.wholesaler()] : [await server.farmer(), leaver];
    const textOf = (author: Trader) => (author === leaver ? mark : 'kept');
    for (const action of ['accept', 'reject', 'cancel', null] as const) {
      const offer = await ok(
        farmer.tryOffer(
          { note: textOf(farmer), label: textOf(farmer) },
          withKey(`${textOf(farmer)} ${action}`),
        ),
      );
      const order = await ok(
        buyer.tryOrder(offer, 3000, { message: textOf(buyer) }, withKey(`${textOf(buyer)} ${action}`)),
      );
      await ok(leaver.report({ orderId: order.id, note: mark }));
      const reason = action === 'reject' ? { reason: textOf(farmer) } : undefined;
      if (action) await ok((action === 'cancel' ? buyer : farmer).act(order, action, reason));
    }
    await ok(leaver.send('PUT', '/me/device-token', { token: mark, platform: 'web' }));
    await ok(leaver.block(leaver === farmer ? buyer : farmer));
    await ok(leaver.login(leaver.me.identifier, PASSWORD, DEVICE_ID));
    await ok(leaver.settle(`${mark}, and given up`));
    const guesses = async () => (await contentsOf(server.database)).password_attempts;
    const guessesBefore = await guesses();
    await leaver.login(leaver.me.identifier, 'not the password');
    await leaver.send('PUT', '/me/password', { currentPassword: 'not the password', newPassword: PASSWORD });
    const personal = [mark, phoneOf(leaver), leaver.me.identifier];
    const stored = async () => JSON.stringify(await contentsOf(server.database));
    expect(foundIn(await stored(), [...personal, PASSWORD, DEVICE_ID, leaver.session.refreshToken])).toEqual(
      personal,
    );
    expect(await guesses()).not.toEqual(guessesBefore);

    await ok(leaver.send('DELETE', '/me', {}, withKey(`${mark} on leaving`)));
    expect(foundIn(await stored(), [...personal, 'kept'])).toEqual(['kept']);
    expect(await guesses()).toEqual(guessesBefore);
    const { blocks, known_devices, password_checks } = await contentsOf(server.database);
    expect(
      foundIn([blocks, known_devices, password_checks].join(), [leaver.id, digest(leaver.me.identifier)]),
    ).toEqual([]);
  },
);

it('stores the same fingerprint of a request whatever its passwords are', async () => {
  const [signUpKey, changeKey] = ['secret sign-up', 'secret change'];
  for (const password of ['three hens', 'four geese']) {
    const credentials = { identifier: newPhone(), password };
    const session = await ok(
      server.anyone.send<Session>('POST', '/auth/register', credentials, withKey(signUpKey)),
    );
    const change = { currentPassword: password, newPassword: `${password} more` };
    await ok(new Trader(server.transport, session).send('PUT', '/me/password', change, withKey(changeKey)));
  }

  const { rows } = await server.database.pool.query(
    'select count(*)::int as keys from idempotency_keys where key = any($1) group by fingerprint',
    [[signUpKey, changeKey]],
  );
  expect(rows).toEqual([{ keys: 2 }, { keys: 2 }]);
});

it('logs no phone, identifier, password or token, even when the database refuses a row that holds them', async () => {
  const scene = await setScene(server);
  const farmer = scene.farmer.on(overHttp(await server.listen()));
  const { identifier, phone } = farmer.me;
  await farmer.get(`/me?phone=${phoneOf(farmer)}&token=${farmer.token}`);
  await farmer.get(`/${identifier}`);
  await farmer.sendRaw('POST', '/auth/login', `{"identifier":"${identifier}","password":"${PASSWORD}`);
  await ok(farmer.login(identifier));
  await ok(farmer.refresh(farmer.session.refreshToken));

  await server.database.pool.query('alter table users add constraint refuses_all check (false) not valid');
  const failures = await Promise.all([
    farmer.register(phone),
    farmer.send('PUT', '/me/identifier', { identifier: phone, currentPassword: PASSWORD }),
    farmer.send('PUT', '/me', { displayName: 'New', region: 'MA-01', phone }),
    farmer.send('PUT', '/me/password', { currentPassword: PASSWORD, newPassword: `${PASSWORD} again` }),
  ]).finally(() => server.database.pool.query('alter table users drop constraint refuses_all'));

  expect(failures.map(({ body }) => body)).toEqual(
    Array(4).fill({ code: 'internal', message: 'Something went wrong on the server' }),
  );
  expect(log.filter((line) => JSON.parse(line).err?.message.includes('refuses_all'))).toHaveLength(4);
  expect(foundIn(log.join(''), [phoneOf(farmer), ...secretsOf(farmer)])).toEqual([]);
});
