import { expect, it } from 'vitest';
import { installAbortReason } from '../../../adapters/phone/abort-reason';

/** Like React Native's classes, these have no `reason`. */
class LegacySignal extends EventTarget {
  aborted = false;
}

class LegacyController {
  signal = new LegacySignal();

  abort() {
    this.signal.aborted = true;
    this.signal.dispatchEvent(new Event('abort'));
  }
}

installAbortReason({ AbortController: LegacyController, AbortSignal: LegacySignal });

it('gives listeners an AbortError as the default reason', async () => {
  const controller = new LegacyController();
  const reason = new Promise((resolve) => {
    controller.signal.addEventListener('abort', () => resolve(controller.signal.reason));
  });
  controller.abort();
  expect(await reason).toMatchObject({ name: 'AbortError' });
});

it('throws the first reason, and only after an abort', () => {
  const controller = new LegacyController();
  controller.signal.throwIfAborted();
  controller.abort(new Error('first'));
  controller.abort(new Error('second'));
  expect(() => controller.signal.throwIfAborted()).toThrow('first');
});
