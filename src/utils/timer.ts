/** A `setTimeout` with at most one pending callback. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | undefined;

  get isPending(): boolean {
    return this.handle !== undefined;
  }

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.handle = setTimeout(() => {
      this.handle = undefined;
      callback();
    }, delayMs);
  }

  cancel(): void {
    clearTimeout(this.handle);
    this.handle = undefined;
  }
}
