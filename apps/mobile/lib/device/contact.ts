import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

/** False when nothing can open it. `canOpenURL` is no guide: it refuses schemes that the app has not declared. */
export function openLink(address: string): Promise<boolean> {
  // In a browser, Expo's would replace the app with a site.
  return (address.startsWith('https:') ? Linking.openURL(address) : openURL(address)).then(
    () => true,
    () => false,
  );
}

/** iOS asks before it dials, and may report "Cancel" as a failure. */
export async function callPhone(e164: string): Promise<boolean> {
  return (await openLink(`tel:${e164}`)) || Platform.OS === 'ios';
}

export function openWhatsApp(e164: string): Promise<boolean> {
  return openLink(`https://wa.me/${e164.slice(1)}`);
}
