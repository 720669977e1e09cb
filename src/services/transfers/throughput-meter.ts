import { createStore } from 'zustand/vanilla';

const TICK_MS = 1000;
/** Progress arrives a piece at a time, so a speed is an average over this many ticks. */
const WINDOW_TICKS = 8;
export const THROUGHPUT_HISTORY_LENGTH = 60;

export interface Throughput {
  bytesPerSecond: number;
  bytesPerSecondByAccountId: Record<string, number>;
  /** One `bytesPerSecond` sample a second, oldest first. */
  history: number[];
}

/** Measures the bytes that accounts confirm. Its timer runs only while bytes are moving. */
export class ThroughputMeter {
  readonly store = createStore<Throughput>(() => ({
    bytesPerSecond: 0,
    bytesPerSecondByAccountId: {},
    history: [],
  }));
  private samples: { accountId: string; sizeBytes: number; tickIndex: number }[] = [];
  private tickIndex = 0;
  private timer: ReturnType<typeof setInterval> | undefined;

  recordBytes(accountId: string, sizeBytes: number): void {
    this.samples.push({ accountId, sizeBytes, tickIndex: this.tickIndex });
    this.timer ??= setInterval(() => this.publishSample(), TICK_MS);
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
    this.tickIndex = 0;
  }

  private publishSample(): void {
    this.tickIndex++;
    this.samples = this.samples.filter(
      ({ tickIndex }) => tickIndex >= this.tickIndex - WINDOW_TICKS,
    );
    const windowSeconds = (Math.min(this.tickIndex, WINDOW_TICKS) * TICK_MS) / 1000;
    const bytesPerSecondByAccountId: Record<string, number> = {};
    let bytesPerSecond = 0;
    for (const { accountId, sizeBytes } of this.samples) {
      const rate = sizeBytes / windowSeconds;
      bytesPerSecondByAccountId[accountId] = (bytesPerSecondByAccountId[accountId] ?? 0) + rate;
      bytesPerSecond += rate;
    }
    const history = [...this.store.getState().history, bytesPerSecond];
    this.store.setState({
      bytesPerSecond,
      bytesPerSecondByAccountId,
      history: history.slice(-THROUGHPUT_HISTORY_LENGTH),
    });
    if (this.samples.length === 0) this.stop();
  }
}
