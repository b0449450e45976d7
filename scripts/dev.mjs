// The server and Expo, both reloading on save. Arguments go to `expo start`.
import { networkInterfaces } from 'node:os';

import { ensureInstalled } from './lib/ensure.mjs';
import { fail, inRoot, run, say, tool } from './lib/run.mjs';

/** @type {() => string} A home or office network before any other, such as Docker's or a VPN's. */
function lanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? '127.0.0.1';
}

await ensureInstalled().catch(fail);

const HOST = process.env.HOST || '0.0.0.0';
const PORT = process.env.PORT || '3000';
const address = HOST === '0.0.0.0' ? lanAddress() : HOST;
const origin = `http://${address}:${PORT}`;
const ownData = { DATA_DIR: inRoot('.cache/dev-data'), DATABASE_URL: '', TOKEN_SECRET: '' };
const forExpo = {
  EXPO_PUBLIC_API_URL: origin,
  DEV_API_ORIGIN: origin,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
};
say(`Phones reach the API at ${origin}. Set HOST if that is not this computer's address on their network.`);

const stop = new AbortController();
await Promise.race([
  run(tool('tsx'), ['watch', '--clear-screen=false', 'apps/server/src/main.ts', 'serve'], {
    env: { LOG_LEVEL: 'warn', ...process.env, ...ownData, HOST, PORT },
    signal: stop.signal,
  }),
  // Expo has the terminal, for its QR code and its keys.
  run(tool('expo'), ['start', ...process.argv.slice(2)], {
    cwd: inRoot('apps/mobile'),
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...forExpo, NODE_ENV: 'development' },
    stdio: 'inherit',
    signal: stop.signal,
  }),
])
  .finally(() => stop.abort())
  .catch(fail);
