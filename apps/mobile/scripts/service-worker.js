/* global BUILD */
// Keeps the app's own files so that it opens offline. The export puts `BUILD` in front. Data never passes through here.
const CACHE = `app-${BUILD.id}`;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting())
  );
});

self.addEventListener('activate', (event) => {
  const dropOthers = (names) => Promise.all(names.filter((name) => name !== CACHE).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOthers)
      .then(() => self.clients.claim())
  );
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin || !pathname.startsWith('/app/')) return;
  const wanted = request.mode === 'navigate' ? '/app/index.html' : pathname;
  event.respondWith(
    caches.match(wanted, { cacheName: CACHE, ignoreVary: true }).then((kept) => kept ?? fetch(request))
  );
});
