import type { MediaEngine } from "./mediaBackend";

const SEEK_TOLERANCE_MS = 50;
/** After this long the engine's position is used even if the seek did not reach its target. */
const SEEK_TIMEOUT_MS = 3000;

type PendingSeek = { originMs: number; targetMs: number; requestedAt: number };

/**
 * Seeks an engine and reads its position. A native seek is asynchronous and the old position is
 * reported until it completes, which would end a range prematurely; the target is returned instead.
 */
export class PositionReader {
  private pendingSeek: PendingSeek | null = null;

  constructor(private readonly engine: MediaEngine) {}

  seekTo(targetMs: number): void {
    const originMs = this.engine.getPositionMs();
    // A preloaded clip is already at its start; another seek would discard its decoded frame.
    const isSeekingElsewhere = this.pendingSeek && this.pendingSeek.targetMs !== targetMs;
    if (!isSeekingElsewhere && Math.round(originMs) === targetMs) return;
    this.pendingSeek = { originMs, targetMs, requestedAt: Date.now() };
    this.engine.seekTo(targetMs);
  }

  readPositionMs(rate: number): number {
    const positionMs = this.engine.getPositionMs();
    if (this.pendingSeek && !isSeekComplete(this.pendingSeek, positionMs, rate)) {
      return this.pendingSeek.targetMs;
    }
    this.pendingSeek = null;
    return Math.round(positionMs);
  }
}

function isSeekComplete(seek: PendingSeek, positionMs: number, rate: number): boolean {
  const elapsedMs = Date.now() - seek.requestedAt;
  if (elapsedMs > SEEK_TIMEOUT_MS) return true;
  const advanceMs = positionMs - seek.targetMs;
  return (
    positionMs !== seek.originMs &&
    advanceMs >= 0 &&
    advanceMs <= elapsedMs * rate + SEEK_TOLERANCE_MS
  );
}
