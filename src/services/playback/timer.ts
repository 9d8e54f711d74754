/** A `setTimeout` with at most one pending callback. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | undefined;

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.handle = setTimeout(callback, delayMs);
  }

  cancel(): void {
    clearTimeout(this.handle);
  }
}
