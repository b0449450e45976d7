import type { DeviceTokenInput, ProfileInput } from '@poultry-market/domain';
import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { isAmong } from '../../db/fragments';
import { deviceTokens, NOW, secrets, users } from '../../db/schema';
import { command, db, row, rows, type Slots } from '../../db/statement';

interface OfUser {
  userId: string;
}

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

export const shareUser = row((v: Slots<OfUser>) =>
  db.select({ id: users.id }).from(users).where(isLiving(v.userId)).for('share'),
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

export const eraseUser = command((v: Slots<OfUser>) =>
  db
    .update(users)
    .set({ identifier: null, passwordHash: null, displayName: null, phone: null, deletedAt: NOW })
    .where(eq(users.id, v.userId)),
);

export const saveDeviceToken = command((v: Slots<OfUser & DeviceTokenInput>) =>
  db
    .insert(deviceTokens)
    .values({ userId: v.userId, token: v.token, platform: v.platform })
    .onConflictDoUpdate({
      target: deviceTokens.token,
      set: { userId: v.userId, platform: v.platform, updatedAt: NOW },
    }),
);

export const deleteDeviceTokensOf = command((v: Slots<OfUser>) =>
  db.delete(deviceTokens).where(eq(deviceTokens.userId, v.userId)),
);

export const offerSecret = command((v: Slots<{ name: string; value: string }>) =>
  db.insert(secrets).values({ name: v.name, value: v.value }).onConflictDoNothing(),
);

export const findSecret = row((v: Slots<{ name: string }>) =>
  db.select({ value: secrets.value }).from(secrets).where(eq(secrets.name, v.name)),
);
