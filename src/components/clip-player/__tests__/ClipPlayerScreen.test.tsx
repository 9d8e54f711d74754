import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { POLL_INTERVAL_MS } from "@/services/playback/mediaBackend";
import { createClip, createHit } from "@/testing/clipFactory";
import { FakeApi } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { pressControl } from "@/testing/pressControl";

import { createSearchRoute, HITS, renderClipPlayer, URLS } from "./renderClipPlayer";

const HIT = HITS[0]!;
const SENTENCE = HIT.clip.transcript[1]!;
const FIRST_URL = HIT.clip.videoUrl;

installFakeTimers();

describe("playback", () => {
  test("the first hit plays from 150 ms before its term", async () => {
    const { backend } = await renderClipPlayer();
    expect(backend.playingUrls).toEqual([FIRST_URL]);
    expect(backend.getEngine(FIRST_URL).getPositionMs()).toBe(HIT.startMs - 150);
  });

  test("the next clip does not load before the current one is moving", async () => {
    const { backend } = await renderClipPlayer();
    expect(backend.engines).toHaveLength(1);
  });

  test("Next plays the preloaded engine at the current speed", async () => {
    const { backend } = await renderClipPlayer();
    await advanceTime(POLL_INTERVAL_MS);
    const preloadedEngine = backend.getEngine(URLS[1]!);
    await pressControl("Speed: 1×");
    await pressControl("Next clip");
    expect(backend.playingUrls).toEqual([URLS[1]]);
    expect(preloadedEngine).toMatchObject({ isPlaying: true, rate: 0.75 });
  });

  test("Next does not seek the preloaded engine again", async () => {
    const { backend } = await renderClipPlayer();
    await advanceTime(POLL_INTERVAL_MS);
    await pressControl("Next clip");
    expect(backend.getEngine(URLS[1]!).seeks).toHaveLength(1);
  });

  test("the clip pauses when the app enters the background", async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { backend } = await renderClipPlayer();
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener("background")));
    expect(backend.playingUrls).toEqual([]);
  });

  test("Next continues across pages", async () => {
    const { backend } = await renderClipPlayer();
    for (let count = 0; count < 4; count += 1) await pressControl("Next clip");
    expect(screen.getByText("5 of 8")).toBeOnTheScreen();
    expect(backend.playingUrls).toEqual([URLS[4]]);
  });

  test("a swipe to the left plays the next clip", async () => {
    const { backend } = await renderClipPlayer();
    await act(async () =>
      fireGestureHandler(getByGestureTestId("clip-swipe"), [{ translationX: -90 }]),
    );
    expect(backend.playingUrls).toEqual([URLS[1]]);
  });

  test("Loop repeats the term's sentence", async () => {
    const { backend } = await renderClipPlayer();
    await pressControl("Loop the sentence", "switch");
    await advanceTime(2200);
    expect(backend.getEngine(FIRST_URL).seeks.at(-1)).toEqual({
      fromMs: SENTENCE.endMs,
      toMs: SENTENCE.startMs - 150,
    });
  });

  test("Word only stops at the end of the term", async () => {
    const { backend } = await renderClipPlayer();
    await pressControl("Word only");
    await advanceTime(1000);
    expect(backend.getEngine(FIRST_URL).getPositionMs()).toBe(HIT.endMs);
  });

  test("a synthetic, unverified, audio-only clip is marked", async () => {
    const hit = createHit(createClip("a", { isSynthetic: true, verified: false, hasVideo: false }));
    await renderClipPlayer({ api: new FakeApi({ "/search": createSearchRoute([hit]) }) });
    expect(screen.getAllByText(/Synthetic voice|Unverified|Audio only/)).toHaveLength(3);
  });

  test("leaving releases every engine", async () => {
    const { backend } = await renderClipPlayer();
    await advanceTime(POLL_INTERVAL_MS);
    screen.unmount();
    expect(backend.engines.map((engine) => engine.isReleased)).toEqual([true, true]);
  });
});

describe("failures", () => {
  test("a failed video is skipped with a notice", async () => {
    const { backend } = await renderClipPlayer({ failingUrls: [FIRST_URL] });
    expect(await screen.findByText("That clip wouldn't play, so we skipped it.")).toBeOnTheScreen();
    expect(backend.playingUrls).toEqual([URLS[1]]);
  });

  test("when every video fails, skipping stops and Retry returns to the first", async () => {
    const { backend } = await renderClipPlayer({ failingUrls: URLS });
    await screen.findByRole("button", { name: "Retry" });
    expect(backend.engines).toHaveLength(5);

    backend.failingUrls.clear();
    await pressControl("Retry");
    expect(backend.playingUrls).toEqual([FIRST_URL]);
  });

  test("a failed search is counted only when Retry returns results", async () => {
    const { api, getSearchCount } = await renderClipPlayer({ api: new FakeApi() });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getSearchCount()).toBe(0);

    api.routes["/search"] = createSearchRoute(HITS);
    await pressControl("Retry");
    expect(getSearchCount()).toBe(1);
  });
});

describe("quota", () => {
  test("changing the accent is free", async () => {
    const { api, getSearchCount } = await renderClipPlayer();
    await pressControl("Accent filter: All accents");
    await advanceTime(100);
    await pressControl("British", "radio");
    expect(api.requests.filter(({ path }) => path === "/search").at(-1)?.params.accent).toBe("UK");
    expect(getSearchCount()).toBe(1);
  });

  test("a search without results is free", async () => {
    const { getSearchCount } = await renderClipPlayer({
      api: new FakeApi({ "/search": createSearchRoute([]) }),
    });
    expect(screen.getByText("No clips yet")).toBeOnTheScreen();
    expect(getSearchCount()).toBe(0);
  });

  test("an unmetered search is free", async () => {
    const { getSearchCount } = await renderClipPlayer({ isMetered: false });
    expect(getSearchCount()).toBe(0);
  });

  test("Every speaker opens Paywall for a free user", async () => {
    const { backend, getCurrentRoute } = await renderClipPlayer();
    await pressControl("Every speaker, with Pro");
    expect([getCurrentRoute()?.name, backend.playingUrls]).toEqual(["Paywall", []]);
  });
});

describe("catalog changes", () => {
  test.each([
    ["replace an empty result", [], URLS[2]],
    ["do not disturb a playing clip", [HIT], FIRST_URL],
  ])("they %s", async (_, initialHits, expectedUrl) => {
    const api = new FakeApi({ "/search": createSearchRoute(initialHits) });
    const { backend, queryClient } = await renderClipPlayer({ api });
    api.routes["/search"] = createSearchRoute(HITS.slice(2));
    await act(() => queryClient.invalidateQueries());
    await advanceTime(0);
    expect(backend.playingUrls).toEqual([expectedUrl]);
  });
});
