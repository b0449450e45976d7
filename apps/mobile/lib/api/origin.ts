import Constants from 'expo-constants';

const DEFAULT_SERVER_PORT = 3000;

/** In development the server is looked for on the computer that serves the bundle. */
function developmentOrigin(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${DEFAULT_SERVER_PORT}`;
}

export function apiOrigin(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) return configured || developmentOrigin();
  // The native build checks this too. A bundle made some other way must still send no password in the clear.
  if (!configured?.startsWith('https://')) throw new Error('EXPO_PUBLIC_API_URL must be an https:// address');
  return configured;
}
