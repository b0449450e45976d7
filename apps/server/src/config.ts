import path from 'node:path';

import { DEFAULT_MARKET_LIMITS, type MarketLimits } from '@poultry-market/domain';
import envPaths from 'env-paths';
import { z } from 'zod';

import { OperatorError } from './operator-error';

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error));
}

const address = z.union([z.ipv4(), z.ipv6()]);
const host = z.union([address, z.hostname()]);
const proxy = z.union([address, z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);

// There is no "true": believing every caller would let anyone choose the address that limits them.
const proxies = z
  .string()
  .transform((text) => (['off', 'false'].includes(text) ? [] : text.split(',').map((item) => item.trim())))
  .refine(
    (items) => items.every((item) => proxy.safeParse(item).success && !item.endsWith('/0')),
    "must list your proxies' addresses or ranges, with commas. Example: 127.0.0.1,10.0.0.0/8",
  );

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

// No message repeats the value, which may be a secret.
const settings = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z
    .string()
    .refine((text) => host.safeParse(text).success, 'must be an IP address or a host name')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('poultry-market', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database')
    .optional(),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  ACCESS_TOKEN_SECONDS: wholeNumber(1, 86_400).default(900),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(600),
  OPEN_OFFERS_PER_FARMER: wholeNumber(0, 1_000_000_000).default(DEFAULT_MARKET_LIMITS.openOffers),
  PENDING_ORDERS_PER_BUYER: wholeNumber(0, 1_000_000_000).default(DEFAULT_MARKET_LIMITS.pendingOrders),
  ORDERS_PER_HOUR: wholeNumber(0, 1_000_000_000).default(DEFAULT_MARKET_LIMITS.ordersPerHour),
  TRUST_PROXY: proxies.default([]),
  SUPPORT_CONTACT: z.string().trim().max(200, 'must have at most 200 characters').optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be three numbers with dots. Example: 1.4.0')
    .optional(),
  APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must look like org.example.market')
    .default('ma.poultrymarket.app'),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim().toUpperCase()))
    .refine(
      (items) => items.every((item) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(item)),
      'must list SHA-256 fingerprints as keytool prints them, with commas',
    )
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'must have 10 capital letters or digits')
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export interface Config {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly databaseUrl?: string;
  readonly tokenSecret?: string;
  readonly accessTokenSeconds: number;
  readonly rateLimitPerMinute: number;
  readonly limits: MarketLimits;
  readonly trustProxy: string | false;
  readonly supportContact: string | null;
  readonly minAppVersion?: string;
  readonly appId: string;
  readonly androidCertificates?: readonly string[];
  readonly appleTeamId?: string;
  readonly logLevel: (typeof LOG_LEVELS)[number];
}

/** An empty value counts as unset. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('; '),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    tokenSecret: data.TOKEN_SECRET,
    accessTokenSeconds: data.ACCESS_TOKEN_SECONDS,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    limits: {
      openOffers: data.OPEN_OFFERS_PER_FARMER,
      pendingOrders: data.PENDING_ORDERS_PER_BUYER,
      ordersPerHour: data.ORDERS_PER_HOUR,
    },
    trustProxy: data.TRUST_PROXY.length > 0 && data.TRUST_PROXY.join(),
    supportContact: data.SUPPORT_CONTACT ?? null,
    minAppVersion: data.MIN_APP_VERSION,
    appId: data.APP_ID,
    androidCertificates: data.ANDROID_CERT_SHA256,
    appleTeamId: data.APPLE_TEAM_ID,
    logLevel: data.LOG_LEVEL,
  };
}
