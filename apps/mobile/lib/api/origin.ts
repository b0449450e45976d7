export function apiOrigin(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  // The native build checks this too. A bundle made some other way must still send no password in the clear.
  if (address && (__DEV__ || address.startsWith('https://'))) return address;
  throw new Error('EXPO_PUBLIC_API_URL must be set to the https:// address of the server');
}
