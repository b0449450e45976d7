import { expect, it } from 'vitest';

import { needsWebBuild } from '../../../../scripts/lib/ensure.mjs';

it.each([
  [{ npm_command: 'start' }, false],
  [{ npm_command: 'install' }, false],
  [{ npm_command: 'pack' }, true],
  [{ npm_command: 'publish' }, true],
  [{ npm_command: 'install', _PACOTE_NO_PREPARE_: 'git+file:///clone' }, true],
])('under SKIP_WEB_BUILD and %j, building the web app is %s', (env, built) => {
  expect(needsWebBuild({ ...env, SKIP_WEB_BUILD: '1' })).toBe(built);
});
