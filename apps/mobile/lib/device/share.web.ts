import { setStringAsync } from 'expo-clipboard';
import type { ShareOutcome } from './share';

/** The browser's share sheet, or else the clipboard. Over plain http, expo-clipboard copies from a hidden field. */
export async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.share) return (await setStringAsync(text)) ? 'copied' : 'dismissed';
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'dismissed';
    throw error;
  }
}
