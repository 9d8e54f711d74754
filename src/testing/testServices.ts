import { FakeRecorder } from "@/services/__tests__/fakeRecorder";
import { FakeSocket } from "@/services/__tests__/fakeSocket";
import { FakeChapterFileStore } from "@/services/audiobooks/__tests__/fakeChapterFileStore";
import { type BillingStatus, unavailableBilling } from "@/services/billing";
import type { Clock } from "@/services/clock";
import type { KeyValueStore } from "@/services/keyValueStore";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import type { Services } from "@/services/services";

import { FakeApi } from "./fakeApi";
import { createSqlJsConnection } from "./sqlJsConnection";

export const PRO_STATUS: BillingStatus = { isPro: true, trial: false, state: "active" };

export class FakeClock implements Clock {
  nowMs: number;

  constructor(
    isoTime = "2027-03-01T12:00:00Z",
    public utcOffsetMinutes = 0,
  ) {
    this.nowMs = Date.parse(isoTime);
  }

  getNowMs = () => this.nowMs;
  getUtcOffsetMinutes = () => this.utcOffsetMinutes;

  advanceHours(hourCount: number) {
    this.nowMs += hourCount * 3_600_000;
  }
}

function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** One set of services is one phone: its storage outlives a render. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const connectionPromise = createSqlJsConnection();
  return {
    apiUrl: "http://127.0.0.1:0",
    billing: unavailableBilling,
    chapterFileStore: new FakeChapterFileStore(),
    clock: new FakeClock(),
    httpAdapter: new FakeApi().adapter,
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    keyValueStore: createMemoryKeyValueStore(),
    networkStatus: { isOnWifi: async () => true, subscribe: () => () => undefined },
    playback: createPlaybackService(new FakeMediaBackend()),
    recorder: new FakeRecorder(),
    speech: { speak: jest.fn(async () => undefined), stop: jest.fn() },
    systemAppearance: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn() },
    openSocket: (url) => new FakeSocket(url),
    openSqlConnection: () => connectionPromise,
    ...overrides,
  };
}
