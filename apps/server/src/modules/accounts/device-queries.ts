import type { DeviceTokenInput } from '@poultry-market/domain';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import { deleteSome } from '../../db/fragments';
import { deviceTokens, knownDevices, NOW } from '../../db/schema';
import { command, db, row, type Slots } from '../../db/statement';

const TOKENS_PER_SESSION = 3;
const KNOWN_DEVICES_PER_USER = 10;

interface SessionToken extends DeviceTokenInput {
  userId: string;
  sessionId: string;
}

export const saveDeviceToken = command((v: Slots<SessionToken>) => {
  const holder = { userId: v.userId, sessionId: v.sessionId, platform: v.platform };
  return db
    .insert(deviceTokens)
    .values({ ...holder, token: v.token })
    .onConflictDoUpdate({ target: deviceTokens.token, set: { ...holder, updatedAt: NOW } });
});

/** The oldest give way to the one named. */
export const trimDeviceTokens = command((v: Slots<SessionToken>) => {
  const oldest = db
    .select({ id: deviceTokens.id })
    .from(deviceTokens)
    .where(and(eq(deviceTokens.sessionId, v.sessionId), ne(deviceTokens.token, v.token)))
    .orderBy(desc(deviceTokens.updatedAt))
    .offset(TOKENS_PER_SESSION - 1);
  return deleteSome(deviceTokens, inArray(deviceTokens.id, oldest), TOKENS_PER_SESSION);
});

interface KnownDevice {
  userId: string;
  device: string;
}

export const findKnownDevice = row((v: Slots<Pick<KnownDevice, 'device'>>) =>
  db.select({ device: knownDevices.device }).from(knownDevices).where(eq(knownDevices.device, v.device)),
);

export const saveKnownDevice = command((v: Slots<KnownDevice>) =>
  db
    .insert(knownDevices)
    .values({ userId: v.userId, device: v.device })
    .onConflictDoUpdate({ target: knownDevices.device, set: { seenAt: NOW } }),
);

/** The oldest give way to the one named. */
export const trimKnownDevices = command((v: Slots<KnownDevice>) => {
  const oldest = db
    .select({ device: knownDevices.device })
    .from(knownDevices)
    .where(and(eq(knownDevices.userId, v.userId), ne(knownDevices.device, v.device)))
    .orderBy(desc(knownDevices.seenAt))
    .offset(KNOWN_DEVICES_PER_USER - 1);
  return db.delete(knownDevices).where(inArray(knownDevices.device, oldest));
});

export const deleteKnownDevicesOf = command((v: Slots<Pick<KnownDevice, 'userId'>>) =>
  db.delete(knownDevices).where(eq(knownDevices.userId, v.userId)),
);
