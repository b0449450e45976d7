import { createHmac, randomBytes } from 'node:crypto';
import type { Role } from '@poultry-market/domain';
import { createSigner, createVerifier } from 'fast-jwt';
import { present } from '../../db/statement';
import type { Runner } from '../../db/store';
import { findSecret, offerSecret } from './queries';

export interface AccessClaims {
  readonly sub: string;
  /** The session. */
  readonly sid: string;
  readonly role: Role | null;
  readonly exp: number;
}

export interface RefreshClaims {
  readonly sid: string;
  readonly generation: number;
}

export interface Tokens {
  signAccess(claims: Omit<AccessClaims, 'exp'>): string;
  signRefresh(claims: RefreshClaims): string;
  /** Checks the signature only. Whether it has expired, and whether its session lives, is for the caller. */
  readAccess(token: string): AccessClaims | undefined;
  readRefresh(token: string): RefreshClaims | undefined;
}

const REMEMBERED_SIGNATURES = 10_000;

function reader<Claims>(
  key: string | Buffer,
  requiredClaims: string[],
  cache: number,
): (token: string) => Claims | undefined {
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    requiredClaims,
    cache,
  });
  return (token) => {
    try {
      return verify(token) as Claims;
    } catch {
      return undefined;
    }
  };
}

export function createTokens(secret: string, accessTokenSeconds: number): Tokens {
  // A key of its own, so that neither kind of token passes for the other.
  const refreshKey = createHmac('sha256', secret).update('refresh').digest('hex');
  const signAccess = createSigner({ key: secret, algorithm: 'HS256' });
  const signRefresh = createSigner({ key: refreshKey, algorithm: 'HS256', noTimestamp: true });
  return {
    signAccess: (claims) => signAccess({ ...claims, exp: Math.ceil(Date.now() / 1000) + accessTokenSeconds }),
    signRefresh: (claims) => signRefresh({ ...claims, jti: randomBytes(9).toString('base64url') }),
    readAccess: reader(secret, ['sub', 'sid', 'exp'], REMEMBERED_SIGNATURES),
    readRefresh: reader(refreshKey, ['sid', 'generation'], 0),
  };
}

/** The first server to start makes it, and every other finds it. */
export async function storedTokenSecret(store: Runner): Promise<string> {
  const name = 'token';
  await offerSecret(store, { name, value: randomBytes(32).toString('base64url') });
  return present(await findSecret(store, { name })).value;
}
