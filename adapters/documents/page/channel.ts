import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { KIB, splitRange } from '../../../src/utils/bytes';
import type { AppMessage, PageCommand, PageMessage } from '../protocol';

declare const ReactNativeWebView: { postMessage(data: string): void };

/** Bounds the time for which the app's JavaScript thread encodes one message. */
export const MAX_RANGE_BYTES = 64 * KIB;

const pendingRanges = new Map<number, (bytes: Uint8Array) => void>();
let nextRequestId = 0;

export function sendMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function reportFailure(): void {
  sendMessage({ type: 'failed' });
}

export async function requestBytes(start: number, end: number): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (const range of splitRange(start, end, MAX_RANGE_BYTES)) {
    const requestId = nextRequestId++;
    const response = new Promise<Uint8Array>((resolve) => pendingRanges.set(requestId, resolve));
    sendMessage({ type: 'readRange', requestId, ...range });
    parts.push(await response);
    pendingRanges.delete(requestId);
  }
  return concatBytes(...parts);
}

export function openChannel(onCommand: (command: PageCommand) => void): void {
  const handleEvent = (event: MessageEvent<string>) => {
    const message: AppMessage = JSON.parse(event.data);
    if (message.type !== 'range') onCommand(message);
    else pendingRanges.get(message.requestId)?.(base64.decode(message.base64));
  };
  // Android dispatches the event at `document` and iOS at `window`. Capturing receives both.
  window.addEventListener('message', handleEvent, { capture: true });
  sendMessage({ type: 'ready' });
}
