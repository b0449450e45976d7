// Keeps the web app's own files, and nothing of the API's, so that it starts with no signal.
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { screenOf, type Tap } from '../lib/push/tap';

declare const self: ServiceWorkerGlobalScope;
/** Written in by the build. */
declare const APP_FILES: PrecacheEntry[];

const SERVERS_OWN = [/^\/(api|about|\.well-known)(\/|$)/, /^[^?]*\./];

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: SERVERS_OWN }));

// A release takes over only once all its files have come. An open page needs no more of the old ones, and is
// never reloaded: it keeps its form, and the next start is the new release.
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function open(tap: Tap): Promise<unknown> {
  const [page] = await self.clients.matchAll({ type: 'window' });
  page?.postMessage(tap);
  return page ? page.focus() : self.clients.openWindow(screenOf(tap));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as Tap));
});
