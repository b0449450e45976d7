import type { DeviceTokenInput } from '@poultry-market/domain';
import type { Runner, Store, Transaction } from '../../db/store';
import type { Caller } from '../context';
import { digest } from '../digest';
import {
  findKnownDevice,
  saveDeviceToken,
  saveKnownDevice,
  trimDeviceTokens,
  trimKnownDevices,
} from './device-queries';
import { stillThere, takeTurn } from './locks';
import { holdSession } from './session-queries';

/** The token goes when its session ends. */
export function registerDevice(
  store: Store,
  { userId, sessionId }: Caller,
  device: DeviceTokenInput,
): Promise<void> {
  return store.transaction(async (tx) => {
    await Promise.all([takeTurn(tx, userId), holdSession(tx, { sessionId }).then(stillThere)]);
    const token = { ...device, userId, sessionId };
    await tx.commitWith([saveDeviceToken(tx, token), trimDeviceTokens(tx, token)]);
  });
}

function storedDevice(userId: string, deviceId: string): string {
  return digest(`${userId} ${deviceId}`);
}

export async function rememberDevice(tx: Transaction, userId: string, deviceId?: string): Promise<void> {
  if (deviceId === undefined) return;
  const known = { userId, device: storedDevice(userId, deviceId) };
  await Promise.all([saveKnownDevice(tx, known), trimKnownDevices(tx, known)]);
}

/** It asks even where there is no account, so that the answer takes as long as for one. */
export async function isKnownDevice(on: Runner, userId = '', deviceId?: string): Promise<boolean> {
  return deviceId !== undefined && !!(await findKnownDevice(on, { device: storedDevice(userId, deviceId) }));
}
