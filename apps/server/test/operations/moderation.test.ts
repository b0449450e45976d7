// The operator's commands, run in this process beside a real server.
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { auditDatabase } from '../../src/audit/audit-database';
import { type Place, withDatabase } from '../../src/cli/databases';
import {
  closeOfferCommand,
  findCommand,
  reinstateCommand,
  releaseCommand,
  reportsCommand,
  suspendCommand,
} from '../../src/cli/moderation-commands';
import { setScene } from '../guards/routes';
import { openEvents, PATIENTLY } from '../support/event-stream';
import { type ServerProcess, startServer } from '../support/server-process';
import { answerOf, newPhone, ok, overHttp, signUp, type Transport, UNKNOWN_ID } from '../support/traders';
import { failsInOneLine, succeeds } from './commands';
import { envOf, newDataFolder, newPostgres, signIn } from './places';

async function printedBy(command: () => Promise<void>) {
  const lines: string[] = [];
  const log = vi.spyOn(console, 'log').mockImplementation((line) => void lines.push(line));
  await command().finally(() => log.mockRestore());
  return lines.join('\n');
}

const sceneOn = (transport: Transport) =>
  setScene({ farmer: () => signUp(transport, 'farmer'), wholesaler: () => signUp(transport, 'wholesaler') });

