import { Linking } from 'react-native';
import { openURL } from 'expo-linking';

/** False when nothing can open it. `canOpenURL` is no guide: it refuses schemes that the app has not declared. */
function opened(opening: Promise<unknown>): Promise<boolean> {
  return opening.then(
    () => true,
    () => false,
  );
}

export function callPhone(e164: string): Promise<boolean> {
  return opened(openURL(`tel:${e164}`));
}

/** React Native's own, because in a browser Expo's would replace the app with the link. */
export function openWhatsApp(e164: string): Promise<boolean> {
  return opened(Linking.openURL(`https://wa.me/${e164.slice(1)}`));
}
