import { REFRESH_INTERVAL_MS, subscribeToCatalog } from "../catalogSocket";
import { FakeSocket } from "./fakeSocket";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function subscribe() {
  const sockets: FakeSocket[] = [];
  const onChange = jest.fn();
  const openSocket = (url: string) => sockets[sockets.push(new FakeSocket(url)) - 1]!;
  const unsubscribe = subscribeToCatalog("https://api.test", openSocket, onChange);
  return { getSocket: () => sockets.at(-1)!, onChange, unsubscribe };
}

test("an HTTPS API has a secure socket URL", () => {
  expect(subscribe().getSocket().url).toBe("wss://api.test/ws/catalog");
});

test("a burst of announcements causes one refresh", () => {
  const { getSocket, onChange } = subscribe();
  getSocket().announceChange();
  getSocket().announceChange();
  jest.advanceTimersByTime(REFRESH_INTERVAL_MS * 3);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test.each(["<html>", '{"type":"other"}'])("the message %s is ignored", (data) => {
  const { getSocket, onChange } = subscribe();
  getSocket().onmessage?.({ data });
  jest.runAllTimers();
  expect(onChange).not.toHaveBeenCalled();
});

test("the reconnection delay doubles up to a minute", () => {
  const { getSocket } = subscribe();
  for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
    const closedAt = Date.now();
    getSocket().close();
    jest.runOnlyPendingTimers();
    expect(Date.now() - closedAt).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(Date.now() - closedAt).toBeLessThanOrEqual(maxDelayMs);
  }
});

test("a reconnection causes a refresh", () => {
  const { getSocket, onChange } = subscribe();
  getSocket().close();
  jest.runOnlyPendingTimers();
  getSocket().onopen?.();
  jest.runOnlyPendingTimers();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test("unsubscribing closes the socket without a reconnection", () => {
  const { getSocket, unsubscribe } = subscribe();
  unsubscribe();
  expect([getSocket().isClosed, jest.getTimerCount()]).toEqual([true, 0]);
});