describe.each([
  { name: 'embedded', newPlace: newDataFolder },
  { name: 'PostgreSQL', newPlace: newPostgres },
])('beside a server on $name', ({ newPlace }) => {
  let place: Place;
  let server: ServerProcess;
  let transport: Transport;

  beforeAll(async () => {
    place = await newPlace();
    server = await startServer(envOf(place));
    transport = overHttp(server.url);
  });
  afterAll(async () => {
    await server.stop();
    expect(await withDatabase(place, auditDatabase)).toEqual([]);
  });

  const find = (text: string, all = false) => printedBy(() => findCommand(place, text, { all }));
  const idsFound = async (text: string) => (await find(text)).match(/^[0-9a-f-]{36}/gm) ?? [];

  it('finds an account from what Browse shows, from a link, or from its phone or e-mail', async () => {
    const { farmer, wholesaler, pending } = await sceneOn(transport);
    await farmer.onboard('farmer', { displayName: 'Élevage du Saïss الأطلس' });
    const offer = await farmer.offer({ label: 'Hangar 7', note: 'Vaccinated twice' });
    const { identifier, phone } = farmer.me;

    for (const text of [
      'elevage du SAISS',
      'الاطلس',
      'hangar 7',
      'vaccinated',
      farmer.id,
      `https://market.example.org/offer/${offer.id}`,
      identifier.toUpperCase(),
      phone!.replace('+212', '0'),
    ])
      expect(await idsFound(text), text).toEqual([farmer.id]);
    expect((await idsFound(pending.id)).sort()).toEqual([farmer.id, wholesaler.id].sort());
    expect(await find('saiss')).toContain(`offer ${offer.id} active, 3000 kg`);
    for (const text of ['%', '_', '\\', '.*', "' or 1=1 --"])
      expect(await find(text)).toBe('No account matches.');
  });

  it('says when a list is cut short', async () => {
    const farmer = await signUp(transport, 'farmer');
    await Promise.all(Array.from({ length: 51 }, () => farmer.offer()));
    const [cut, whole] = [await find(farmer.id), await find(farmer.id, true)];
    expect([cut, whole].map((text) => [text.match(/^ {2}offer/gm)!.length, text.includes('--all')])).toEqual([
      [50, true],
      [51, false],
    ]);
  });

  it("prints reports with both accounts' ids, and what users wrote as harmless text", async () => {
    const { farmer, wholesaler, pending } = await sceneOn(transport);
    const note = 'Hi\u001b[2J\u009b0m\r\n  from nobody\u202e\u2028\u007f!';
    const offer = await farmer.offer({ note });
    await ok(farmer.report({ orderId: pending.id, reason: 'abuse' }));
    await ok(wholesaler.report({ offerId: offer.id, note }));

    const reports = await printedBy(() => reportsCommand(place, {}));
    const [ofOffer, ofOrder] = reports.split('\n\n');
    expect(ofOffer).toMatch(
      new RegExp(
        `fake: offer ${offer.id}\n  against ${farmer.id}.+\n  who wrote .+\n  from ${wholesaler.id}.+\n  who says .+$`,
      ),
    );
    expect(ofOrder).toContain(`abuse: order ${pending.id}\n  against ${wholesaler.id}`);
    for (const text of [reports, await find(farmer.id)]) {
      expect(text).toContain(String.raw`"Hi\u001b[2J\u009b0m\r\n  from nobody\u202e\u2028\u007f!"`);
      expect(text).not.toMatch(/[^\n -~]/);
    }
  });

  it('closes an offer, and its buyer hears at once', async () => {
    const { wholesaler, pending } = await sceneOn(transport);
    const stream = await openEvents(server.url, wholesaler);
    await succeeds(['close-offer', pending.offerId], envOf(place));

    await expect.poll(stream.orderIds, PATIENTLY).toContain(pending.id);
    expect(await wholesaler.readOrder(pending)).toMatchObject({
      rejectCode: 'offer_closed',
      offer: { status: 'closed' },
    });
    await expect(closeOfferCommand(place, pending.offerId)).rejects.toThrow('already closed');
    await expect(closeOfferCommand(place, 'nothing')).rejects.toThrow('No offer has that id');
  });

  it.each([
    { role: 'farmer', other: 'wholesaler', status: 'rejected', offers: { active: 0, paused: 3, closed: 1 } },
    { role: 'wholesaler', other: 'farmer', status: 'cancelled', offers: { active: 2, paused: 1, closed: 1 } },
  ] as const)(
    'suspends a $role, erasing nothing, and reinstates them',
    async ({ role, other, status, offers }) => {
      const scene = await sceneOn(transport);
      const [user, partner] = [scene[role], scene[other]];
      const { identifier, phone } = user.me;
      await ok(scene.farmer.edit(scene.offer, { status: 'closed' }));
      const stream = await openEvents(server.url, user);
      expect(await printedBy(() => suspendCommand(place, identifier))).toContain(user.id);

      await stream.ended;
      expect(await answerOf(user.get('/me'))).toBe('401 unauthenticated');
      expect(await answerOf(user.refresh(user.session.refreshToken))).toBe('401 unauthenticated');
      expect(await answerOf(user.login(identifier))).toBe('403 suspended');
      expect(await answerOf(user.login(identifier, 'wrong'))).toBe('401 wrong_credentials');
      expect(await answerOf(user.register(identifier))).toBe('409 identifier_taken');
      expect((await partner.toldOf(scene.pending))[0]).toBe(`order_${status}`);
      expect(JSON.stringify(await partner.readOrder(scene.accepted))).toContain(phone);
      expect(await find(user.id)).toContain('suspended since');

      await printedBy(() => reinstateCommand(place, user.id));
      const back = await signIn(transport, identifier);
      expect(back.me).toEqual(user.me);
      expect(await (role === 'farmer' ? back : partner).read('/me/counts')).toMatchObject({
        offers,
        orders: { pending: 0, accepted: 1, [status]: 1 },
      });
    },
  );

  it("releases a number to its owner, who gets nothing of the other account's", async () => {
    const phone = newPhone();
    const squatter = await signUp(transport, 'farmer', phone);
    const claimant = await (await signUp(transport)).onboard('farmer', { phone });
    await squatter.offer();
    const printed = await succeeds(['release', phone.replace('+212', '0')], envOf(place));

    expect(await answerOf(squatter.get('/me'))).toBe('401 unauthenticated');
    expect(await answerOf(squatter.login(phone))).toBe('401 wrong_credentials');
    await expect(releaseCommand(place, phone)).rejects.toThrow('No account');
    expect(await answerOf(claimant.get('/me'))).toBe('200');
    expect(await (await signUp(transport, 'farmer', phone)).all('/me/offers')).toEqual([]);

    await printedBy(() => reinstateCommand(place, squatter.id));
    const back = await signIn(transport, /\w+@released\.invalid/.exec(printed)![0]);
    expect(await back.all('/me/offers')).toMatchObject([{ status: 'paused' }]);
  });

  it('runs from the command line, and refuses an unknown account in one line', async () => {
    const env = envOf(place);
    const user = await (await signUp(transport)).onboard('farmer', { displayName: 'Domaine El Haouz' });
    await ok((await signUp(transport, 'wholesaler')).report({ offerId: (await user.offer()).id }));
    for (const [args, answer] of [
      [['find', 'El', 'Haouz'], '200'],
      [['reports'], '200'],
      [['suspend', user.id], '403 suspended'],
      [['reinstate', user.id], '200'],
    ] as const) {
      expect(await succeeds([...args], env)).toContain(user.id);
      expect(await answerOf(user.login(user.me.identifier))).toBe(answer);
    }
    await failsInOneLine(['suspend', UNKNOWN_ID], env, /No account/);
  });
});
