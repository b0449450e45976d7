// With no argument, installs and builds whatever is stale. With `server` or `web`, builds that part alone.
import { ensureAll, ensureBuilt } from './lib/ensure.mjs';
import { fail } from './lib/run.mjs';

// npm links its temporary clone over the global folder, and then reports a broken install as a success.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  fail(
    'npm cannot install this globally from git. Leave out --global, or install the tarball of `npm pack`.',
  );
}

const [part] = process.argv.slice(2);
if (part === undefined) await ensureAll().catch(fail);
else if (part === 'server' || part === 'web') await ensureBuilt(part).catch(fail);
else fail('Usage: node scripts/build.mjs [server|web]');
