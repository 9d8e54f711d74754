import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";

import { App } from "@/App";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { createClip, createHit, createSearchPage } from "@/testing/clipFactory";
import { FakeApi } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { activateElement, performAction } from "@/testing/screenReader";
import { createQuestion, createStory } from "@/testing/storyFactory";
import { createTestServices } from "@/testing/testServices";

const HITS = [createHit(createClip("first")), createHit(createClip("second"))];
const STORY = createStory("a", { quiz: [createQuestion(), createQuestion()] });
const TERM_SENTENCE = "We are ahead of schedule.";
const SHEET_DURATION_MS = 100;

installFakeTimers();

async function launchApp() {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const backend = new FakeMediaBackend();
  const api = new FakeApi({
    "/search": createSearchPage(HITS),
    "/stories": [STORY],
    "/stories/a": STORY,
  });
  const playback = createPlaybackService(backend);
  render(<App services={createTestServices({ httpAdapter: api.adapter, playback })} />);
  await advanceTime(0);
  await activateElement("button", "Start listening");
  return backend;
}

async function searchForTerm() {
  const backend = await launchApp();
  fireEvent.changeText(await screen.findByRole("searchbox"), "schedule");
  await activateElement("button", /^Search$/);
  return backend;
}

async function openStory() {
  const backend = await launchApp();
  await activateElement("tab", "Stories");
  await activateElement("button", /^Story a,/);
  return backend;
}

describe("a search", () => {
  test("plays each clip", async () => {
    const backend = await searchForTerm();
    expect(backend.playingUrls).toEqual([HITS[0]!.clip.videoUrl]);
    await activateElement("button", "Next clip");
    expect(backend.playingUrls).toEqual([HITS[1]!.clip.videoUrl]);
  });

  test("looks up a word of the transcript", async () => {
    await searchForTerm();
    await performAction("button", TERM_SENTENCE, "Look up ahead");
    await advanceTime(SHEET_DURATION_MS);
    expect(screen.getByRole("heading", { name: "ahead" })).toBeOnTheScreen();
  });

  test("reads its subtitle as one sentence", async () => {
    await searchForTerm();
    expect(screen.getByRole("group", { name: TERM_SENTENCE })).toBeOnTheScreen();
    expect(screen.queryByText("ahead")).toBeNull();
  });
});

describe("a story", () => {
  test("reads its transcript as sentences", async () => {
    await openStory();
    for (const { text } of STORY.transcript) {
      expect(screen.getByRole("button", { name: text })).toBeOnTheScreen();
    }
    expect(screen.queryByText("Nora")).toBeNull();
  });

  test("seeks through the timeline's actions", async () => {
    const backend = await openStory();
    await activateElement("button", "Next sentence");
    await activateElement("button", "Pause");
    await performAction("slider", "Playback position", "decrement");
    expect(backend.getEngine(STORY.videoUrl).getPositionMs()).toBe(0);
  });

  test("announces its end", async () => {
    const backend = await openStory();
    await act(async () => backend.getEngine(STORY.videoUrl).events.onEnd());
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "That's the end. How much did you catch?",
    );
  });
});

describe("a quiz", () => {
  test("announces the result of an answer", async () => {
    await openStory();
    await activateElement("button", "Quiz");
    await activateElement("button", "A door");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Not quite.");
  });

  test("ends with a readable score", async () => {
    await openStory();
    await activateElement("button", "Quiz");
    await activateElement("button", "A door");
    await activateElement("button", "Next question");
    await activateElement("button", "Her suitcase");
    await activateElement("button", "See your score");
    expect(screen.getByLabelText("Score: 1 out of 2")).toBeOnTheScreen();
  });
});
