import { z } from "zod";

import { Timer } from "@/utils/timer";

/** The part of `WebSocket` that the subscription uses. */
export type Socket = Pick<WebSocket, "onopen" | "onmessage" | "onclose" | "close">;
export type OpenSocket = (url: string) => Socket;

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** An import announces each recording; the announcements within this interval cause one refresh. */
export const REFRESH_INTERVAL_MS = 1000;

const changeMessageSchema = z.object({ type: z.literal("catalog.changed") });

export const openWebSocket: OpenSocket = (url) => new WebSocket(url);

/**
 * Calls `onChange` when the catalog changes, and after a reconnection, since a change may have been
 * missed. Reconnects with exponential backoff. Returns the function that unsubscribes.
 */
export function subscribeToCatalog(
  apiUrl: string,
  openSocket: OpenSocket,
  onChange: () => void,
): () => void {
  const retryTimer = new Timer();
  const refreshTimer = new Timer();
  let failureCount = 0;
  let socket = connect();

  function scheduleRefresh(): void {
    if (!refreshTimer.isPending) refreshTimer.start(REFRESH_INTERVAL_MS, onChange);
  }

  function connect(): Socket {
    const connection = openSocket(`${apiUrl.replace(/^http/, "ws")}/ws/catalog`);
    connection.onopen = () => {
      if (failureCount > 0) scheduleRefresh();
      failureCount = 0;
    };
    connection.onmessage = (event) => {
      if (isChangeMessage(event.data)) scheduleRefresh();
    };
    connection.onclose = () => {
      retryTimer.start(getRetryDelayMs(failureCount), () => (socket = connect()));
      failureCount += 1;
    };
    return connection;
  }

  return () => {
    retryTimer.cancel();
    refreshTimer.cancel();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}

/** The random half keeps phones from reconnecting at the same moment after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + Math.random())) / 2;
}

function isChangeMessage(data: unknown): boolean {
  try {
    return changeMessageSchema.safeParse(JSON.parse(String(data))).success;
  } catch {
    return false;
  }
}
