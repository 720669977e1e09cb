import { StartPacer } from '../../utils/start-pacer';

/** An account is slow if another with parts in the same lane is more than this many times faster. */
const SLOW_ACCOUNT_RATIO = 4;

/** `preview` has its own slots, so that it neither waits for a long upload nor interrupts one. */
export type Lane = 'small' | 'large' | 'preview';

export interface SlotRequest {
  bufferBytes: number;
  /** Lower is more urgent. */
  priority: number;
  /** Increases in the order of arrival. A preempted part keeps its number. */
  sequenceNumber: number;
  start(): void;
  preempt(): void;
}

function compareByUrgency(a: SlotRequest, b: SlotRequest): number {
  return a.priority - b.priority || a.sequenceNumber - b.sequenceNumber;
}

/** The parts of one lane on one account. */
export class PartQueue {
  /** Most urgent first. */
  readonly waiting: SlotRequest[] = [];
  readonly running = new Set<SlotRequest>();
  readonly pacer = new StartPacer();
  runningBytes = 0;
  /** As last measured while a part ran. Until then, the account is assumed to be fast. */
  bytesPerSecond = Infinity;

  constructor(
    readonly accountId: string,
    readonly lane: Lane,
  ) {}

  get partCount(): number {
    return this.waiting.length + this.running.size;
  }

  addRequest(request: SlotRequest): void {
    const previousIndex = this.waiting.findLastIndex(
      (other) => compareByUrgency(other, request) < 0,
    );
    this.waiting.splice(previousIndex + 1, 0, request);
  }

  startNextRequest(): void {
    const request = this.waiting.shift();
    if (!request) return;
    this.running.add(request);
    this.runningBytes += request.bufferBytes;
    request.start();
  }

  removeRequest(request: SlotRequest): void {
    if (this.running.delete(request)) this.runningBytes -= request.bufferBytes;
    else this.waiting.splice(this.waiting.indexOf(request), 1);
  }
}

/**
 * Chooses the parts, running or waiting, that get a lane's `slotCount` slots. Each account gets one
 * before any gets a second. Next come priority, an even spread over the accounts, and accounts that
 * are not slow. A tie leaves a running part in place.
 */
export function selectSlotHolders(queues: PartQueue[], slotCount: number): SlotRequest[] {
  const activeQueues = queues.filter(({ partCount }) => partCount > 0);
  const maxBytesPerSecond = Math.max(...activeQueues.map(({ bytesPerSecond }) => bytesPerSecond));
  const candidates = activeQueues.flatMap(({ running, waiting, bytesPerSecond }) => {
    const isSlow = bytesPerSecond * SLOW_ACCOUNT_RATIO < maxBytesPerSecond;
    return [...running, ...waiting.slice(0, slotCount)]
      .sort(compareByUrgency)
      .map((request, index) => ({ request, index, isSlow, isRunning: running.has(request) }));
  });
  candidates.sort(
    (a, b) =>
      Number(b.index === 0) - Number(a.index === 0) ||
      a.request.priority - b.request.priority ||
      a.index - b.index ||
      Number(a.isSlow) - Number(b.isSlow) ||
      Number(b.isRunning) - Number(a.isRunning) ||
      a.request.sequenceNumber - b.request.sequenceNumber,
  );
  return candidates.slice(0, slotCount).map(({ request }) => request);
}
