import { act, fireEvent, screen } from "@testing-library/react-native";

import type { QueueItem } from "@/domain/queuePlan";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { createClip, createHit } from "@/testing/clipFactory";
import { FakeApi, HttpFailure } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";

import { ClipQueueScreen } from "../ClipQueueScreen";

const [FIRST, SECOND] = [createClip("first"), createClip("second")];
const ITEMS: QueueItem[] = [createHit(FIRST), createHit(SECOND)];
const ROUTES = { "/clips/first": FIRST, "/clips/second": SECOND };
/** The term's sentence with its lead-in. */
const SENTENCE_MS = 2150;

installFakeTimers();

async function renderQueue(params: object = {}, routes: FakeApi["routes"] = ROUTES) {
  const backend = new FakeMediaBackend();
  const api = new FakeApi({ ...routes });
  const { services } = await renderScreen(ClipQueueScreen, {
    params: { title: "Friday's talk", items: ITEMS, ...params },
    services: { httpAdapter: api.adapter, playback: createPlaybackService(backend) },
  });
  await advanceTime(0);
  return { api, backend, services };
}

test("the sentences play in order without a tap", async () => {
  const { backend } = await renderQueue();
  expect(backend.playingUrls).toEqual([FIRST.videoUrl]);
  await advanceTime(SENTENCE_MS);
  expect(backend.playingUrls).toEqual([SECOND.videoUrl]);
  await advanceTime(SENTENCE_MS);
  expect(screen.getByRole("button", { name: "Play again" })).toBeOnTheScreen();
});

test("a looping list starts again", async () => {
  const { backend } = await renderQueue({ isLooping: true, startIndex: 1 });
  await advanceTime(SENTENCE_MS);
  expect(backend.playingUrls).toEqual([FIRST.videoUrl]);
});

test("the screen is kept awake until playback pauses", async () => {
  const { services } = await renderQueue();
  const countActiveTags = () =>
    jest.mocked(services.keepAwake.activate).mock.calls.length -
    jest.mocked(services.keepAwake.deactivate).mock.calls.length;
  expect(countActiveTags()).toBe(1);
  fireEvent.press(screen.getByRole("button", { name: "Pause" }));
  expect(countActiveTags()).toBe(0);
});

test("a clip that is gone is marked and skipped", async () => {
  const { backend } = await renderQueue(
    {},
    { ...ROUTES, "/clips/first": () => Promise.reject(new HttpFailure(404)) },
  );
  expect(screen.getByText("No longer available")).toBeOnTheScreen();
  expect(backend.playingUrls).toEqual([SECOND.videoUrl]);
});

test("an unreachable API stops the queue until Retry", async () => {
  const { api, backend } = await renderQueue({}, {});
  Object.assign(api.routes, ROUTES);
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  await advanceTime(0);
  expect(backend.playingUrls).toEqual([FIRST.videoUrl]);
});

test("an item with only audio plays whole before the next", async () => {
  const audioItem = { term: "Hermès", audioUrl: "hermes.m4a", isSynthetic: true };
  const { backend } = await renderQueue({ items: [audioItem, ...ITEMS] });
  expect(screen.getByText("Synthetic voice")).toBeOnTheScreen();
  await act(async () => backend.getEngine("hermes.m4a").events.onEnd());
  expect(backend.playingUrls).toEqual([FIRST.videoUrl]);
});

test("a drill leaves a gap as long as the sentence before repeating it", async () => {
  const drill = { unit: "sentence", repeatCount: 2, gapRatio: 1, isShuffled: false };
  const { backend } = await renderQueue({ drill });
  await advanceTime(SENTENCE_MS);
  await advanceTime(SENTENCE_MS - 50);
  expect(backend.playingUrls).toEqual([]);
  await advanceTime(50);
  expect(backend.playingUrls).toEqual([FIRST.videoUrl]);
});

test("a term without a recording is spoken by the phone before the next clip", async () => {
  const items = [{ term: "Niamh", locale: "en-GB" }, ...ITEMS];
  const { backend, services } = await renderQueue({ items });
  await advanceTime(0);
  expect(services.speech.speak).toHaveBeenCalledWith("Niamh", { locale: "en-GB", rate: 1 });
  expect(backend.playingUrls).toEqual([FIRST.videoUrl]);
});

test("the gap of a sentence drill shows the whole sentence", async () => {
  await renderQueue({
    drill: { unit: "sentence", repeatCount: 1, gapRatio: 1, isShuffled: false },
  });
  await advanceTime(SENTENCE_MS);
  expect(screen.getByText("We are ahead of schedule.")).toBeOnTheScreen();
});
