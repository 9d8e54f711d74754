import type { Socket } from "../catalogSocket";

export class FakeSocket implements Socket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data?: unknown }) => void) | null = null;
  onclose: (() => void) | null = null;
  isClosed = false;

  constructor(readonly url: string) {}

  announceChange(): void {
    this.onmessage?.({ data: '{"type":"catalog.changed"}' });
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }
}
