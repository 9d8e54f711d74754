import { act, screen } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { getSentenceRange } from "@/domain/transcript";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { readStoryProgress, saveStoryPosition } from "@/storage/storyProgressRepository";
import { FakeApi, HttpFailure } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { pressControl } from "@/testing/pressControl";
import { renderScreen } from "@/testing/renderScreen";
import { createQuestion, createStory } from "@/testing/storyFactory";

import { StoryQuizScreen } from "../StoryQuizScreen";
import { StoryScreen } from "../StoryScreen";
import { StoryVocabScreen } from "../StoryVocabScreen";

const STORY = createStory("a");
const SECOND_SENTENCE_START_MS = getSentenceRange(STORY.transcript, 1).startMs;

type Options = {
  response?: FakeApi["routes"][string];
  positionMs?: number;
  isVideoBroken?: boolean;
};

installFakeTimers();

async function renderStory(Screen: ComponentType<any>, options: Options = {}) {
  const { response = STORY, positionMs = 0, isVideoBroken = false } = options;
  const backend = new FakeMediaBackend();
  if (isVideoBroken) backend.failingUrls.add(STORY.videoUrl);
  const api = new FakeApi({ "/stories/a": response });
  const { stores } = await renderScreen(Screen, {
    params: { storyId: "a" },
    services: { httpAdapter: api.adapter, playback: createPlaybackService(backend) },
    prepare: ({ database }) => saveStoryPosition(database, "a", positionMs, 0),
  });
  await advanceTime(0);
  return {
    backend,
    getOpenedStoryIds: () => stores.usage.getState().getTodayUsage().storiesOpened,
    readProgress: async () => (await readStoryProgress(stores.database)).get("a"),
  };
}

describe("Story Player", () => {
  test("a story whose request fails does not use the day's story", async () => {
    const { getOpenedStoryIds } = await renderStory(StoryScreen, {
      response: () => Promise.reject(new HttpFailure(500)),
    });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getOpenedStoryIds()).toEqual([]);
  });

  test("a story whose video fails uses the day's story only after a successful retry", async () => {
    const { backend, getOpenedStoryIds } = await renderStory(StoryScreen, { isVideoBroken: true });
    expect(getOpenedStoryIds()).toEqual([]);
    backend.failingUrls.clear();
    await pressControl("Retry");
    expect(getOpenedStoryIds()).toEqual(["a"]);
  });

  test("a story starts at its saved position", async () => {
    const { backend } = await renderStory(StoryScreen, { positionMs: SECOND_SENTENCE_START_MS });
    const engine = backend.getEngine(STORY.videoUrl);
    expect([engine.isPlaying, engine.getPositionMs()]).toEqual([true, SECOND_SENTENCE_START_MS]);
  });

  test("the start of the current sentence is saved as the position", async () => {
    const { readProgress } = await renderStory(StoryScreen);
    await advanceTime(3000);
    expect((await readProgress())?.positionMs).toBe(SECOND_SENTENCE_START_MS);
  });

  test("the end of a story resets its position", async () => {
    const { backend, readProgress } = await renderStory(StoryScreen, { positionMs: 4500 });
    await act(async () => backend.getEngine(STORY.videoUrl).events.onEnd());
    expect((await readProgress())?.positionMs).toBe(0);
  });
});

describe("Quiz", () => {
  test("the last answer saves the score", async () => {
    const { readProgress } = await renderStory(StoryQuizScreen, {
      response: createStory("a", { quiz: [createQuestion(), createQuestion()] }),
    });
    await pressControl("A door");
    await pressControl("Next question");
    expect((await readProgress())?.quizScore).toBeNull();
    await pressControl("Her suitcase");
    expect((await readProgress())?.quizScore).toEqual({ correctCount: 1, questionCount: 2 });
  });

  test("Hear the answer plays to the end of the evidence and stops", async () => {
    const { backend } = await renderStory(StoryQuizScreen);
    await pressControl("A door");
    await pressControl(/Hear the answer/);
    await advanceTime(2000);
    const engine = backend.getEngine(STORY.videoUrl);
    expect([engine.isPlaying, engine.getPositionMs()]).toEqual([false, 3800]);
  });

  test("a question without evidence offers no playback", async () => {
    await renderStory(StoryQuizScreen, {
      response: createStory("a", { quiz: [createQuestion({ startMs: null, endMs: null })] }),
    });
    await pressControl("A door");
    expect(screen.getByText("Not quite.")).toBeOnTheScreen();
    expect(screen.queryByText("Hear the answer")).toBeNull();
  });

  test("a listening question plays before it is answered", async () => {
    const question = createQuestion({ questionKind: "missingWord", excerpt: "She opened ___." });
    const { backend } = await renderStory(StoryQuizScreen, {
      response: createStory("a", { quiz: [question] }),
    });
    await pressControl(/She opened ___/);
    expect(backend.playingUrls).toEqual([STORY.videoUrl]);
  });
});

describe("Vocab Practice", () => {
  test("the count of known words is saved", async () => {
    const { readProgress } = await renderStory(StoryVocabScreen);
    await pressControl("Show meaning");
    await pressControl("Knew it");
    expect((await readProgress())?.knownWordCount).toBe(1);
  });

  test("a word plays from the story's recording", async () => {
    const { backend } = await renderStory(StoryVocabScreen);
    await pressControl(/suitcase/);
    expect(backend.playingUrls).toEqual([STORY.videoUrl]);
  });
});
