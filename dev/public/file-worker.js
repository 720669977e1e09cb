// A service worker that makes the fake device's file URIs loadable by <img> and <video>.
// The page that made the request builds the response: see dev/device/file-server.ts.

self.addEventListener('install', () => self.skipWaiting());

// A first visit and a hard reload both start uncontrolled, so the page asks to be claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${self.origin}/device-files/`)) {
    event.respondWith(requestFromPage(event));
  }
});

async function requestFromPage({ clientId, request }) {
  const client = await self.clients.get(clientId);
  if (!client) return new Response(null, { status: 404 });
  const { port1, port2 } = new MessageChannel();
  client.postMessage({ uri: request.url, rangeHeader: request.headers.get('Range') }, [port2]);
  const { data } = await new Promise((resolve) => (port1.onmessage = resolve));
  return new Response(data.body, data);
}
