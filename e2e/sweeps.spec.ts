// Each write under a double tap, and on a link that fails in each way.
import type { Language } from '@poultry-market/domain';

import type { WriteKind } from '../apps/mobile/lib/writes/kinds';
import { newEmail, PASSWORD } from '../apps/server/test/support/traders';
import { expect, type Open, test } from './support/fixtures';
import { tapTwice } from './support/gestures';
import { record } from './support/network';
import { failBeforeStoring, loseSignalAt } from './support/weak-link';
import { type Scene, SCENES, WRITES } from './support/writes';

async function enter(open: Open, kind: WriteKind, scene: Scene, language: Language) {
  const { later } = scene;
  const phone = await open(scene.who, scene.path, {
    language,
    prepare: async (context) => later && context.clock.install({ time: Date.now() + later * 3_600_000 }),
  });
  const call = `${WRITES[kind].method} ${WRITES[kind].path.replace(':id', scene.subject ?? '')}`;
  return { phone, call, sent: record(phone.page, call) };
}

// Installing it is a good part of a short test's time.
test.use({ serviceWorkers: 'block' });

const pathOf = (address: string) => new URL(address, 'http://app').pathname;

for (const language of ['ar', 'en'] as const) {
  // The app's own list, so that a write with no scene fails here.
  for (const kind of Object.keys(WRITES) as WriteKind[]) {
    test(`${kind} in ${language}: a double tap acts once`, async ({ open, market, farmer, buyer }) => {
      const scene = await SCENES[kind]({ market, farmer, buyer });
      const { phone, sent } = await enter(open, kind, scene, language);
      let commit = await scene.reach(phone);

      if (await phone.sheet.count()) {
        await tapTwice(phone.button(phone.words.common.notNow));
        await expect(phone.sheet).toHaveCount(0);
        expect(pathOf(phone.page.url())).toBe(scene.path);
        commit = await scene.reach(phone);
      }
      expect(sent).toEqual([]);

      await tapTwice(commit);
      await expect(phone.screen).toShow(scene.says(phone.words));
      await expect(phone.sheet).toHaveCount(0);
      await expect.poll(() => pathOf(phone.page.url())).toBe(scene.endsAt ?? scene.path);
      expect(sent).toHaveLength(1);
      expect(await scene.effects()).toBe(1);
    });

    test(`${kind} in ${language}: a lost request, a 500 and a lost reply each settle`, async ({
      open,
      market,
      farmer,
      buyer,
    }) => {
      const scene = await SCENES[kind]({ market, farmer, buyer });
      const { phone, call, sent } = await enter(open, kind, scene, language);
      const { writes, common } = phone.words;
      const commit = (await scene.reach(phone)).or(phone.button(common.retry));
      const top = (await phone.sheet.count()) ? phone.sheet : phone.screen;

      const request = await loseSignalAt(phone.page, call, 'request');
      await commit.click();
      await expect(top).toShow(writes.unknown);
      await request.restore();
      await expect(top).toShow(writes.unsent);

      const failed = await failBeforeStoring(phone.page, call);
      await commit.click();
      await failed();
      await expect(top).toShow(writes.unsent);
      expect(await scene.effects()).toBe(0);

      const reply = await loseSignalAt(phone.page, call, 'reply');
      await commit.click();
      await reply.restore();
      await expect(phone.screen).toShow(scene.says(phone.words));
      await expect(phone.sheet).toHaveCount(0);
      expect(sent).toHaveLength(3);
      expect(await scene.effects()).toBe(1);
    });
  }

  test(`signing up, out and in, in ${language}, each count once`, async ({ open }) => {
    const phone = await open(null, '/sign-up', { language });
    const { auth, failures, onboarding, profile, signOut } = phone.words;
    const credentials = { [auth.phone]: newEmail(), [auth.password]: PASSWORD };
    const [signUps, signIns] = [
      record(phone.page, 'POST /auth/register'),
      record(phone.page, 'POST /auth/login'),
    ];

    await phone.fill(credentials);
    const reply = await loseSignalAt(phone.page, 'POST /auth/register', 'reply');
    await phone.tap(auth.createAccount);
    await expect(phone.screen).toShow(failures.network);
    await reply.restore();
    await tapTwice(phone.button(auth.createAccount));
    await expect(phone.title).toHaveText(onboarding.title);
    expect(signUps).toHaveLength(2);

    await phone.tap(profile.signOut);
    await tapTwice(phone.button(signOut.confirm));
    await phone.expectWelcome();

    await phone.tap(auth.signIn);
    await phone.fill(credentials);
    await tapTwice(phone.button(auth.signIn));
    await expect(phone.title).toHaveText(onboarding.title);
    expect(signIns).toHaveLength(1);
  });
}
