import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../ports/device';
import { sumSizes } from '../../utils/bytes';
import { getOrCreate } from '../../utils/maps';

const TICK_MS = 1000;
const MIN_RETENTION_MS = 8000;
const MAX_RETENTION_MS = 180_000;
const HISTORY_LENGTH = 60;

interface Throughput {
  bytesPerSecond: number;
  bytesPerSecondByAccountId: Record<string, number>;
  /** One `bytesPerSecond` sample a second, oldest first. */
  history: number[];
}

interface Piece {
  sizeBytes: number;
  startedAt: number;
  endedAt: number;
}

/** On a slow link pieces arrive far apart, so each counts until well after the next one is due. */
function isRecent({ startedAt, endedAt }: Piece, now: number): boolean {
  const retentionMs = Math.max(MIN_RETENTION_MS, 2 * (endedAt - startedAt));
  return now - endedAt <= Math.min(retentionMs, MAX_RETENTION_MS);
}

function computeBytesPerSecond(pieces: Piece[]): number {
  const endedAt = pieces.at(-1)?.endedAt;
  if (endedAt === undefined) return 0;
  const startedAt = pieces.reduce((time, piece) => Math.min(time, piece.startedAt), Infinity);
  return (sumSizes(pieces) * 1000) / Math.max(TICK_MS, endedAt - startedAt);
}

/** Measures the bytes that accounts confirm. Its timer runs only while bytes are moving. */
export class ThroughputMeter {
  readonly store = createStore<Throughput>(() => ({
    bytesPerSecond: 0,
    bytesPerSecondByAccountId: {},
    history: [],
  }));
  private readonly piecesByAccountId = new Map<string, Piece[]>();
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly clock: Clock) {}

  /** Returns a function that records the bytes moved since this call, or since its own last one. */
  startMeasurement(accountId: string): (sizeBytes: number) => void {
    let startedAt = this.clock.getMonotonicTime();
    return (sizeBytes) => {
      const endedAt = this.clock.getMonotonicTime();
      getOrCreate(this.piecesByAccountId, accountId, () => []).push({
        sizeBytes,
        startedAt,
        endedAt,
      });
      startedAt = endedAt;
      this.timer ??= setInterval(() => this.publishSample(), TICK_MS);
    };
  }

  /** 0 if the account has confirmed no piece recently. */
  getBytesPerSecond(accountId: string): number {
    return computeBytesPerSecond(this.piecesByAccountId.get(accountId) ?? []);
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }

  private publishSample(): void {
    const now = this.clock.getMonotonicTime();
    const bytesPerSecondByAccountId: Record<string, number> = {};
    for (const [accountId, pieces] of this.piecesByAccountId) {
      const recentPieces = pieces.filter((piece) => isRecent(piece, now));
      this.piecesByAccountId.set(accountId, recentPieces);
      if (recentPieces.length > 0)
        bytesPerSecondByAccountId[accountId] = computeBytesPerSecond(recentPieces);
    }
    const accountRates = Object.values(bytesPerSecondByAccountId);
    const bytesPerSecond = accountRates.reduce((sum, rate) => sum + rate, 0);
    const history = [...this.store.getState().history, bytesPerSecond].slice(-HISTORY_LENGTH);
    this.store.setState({ bytesPerSecond, bytesPerSecondByAccountId, history });
    if (accountRates.length === 0) this.stop();
  }
}
