import { yieldToEventLoop } from '../../../../src/utils/async';

/**
 * Returns a function that resumes each caller in a separate turn of the event loop. Encoding or
 * decrypting a file part blocks the thread, and the parts in flight would otherwise run back to back.
 */
export function createPacer(): () => Promise<void> {
  let latestTurn = Promise.resolve();
  return () => {
    latestTurn = latestTurn.then(yieldToEventLoop);
    return latestTurn;
  };
}
