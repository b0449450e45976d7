import { openURL } from 'expo-linking';

/** False when nothing can dial. `canOpenURL` is no guide: it refuses schemes that the app has not declared. */
export async function callPhone(e164: string): Promise<boolean> {
  try {
    await openURL(`tel:${e164}`);
    return true;
  } catch {
    return false;
  }
}
