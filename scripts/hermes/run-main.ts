import { eventLoop } from './event-loop';

declare const hermesInput: never;
declare function print(text: string): void;
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

/** An exception in a timer makes Hermes print it and exit with a failure status. */
function throwUncaught(error: unknown): void {
  setTimeout(() => {
    throw error;
  });
}

/** The Hermes side of `runOnHermes`. Any unhandled rejection fails the run. */
export function runMain(main: (input: never) => Promise<unknown>): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => throwUncaught(error),
  });
  main(hermesInput).then((result) => {
    print(JSON.stringify(result));
    eventLoop.stop();
  }, throwUncaught);
  eventLoop.start();
}
