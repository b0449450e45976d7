import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { Me } from '@poultry-market/domain';
import { describe, expect, test } from 'vitest';
import { onBothDatabases } from '../support/both-databases';
import {
  answerOf,
  Client,
  newEmail,
  newPhone,
  ok,
  overInject,
  PASSWORD,
  type Trader,
  withKey,
} from '../support/traders';

const [WRONG, LIMITED] = ['401 wrong_credentials', '429 rate_limited'];

onBothDatabases((server) => {
  const sql = async (text: string, ...values: unknown[]) =>
    (await server.database.pool.query(text, values)).rows;
  const at = (address: string) => new Client(overInject(server.app, address));
  /** As release 0.1.0 did, but at little cost. */
  const storeAsTyped = async (identifier: string, password: string) =>
    sql(
      'update users set password_hash = $2 where identifier = $1',
      identifier,
      await hash(password, { memoryCost: 8, timeCost: 1 }),
    );

  describe('a password', () => {
    test.each([
      ['دجاج٤٥٧٨٨٩٤٥', 'دجاج45788945'],
      ['دجاج45788945', 'دجاج۴۵۷۸۸۹۴۵'],
      ['hens at dawn ', 'hens at dawn'],
      ['hens at dawn', ' hens at dawn\u00a0'],
    ])('set as "%s" works as "%s"', async (set, typed) => {
      const identifier = newEmail();
      await ok(server.anyone.register(identifier, set));
      for (const password of [set, typed])
        expect(await answerOf(server.anyone.login(identifier, password))).toBe('200');
      expect(await answerOf(server.anyone.login(identifier, `${set[0]} ${set.slice(1)}`))).toBe(WRONG);
    });

    test.each(['دجاج٤٥٧٨٨٩٤٥', ' hens at dawn ', '  hens  '])(
      'stored as typed, "%s", still works',
      async (password) => {
        const user = await server.farmer();
        await storeAsTyped(user.me.identifier, password);
        expect(await answerOf(user.login(user.me.identifier, password))).toBe('200');
        expect(
          await answerOf(
            user.send('PUT', '/me/password', { currentPassword: password, newPassword: PASSWORD }),
          ),
        ).toBe('204');
      },
    );

    test('stored as typed can be changed to its plain spelling', async () => {
      const user = await server.farmer();
      const change = { currentPassword: 'hens at dawn ', newPassword: 'hens at dawn' };
      await storeAsTyped(user.me.identifier, change.currentPassword);
      await ok(user.send('PUT', '/me/password', change));
      expect(await answerOf(user.login(user.me.identifier, change.newPassword))).toBe('200');
    });

    test.each([PASSWORD, `${PASSWORD} `])('is not changed to itself, as "%s"', async (newPassword) => {
      const user = await server.farmer();
      const tablet = await ok(user.login(user.me.identifier));
      const reply = await user.send<object>('PUT', '/me/password', {
        currentPassword: PASSWORD,
        newPassword,
      });
      expect(reply.body.fieldCodes).toEqual({ newPassword: 'password_unchanged' });
      expect(await answerOf(user.refresh(tablet.refreshToken))).toBe('200');
    });
  });

  describe("a stranger's guesses", () => {
    async function owner() {
      const account = { identifier: newEmail(), password: PASSWORD, deviceId: randomUUID() };
      await ok(server.anyone.send('POST', '/auth/register', account));
      await storeAsTyped(account.identifier, PASSWORD);
      return account;
    }

    /** Sends them all at once, and answers with how many were checked. */
    async function guess(identifier: string, length: number, addressOf: (index: number) => string) {
      const answers = await Promise.all(
        Array.from({ length }, (_, index) =>
          answerOf(at(addressOf(index)).login(identifier, 'wrong', randomUUID())),
        ),
      );
      expect(answers.filter((answer) => answer !== WRONG && answer !== LIMITED)).toEqual([]);
      return answers.filter((answer) => answer === WRONG).length;
    }

    test("from one address leave other addresses open, and the owner's phone at the same one", async () => {
      const { identifier, deviceId } = await owner();
      expect(await guess(identifier, 120, (index) => `2001:db8::${index + 1}`)).toBe(10);

      expect(await answerOf(at('192.0.2.2').login(identifier))).toBe('200');
      expect(await answerOf(at('2001:db8::1').login(identifier, PASSWORD, deviceId))).toBe('200');
      expect(await answerOf(at('2001:db8::1').login(identifier))).toBe(LIMITED);
    });

    test('from many addresses stop at 100 in any hour, past which only a known device gets in', async () => {
      const [{ identifier, deviceId }, other] = [await owner(), await owner()];
      const tablet = randomUUID();
      expect(await guess(identifier, 40, (index) => `198.51.100.${index}`)).toBe(40);
      await ok(server.anyone.login(identifier, PASSWORD, tablet));
      const letPass = () =>
        sql("update password_checks set times = array(select unnest(times) - interval '31 minutes')");
      await letPass();
      expect(await guess(identifier, 70, (index) => `203.0.113.${index}`)).toBe(60);

      const signIn = (device?: string) => at('192.0.2.9').login(identifier, PASSWORD, device);
      for (const device of [deviceId, tablet]) expect(await answerOf(signIn(device))).toBe('200');
      for (const device of [undefined, other.deviceId]) expect(await answerOf(signIn(device))).toBe(LIMITED);
      expect(Number((await signIn()).headers['retry-after'])).toBeLessThanOrEqual(29 * 60);

      await letPass();
      expect(await guess(identifier, 50, (index) => `203.0.113.${index}`)).toBe(40);
    });

    test('gain only ten from a stolen device', async () => {
      const { identifier, deviceId } = await owner();
      const answers = await Promise.all(
        Array.from({ length: 12 }, (_, index) =>
          answerOf(at(`192.0.2.${index}`).login(identifier, 'wrong', deviceId)),
        ),
      );
      expect(answers.sort()).toEqual([...Array(10).fill(WRONG), LIMITED, LIMITED]);
    });
  });

  test('an account knows at most ten devices', async () => {
    const { id, identifier } = (await server.farmer()).me;
    await storeAsTyped(identifier, PASSWORD);
    for (let count = 0; count < 12; count += 1)
      await ok(server.anyone.login(identifier, PASSWORD, randomUUID()));
    expect(await sql('select from known_devices where user_id = $1', id)).toHaveLength(10);
  });

  describe('changing the identifier', () => {
    const change = (
      user: Trader,
      identifier: string,
      currentPassword = PASSWORD,
      key: string = randomUUID(),
    ) => user.send<Me>('PUT', '/me/identifier', { identifier, currentPassword }, withKey(key));

    test('moves the sign-in, frees the old one, and leaves the profile and the session', async () => {
      const [user, phone] = [await server.farmer(), newPhone()];
      expect(await ok(change(user, phone.replace('+212', '0')))).toEqual({ ...user.me, identifier: phone });

      expect((await ok(user.login(phone))).user).toEqual(await user.read('/me'));
      expect(await answerOf(user.login(user.me.identifier))).toBe(WRONG);
      expect(await answerOf(user.register(user.me.identifier))).toBe('201');
      expect(await answerOf(change(user, phone))).toBe('200');
    });

    test('needs the password before it says anything of the new one', async () => {
      const [user, other] = [await server.farmer(), await server.farmer()];
      for (const identifier of [newPhone(), other.me.identifier, 'nobody'])
        expect(await answerOf(change(user, identifier, 'wrong'))).toBe('403 wrong_password');
      expect(await answerOf(change(user, other.me.identifier))).toBe('409 identifier_taken');
      expect(await user.read('/me')).toEqual(user.me);
    });

    test('takes its key for one identifier only', async () => {
      const user = await server.farmer();
      await ok(change(user, newPhone(), PASSWORD, 'k'));
      expect(await answerOf(change(user, newPhone(), PASSWORD, 'k'))).toBe('422 idempotency_key_reused');
    });
  });
});
