import { Linking, Platform } from 'react-native';
import { openURL } from 'expo-linking';

/** False when nothing can open it. `canOpenURL` is no guide: it refuses schemes that the app has not declared. */
function opened(opening: Promise<unknown>): Promise<boolean> {
  return opening.then(
    () => true,
    () => false,
  );
}

/** iOS asks before it dials, and may report "Cancel" as a failure. */
export async function callPhone(e164: string): Promise<boolean> {
  return (await opened(openURL(`tel:${e164}`))) || Platform.OS === 'ios';
}

/** React Native's own, because in a browser Expo's would replace the app with the link. */
export function openWhatsApp(e164: string): Promise<boolean> {
  return opened(Linking.openURL(`https://wa.me/${e164.slice(1)}`));
}
