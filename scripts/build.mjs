// With no argument, installs and builds whatever is stale. With `server` or `web`, builds that part alone.
import { ensureAll, ensureBuilt } from './lib/ensure.mjs';
import { fail } from './lib/run.mjs';

const [part] = process.argv.slice(2);
if (part === undefined) await ensureAll().catch(fail);
else if (part === 'server' || part === 'web') await ensureBuilt(part).catch(fail);
else fail('Usage: node scripts/build.mjs [server|web]');
