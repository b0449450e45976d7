import { createListeners } from '../runtime/listeners';
import { readPreference, writePreference } from '../storage/preferences';
import { notifier } from './notifier';
import type { PermissionState } from './types';

const ASKED = 'notifications.asked';
const answers = createListeners();

export const onPermissionAnswered = answers.add;

/** The app asks once, so a prompt that was dismissed counts as a refusal. */
export async function permissionState(): Promise<PermissionState> {
  const state = await notifier.permission();
  return state === 'undetermined' && readPreference(ASKED) ? 'denied' : state;
}

export async function askPermissionOnce(): Promise<void> {
  if ((await permissionState()) !== 'undetermined') return;
  await notifier.askPermission();
  writePreference(ASKED, 'yes');
  answers.notify();
}
