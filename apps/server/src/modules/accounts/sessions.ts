import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Credentials, ErrorCode, Session } from '@poultry-market/domain';
import { present } from '../../db/statement';
import type { Store } from '../../db/store';
import { ApiError } from '../api-error';
import { batched } from '../batched';
import type { Caller } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { findKey, insertKey } from '../idempotency/queries';
import { idOf } from '../wire';
import { isKnownDevice, rememberDevice } from './devices';
import { forgetGuesses } from './guesses';
import { stillThere } from './locks';
import { hashPassword, isRightPassword, refuseIfGuessable } from './passwords';
import {
  type Account,
  findAccount,
  findByIdentifier,
  findDeletedUsers,
  insertUser,
  lockAccount,
} from './queries';
import { endSession, findLiveSessions, insertSession, renewSession } from './session-queries';
import type { RefreshClaims, Tokens } from './tokens';
import { meView } from './views';

export type LiveSession = Omit<Caller, 'expiresAt'>;

export interface Sessions {
  readonly tokens: Tokens;
  /** Asks the database every time, so that an ended session fails on its very next call. */
  findLive(sessionId: string): Promise<LiveSession | undefined>;
  isDeleted(userId: string): Promise<boolean>;
  register(credentials: Credentials, address: string, key?: RequestKey): Promise<Session>;
  signIn(credentials: Credentials, address: string): Promise<Session>;
  refresh(session: LiveSession, presented: RefreshClaims): Promise<Session>;
  signOut(sessionId: string): Promise<void>;
}

export function createSessions(store: Store, tokens: Tokens): Sessions {
  const findTogether = batched(nextTurn, async (sessionIds: string[]) => {
    const live = await findLiveSessions(store, { sessionIds });
    return new Map(live.map((session) => [session.sessionId, session]));
  });

  const findDeletedTogether = batched(nextTurn, async (userIds: string[]) => {
    const deleted = await findDeletedUsers(store, { userIds: userIds.map(idOf) });
    return new Set(deleted.map((user) => user.id));
  });

  function issue(account: Account, sid: string, generation = 1): Session {
    return {
      accessToken: tokens.signAccess({ sub: account.id, sid, role: account.role }),
      refreshToken: tokens.signRefresh({ sid, generation }),
      user: meView(account),
    };
  }

  /** Answers with nothing when the identifier is taken. */
  async function createAccount(
    { identifier, password, deviceId }: Credentials,
    address: string,
    key?: RequestKey,
  ): Promise<Session | undefined> {
    const passwordHash = await hashPassword(password, address);
    const [userId, sessionId] = [randomUUID(), randomUUID()];
    return store.transaction(async (tx) => {
      const isFree = !(await findByIdentifier(tx, { identifier }));
      // The insert settles a race between two registrations.
      if (!isFree || !(await insertUser(tx, { userId, identifier, passwordHash })))
        return tx.commitWith([]).then(() => undefined);
      const [account] = await tx.commitWith([
        findAccount(tx, { userId }),
        key && insertKey(tx, { ...key, userId, resourceId: userId }),
        insertSession(tx, { sessionId, userId }),
        rememberDevice(tx, userId, deviceId),
        forgetGuesses(tx, { id: userId, identifier }),
      ]);
      return issue(present(account), sessionId);
    });
  }

  async function signInTo(
    known: Account | undefined,
    { identifier, password, deviceId }: Credentials,
    address: string,
    refusal: ErrorCode,
  ): Promise<Session> {
    const isStranger = !(await isKnownDevice(store, known?.id, deviceId));
    const from = isStranger ? address : `device ${deviceId}`;
    const guesser = { caller: known && !isStranger ? known.id : address, at: identifier, from, isStranger };
    const isRight = await isRightPassword(store, guesser, password, known?.passwordHash);
    if (!known || !isRight) throw new ApiError(refusal);
    return store.transaction(async (tx) => {
      const account = await lockAccount(tx, { userId: known.id });
      // The password may have been changed, or the account deleted, while the hash was being checked.
      if (account?.passwordHash !== known.passwordHash) throw new ApiError(refusal);
      if (account.suspendedAt) throw new ApiError('suspended');
      const sessionId = randomUUID();
      await tx.commitWith([
        insertSession(tx, { sessionId, userId: account.id }),
        rememberDevice(tx, account.id, deviceId),
      ]);
      return issue(account, sessionId);
    });
  }

  async function findMadeWith(key: RequestKey, identifier: string): Promise<Account | undefined> {
    const account = await findByIdentifier(store, { identifier });
    const earlier = account && (await findKey(store, { ...key, userId: account.id }));
    return earlier?.fingerprint === key.fingerprint ? account : undefined;
  }

  return {
    tokens,

    findLive: async (sessionId) => (await findTogether(sessionId)).get(sessionId),

    isDeleted: async (userId) => (await findDeletedTogether(userId)).has(userId),

    async register(credentials, address, key) {
      refuseIfGuessable(credentials.password, 'password', [credentials.identifier]);
      const session = await createAccount(credentials, address, key);
      if (session) return session;
      const made = key && (await findMadeWith(key, credentials.identifier));
      if (!made) throw new ApiError('identifier_taken');
      // A repeat is a sign-in, and its wrong passwords count like any others.
      return signInTo(made, credentials, address, 'identifier_taken');
    },

    signIn: async (credentials, address) =>
      signInTo(await findByIdentifier(store, credentials), credentials, address, 'wrong_credentials'),

    async refresh({ sessionId, userId }, { generation }) {
      if (!(await renewSession(store, { sessionId, generation }))) {
        // Its successor is in use, so this is a copy in other hands. Nobody can tell which is the owner's.
        await endSession(store, { sessionId });
        throw new ApiError('unauthenticated');
      }
      return issue(stillThere(await findAccount(store, { userId })), sessionId, generation + 1);
    },

    async signOut(sessionId) {
      await endSession(store, { sessionId });
    },
  };
}
