const WINDOW_MS = 20_000;
const MIN_SPAN_MS = 500;

/** The recent average rate of a byte count that grows in steps, however far apart they are. */
export class RateEstimator {
  private samples: { timeMs: number; byteCount: number }[] = [];

  /** A `byteCount` below the previous one starts a new measurement. */
  addSample(timeMs: number, byteCount: number): void {
    const previousByteCount = this.samples.at(-1)?.byteCount ?? -1;
    if (byteCount === previousByteCount) return;
    if (byteCount < previousByteCount) this.samples = [];
    // The newest expired sample stays as the baseline.
    const baselineIndex = this.samples.findLastIndex(
      (sample) => sample.timeMs < timeMs - WINDOW_MS,
    );
    this.samples = [...this.samples.slice(Math.max(0, baselineIndex)), { timeMs, byteCount }];
  }

  getBytesPerSecond(): number | null {
    const first = this.samples.at(0);
    const last = this.samples.at(-1);
    if (!first || !last || last.timeMs - first.timeMs < MIN_SPAN_MS) return null;
    return ((last.byteCount - first.byteCount) * 1000) / (last.timeMs - first.timeMs);
  }
}
