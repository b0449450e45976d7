import { setStringAsync } from 'expo-clipboard';
import type { ShareOutcome } from './share';

/** Over plain http, where the Clipboard API is withheld, expo-clipboard copies from a hidden field. */
export async function shareText(text: string): Promise<ShareOutcome> {
  return (await setStringAsync(text)) ? 'copied' : 'dismissed';
}
