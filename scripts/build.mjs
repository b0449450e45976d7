// With no argument, installs and builds whatever is stale. With `server` or `web`, builds that part alone.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';

import { ensureAll, ensureBuilt } from './lib/ensure.mjs';
import { fail, inRoot } from './lib/run.mjs';

/**
 * While `npm install --global <git URL>` prepares its temporary clone, it links that clone into the
 * global folder by mistake. It would then unpack through the link, and delete the clone with all in it.
 * @returns {void}
 */
function unlinkTemporaryClone() {
  const isGitInstall = process.env._PACOTE_NO_PREPARE_ !== undefined;
  const installed = path.join(process.env.npm_config_global_prefix ?? '', 'lib/node_modules/poultry-market');
  if (!isGitInstall || !existsSync(installed) || realpathSync(installed) !== realpathSync(inRoot())) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

unlinkTemporaryClone();
const [part] = process.argv.slice(2);
if (part === undefined) await ensureAll().catch(fail);
else if (part === 'server' || part === 'web') await ensureBuilt(part).catch(fail);
else fail('Usage: node scripts/build.mjs [server|web]');
