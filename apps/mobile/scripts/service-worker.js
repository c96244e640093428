/* global APP_FILES */
// Keeps the app's own files so that it opens offline. The export fills in `APP_FILES`. Data never passes through here.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/app/index.html')));
clientsClaim();

// Taking over deletes the earlier build's files, so a new build waits until a page asks for it or all have closed.
self.addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') void self.skipWaiting();
});

// A page of 1.0.0 never asks, and can no longer send. Its queue and typing are in storage, so it is reloaded unasked.
const firstReleaseCaches = async () => (await caches.keys()).filter((name) => name.startsWith('app-'));

async function reloadFirstRelease(cacheNames) {
  const pages = await self.clients.matchAll({ type: 'window' });
  await Promise.allSettled(pages.map((page) => page.navigate(page.url)));
  await Promise.all(cacheNames.map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => {
  event.waitUntil(firstReleaseCaches().then((names) => names.length > 0 && self.skipWaiting()));
});

self.addEventListener('activate', (event) => {
  // The reload is not waited for: its requests are held until this event is over, so neither would ever end.
  event.waitUntil(firstReleaseCaches().then((names) => void (names.length > 0 && reloadFirstRelease(names))));
});
