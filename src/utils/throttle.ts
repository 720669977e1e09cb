export interface Throttle {
  /** Runs the callback after the delay. Calls made meanwhile share that run. */
  schedule(): void;
  /** Runs the callback now, in place of a scheduled run. */
  flush(): void;
  cancel(): void;
}

export function createThrottle(callback: () => void, delayMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = () => {
    clearTimeout(timer);
    timer = undefined;
  };
  const flush = () => {
    cancel();
    callback();
  };
  const schedule = () => {
    timer ??= setTimeout(flush, delayMs);
  };
  return { schedule, flush, cancel };
}
