import { act, fireEvent, screen } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { Pronunciation } from "@/data/generated";
import { useWordSheet, type WordSheetRequest } from "@/hooks/useWordSheet";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { createClip, createHit } from "@/testing/clipFactory";
import { FakeApi } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { createPronunciation } from "@/testing/pronunciationFactory";
import { renderScreen } from "@/testing/renderScreen";

const STORY_URL = "http://127.0.0.1:0/media/story.mp4";
const GUIDE_AUDIO_URL = "http://127.0.0.1:0/media/guide.m4a";
const bestHit = createHit(createClip("talk"));

type Options = {
  request?: Partial<WordSheetRequest>;
  failingUrl?: string;
  isStoryPlaying?: boolean;
};

const press = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));
const dismissSheet = () => act(async () => screen.UNSAFE_getByType(Sheet).props.onClose());

/** A `pronunciation` of null makes the server unreachable. */
async function openSheet(pronunciation: Pronunciation | null, options: Options = {}) {
  const backend = new FakeMediaBackend();
  if (options.failingUrl) backend.failingUrls.add(options.failingUrl);
  const playback = createPlaybackService(backend);
  const storyPlayer = playback.createPlayer();
  storyPlayer.load({ kind: "audio", url: STORY_URL });
  if (options.isStoryPlaying) storyPlayer.play();

  function Transcript() {
    const openWordSheet = useWordSheet();
    const request = { word: "schedule", lang: "en", ...options.request } as const;
    return <Button label="word" onPress={() => openWordSheet(request)} />;
  }
  const api = new FakeApi(pronunciation ? { "/pronunciation/en/schedule": pronunciation } : {});
  const result = await renderScreen(Transcript, {
    services: { httpAdapter: api.adapter, playback },
  });
  await press("word");
  await advanceTime(50);
  return { ...result, api, backend };
}

installFakeTimers();

it("requests the definition for the word's sentence", async () => {
  const { api } = await openSheet(createPronunciation(), { request: { context: "On schedule." } });
  expect(api.requests[0]?.params.context).toBe("On schedule.");
  expect(screen.getByText("Noun · In this sentence")).toBeOnTheScreen();
});

it("shows the other meanings on request", async () => {
  await openSheet(createPronunciation());
  expect(screen.queryByText("A list of times")).toBeNull();
  await press("More meanings");
  expect(screen.getByText("A list of times")).toBeOnTheScreen();
});

it("puts an author's gloss before the dictionary's definitions", async () => {
  await openSheet(createPronunciation(), { request: { gloss: "Her timetable" } });
  expect(screen.getByText("Her timetable")).toBeOnTheScreen();
  expect(screen.queryByText("A plan of events")).toBeNull();
});

it("pauses playback and plays the word from its best clip", async () => {
  const { backend } = await openSheet(createPronunciation({ bestHit }), { isStoryPlaying: true });
  expect(backend.playingUrls).toEqual([bestHit.clip.videoUrl]);
  expect(screen.queryByText("Synthetic voice")).toBeNull();
});

it.each([
  [true, [STORY_URL]],
  [false, []],
])("restores playback on closing (was playing: %s)", async (isStoryPlaying, expectedUrls) => {
  const { backend } = await openSheet(createPronunciation({ bestHit }), { isStoryPlaying });
  await dismissSheet();
  expect(backend.playingUrls).toEqual(expectedUrls);
});

it("leaves playback paused when it opens the Lab", async () => {
  const { backend, navigations } = await openSheet(createPronunciation(), { isStoryPlaying: true });
  await press("Open Pronunciation Lab");
  expect(navigations).toMatchObject([{ name: "Lab", params: { word: "schedule" } }]);
  expect(backend.playingUrls).toEqual([]);
});

it("prefers a guide's audio to the phone's voice", async () => {
  const { backend } = await openSheet(createPronunciation({ audioUrl: GUIDE_AUDIO_URL }));
  expect(backend.playingUrls).toEqual([GUIDE_AUDIO_URL]);
});

it("falls back to the phone's voice, marked as synthetic, when the clip fails", async () => {
  const { services } = await openSheet(createPronunciation({ bestHit }), {
    failingUrl: bestHit.clip.videoUrl,
  });
  expect(services.speech.speak).toHaveBeenCalledWith("schedule", { locale: "en-US", rate: 1 });
  expect(screen.getByText("Synthetic voice")).toBeOnTheScreen();
});

it("opens more clips as a metered search", async () => {
  const { navigations } = await openSheet(createPronunciation({ clipCount: 38 }));
  await press("More clips · 38");
  expect(navigations).toMatchObject([
    { name: "ClipPlayer", params: { term: "schedule", isMetered: true } },
  ]);
});

it("still speaks and bookmarks when the lookup fails", async () => {
  const { services } = await openSheet(null);
  fireEvent.press(screen.getByRole("switch", { name: "Bookmark" }));
  await advanceTime(50);
  expect(screen.getByText("Definition unavailable")).toBeOnTheScreen();
  expect(services.speech.speak).toHaveBeenCalledTimes(1);
  expect(screen.getByRole("switch", { name: "Bookmark" })).toBeChecked();
});

it("shows cached data offline", async () => {
  await openSheet(null, { request: { cachedIpa: "ʃɛdjuːl", gloss: "A cached meaning" } });
  expect(screen.getByText(/ʃɛdjuːl/)).toBeOnTheScreen();
  expect(screen.getByText("A cached meaning")).toBeOnTheScreen();
});
