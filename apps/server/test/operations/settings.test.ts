import path from 'node:path';

import { expect, it } from 'vitest';

import { readConfig } from '../../src/config';

it('has safe defaults, and takes an empty value as unset', () => {
  expect(readConfig({ PORT: '', HOST: ' ', DATABASE_URL: '', TOKEN_SECRET: '', DATA_DIR: '' })).toEqual({
    port: 3000,
    host: '127.0.0.1',
    dataDir: expect.stringMatching(/^\/.+poultry-market$/),
    accessTokenSeconds: 900,
    rateLimitPerMinute: 600,
    limits: { openOffers: 30, pendingOrders: 30, ordersPerHour: 60 },
    trustProxy: false,
    supportContact: null,
    appId: 'ma.poultrymarket.app',
    logLevel: 'info',
  });
});

it.each([
  ['PORT', '65535', { port: 65_535 }],
  ['OPEN_OFFERS_PER_FARMER', '0', { limits: { openOffers: 0 } }],
  ['PENDING_ORDERS_PER_BUYER', '5', { limits: { pendingOrders: 5 } }],
  ['ORDERS_PER_HOUR', '200', { limits: { ordersPerHour: 200 } }],
  ['HOST', '::', { host: '::' }],
  ['HOST', 'localhost', { host: 'localhost' }],
  ['DATA_DIR', 'data', { dataDir: path.resolve('data') }],
  ['DATABASE_URL', 'postgresql:///market?host=/run', { databaseUrl: 'postgresql:///market?host=/run' }],
  ['TRUST_PROXY', '::1, 10.0.0.0/8,loopback', { trustProxy: '::1,10.0.0.0/8,loopback' }],
  ['TRUST_PROXY', 'off', { trustProxy: false }],
  ['SUPPORT_CONTACT', ' 0500000000 ', { supportContact: '0500000000' }],
])('reads %s=%s', (name, value, expected) => {
  expect(readConfig({ [name]: value })).toMatchObject(expected);
});

it.each([
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['PORT', '8e1'],
  ['HOST', 'http://localhost'],
  ['APP_ID', 'my app'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
  ['APPLE_TEAM_ID', 'A1B2'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/market'],
  ['TOKEN_SECRET', 'hunter2'],
  ['ACCESS_TOKEN_SECONDS', '15m'],
  ['RATE_LIMIT_PER_MINUTE', '0.5'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['ORDERS_PER_HOUR', 'off'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s in one line that names the setting and not its value', (name, value) => {
  const reading = () => readConfig({ [name]: value });
  expect(reading).toThrow(new RegExp(`^${name} must [^\n;]+$`));
  expect(reading).not.toThrow(value);
});
