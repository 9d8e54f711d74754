import { useQuery } from "@tanstack/react-query";

import { FakeSocket } from "@/services/__tests__/fakeSocket";
import { REFRESH_INTERVAL_MS } from "@/services/catalogSocket";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";

import { useCatalogUpdates } from "../useCatalogUpdates";
import { useLocalQuery } from "../useLocalData";

installFakeTimers();

async function announceChange(useQueryUnderTest: () => unknown) {
  function TestScreen() {
    useCatalogUpdates();
    useQueryUnderTest();
    return null;
  }
  const socket = new FakeSocket("");
  await renderScreen(TestScreen, { services: { openSocket: () => socket } });
  await advanceTime(0);
  socket.announceChange();
  await advanceTime(2 * REFRESH_INTERVAL_MS);
}

test("a catalog change repeats an API request", async () => {
  const queryFn = jest.fn(async () => []);
  await announceChange(() => useQuery({ queryKey: ["stories"], queryFn }));
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test("a catalog change does not repeat a local read, such as a review's random sample", async () => {
  const readSample = jest.fn(async () => []);
  await announceChange(() => useLocalQuery(["sample"], readSample));
  expect(readSample).toHaveBeenCalledTimes(1);
});
