import { deviceState } from './device-store';

let connectivity = new AbortController();

deviceState.subscribe(({ network }) => {
  if (network !== 'offline') return;
  connectivity.abort(new TypeError('Network request failed'));
  connectivity = new AbortController();
});

/** The browser's `fetch`, made to behave like a device's. Requests fail while it is offline. */
export const deviceFetch: typeof fetch = async (input, init = {}) => {
  if (deviceState.getState().network === 'offline') throw new TypeError('Network request failed');
  return fetch(input, {
    ...init,
    // Chromium uploads a Blob several times faster than a typed array.
    body: ArrayBuffer.isView(init.body) ? new Blob([init.body]) : init.body,
    // With 'manual', a browser hides the status and headers of every 3xx response.
    redirect: 'follow',
    // With credentials, a 401 response opens the browser's own password prompt.
    credentials: 'omit',
    cache: 'no-store',
    signal: init.signal ? AbortSignal.any([init.signal, connectivity.signal]) : connectivity.signal,
  });
};
