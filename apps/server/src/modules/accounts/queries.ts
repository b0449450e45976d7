import type { ProfileInput } from '@poultry-market/domain';
import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { isAmong, type OfUser } from '../../db/fragments';
import { NOW, secrets, users } from '../../db/schema';
import { command, db, row, rows, type Slots, variants } from '../../db/statement';

const account = {
  id: users.id,
  // Null only once the account is deleted.
  identifier: sql<string>`${users.identifier}`,
  passwordHash: sql<string>`${users.passwordHash}`,
  role: users.role,
  displayName: users.displayName,
  region: users.region,
  phone: users.phone,
  createdAt: users.createdAt,
  suspendedAt: users.suspendedAt,
};

function isLiving(userId: SQL): SQL | undefined {
  return and(eq(users.id, userId), isNull(users.deletedAt));
}

export const findAccount = row((v: Slots<OfUser>) =>
  db.select(account).from(users).where(isLiving(v.userId)),
);

export type Account = NonNullable<Awaited<ReturnType<typeof findAccount>>>;

export const findByIdentifier = row((v: Slots<{ identifier: string }>) =>
  db.select(account).from(users).where(eq(users.identifier, v.identifier)),
);

export const findDeletedUsers = rows((v: Slots<{ userIds: string[] }>) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(isAmong(users.id, v.userIds), isNotNull(users.deletedAt))),
);

export const lockUser = variants(({ strength }: { strength: 'share' | 'no key update' }) =>
  row((v: Slots<OfUser>) =>
    db
      .select({ id: users.id })
      .from(users)
      .where(and(isLiving(v.userId), isNull(users.suspendedAt)))
      .for(strength),
  ),
);

export const lockAccount = row((v: Slots<OfUser>) =>
  db.select(account).from(users).where(isLiving(v.userId)).for('no key update'),
);

export const insertUser = command((v: Slots<OfUser & { identifier: string; passwordHash: string }>) =>
  db
    .insert(users)
    .values({ id: v.userId, identifier: v.identifier, passwordHash: v.passwordHash })
    .onConflictDoNothing(),
);

export const saveProfile = command((v: Slots<OfUser & Pick<Account, keyof ProfileInput>>) =>
  db
    .update(users)
    .set({ role: v.role, displayName: v.displayName, region: v.region, phone: v.phone })
    .where(eq(users.id, v.userId)),
);

export const savePassword = command((v: Slots<OfUser & { passwordHash: string }>) =>
  db.update(users).set({ passwordHash: v.passwordHash }).where(eq(users.id, v.userId)),
);

export const IDENTIFIER_CONSTRAINT = 'users_identifier';

export const saveIdentifier = command((v: Slots<OfUser & { identifier: string }>) =>
  db.update(users).set({ identifier: v.identifier }).where(eq(users.id, v.userId)),
);

export const eraseUser = command((v: Slots<OfUser>) =>
  db
    .update(users)
    .set({ identifier: null, passwordHash: null, displayName: null, phone: null, deletedAt: NOW })
    .where(eq(users.id, v.userId)),
);

export const offerSecret = command((v: Slots<{ name: string; value: string }>) =>
  db.insert(secrets).values({ name: v.name, value: v.value }).onConflictDoNothing(),
);

export const findSecret = row((v: Slots<{ name: string }>) =>
  db.select({ value: secrets.value }).from(secrets).where(eq(secrets.name, v.name)),
);
