// Runs `poultry-market <arguments>` from a checkout, in this same process, so that signals reach it directly.
import { pathToFileURL } from 'node:url';

import { ensureAll } from './lib/ensure.mjs';
import { fail, inRoot } from './lib/run.mjs';

await ensureAll().catch(fail);
await import(pathToFileURL(inRoot('apps/server/dist/main.js')).href);
