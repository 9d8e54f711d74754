import { act, fireEvent, screen } from "@testing-library/react-native";
import { useEffect } from "react";

import { createTranscript } from "@/domain/__tests__/transcriptFactory";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import type { ChapterSession } from "@/services/audiobooks/chapterSession";
import { createAudiobookFixture, createChapter } from "@/testing/audiobookFactory";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { pressControl } from "@/testing/pressControl";
import { renderScreen } from "@/testing/renderScreen";

import { ChapterScreen } from "../ChapterScreen";

const HIDDEN = { includeHiddenElements: true };
const LONG_TRANSCRIPT = createTranscript(
  Array.from(
    { length: 1000 },
    (_, index) => `Sentence${index} has ten words, no more and none are short.`,
  ),
);

installFakeTimers();

async function renderChapter(fixture = createAudiobookFixture()) {
  const onSession = jest.fn<void, [ChapterSession]>();
  function PlayingChapter() {
    const { session } = useAudiobookServices();
    useEffect(() => {
      onSession(session);
      void session.play(fixture.book, fixture.chapters[0]!);
    }, [session]);
    return <ChapterScreen />;
  }
  await renderScreen(PlayingChapter, { services: fixture.services });
  await advanceTime(50);
  return { ...fixture, player: onSession.mock.calls[0]![0].player };
}

test("the highlight follows the audio through a change of speed", async () => {
  await renderChapter();
  await advanceTime(550);
  expect(screen.getByTestId("spoken-word", HIDDEN)).toHaveTextContent("The");
  await pressControl("Speed: 1×");
  await advanceTime(700);
  expect(screen.getByTestId("spoken-word", HIDDEN)).toHaveTextContent("was");
});

test("the loop button repeats the spoken sentence", async () => {
  const { chapters, player } = await renderChapter();
  fireEvent.press(screen.getByRole("switch", { name: "Loop the sentence" }));
  await advanceTime(4000);
  expect(player.state.positionMs).toBeLessThan(chapters[0]!.transcript[0]!.endMs);
});

test("offline, Word Sheet shows a key word's cached IPA and meaning", async () => {
  const { goOffline } = await renderChapter();
  goOffline();
  fireEvent.press(screen.getByText("cellar", HIDDEN));
  await advanceTime(100);
  expect(screen.getByText(/ˈsɛlə/)).toBeOnTheScreen();
  expect(screen.getByText("A basement")).toBeOnTheScreen();
});

test("a chapter that cannot load offers Retry, which plays it", async () => {
  const fixture = createAudiobookFixture();
  const path = `/chapters/${fixture.chapters[0]!.id}`;
  delete fixture.api.routes[path];
  await renderChapter(fixture);
  fixture.api.routes[path] = fixture.chapters[0]!;
  await pressControl("Retry");
  await advanceTime(50);
  expect(fixture.backend.playingUrls).toHaveLength(1);
});

test("the sleep button counts down the chosen duration", async () => {
  const { clock } = await renderChapter();
  await pressControl("Sleep timer: Off");
  await advanceTime(100);
  fireEvent.press(screen.getByRole("radio", { name: "30 min" }));
  clock.advanceHours(0.2);
  await advanceTime(200);
  expect(screen.getByRole("button", { name: "Sleep timer: 18 min" })).toBeOnTheScreen();
});

describe("on a 10,000-word chapter", () => {
  const renderLongChapter = () =>
    renderChapter(createAudiobookFixture([createChapter(1, { transcript: LONG_TRANSCRIPT })]));
  const getMountedSentences = () => screen.getAllByText(/^Sentence\d+$/, HIDDEN);

  test("only the visible part is mounted, and a step re-renders two sentences at most", async () => {
    const { player } = await renderLongChapter();
    act(() => player.pause());

    function countRenderedSentences(positionMs: number): number {
      // A sentence that renders again gives each of its words a new props object.
      const previousProps = new Set(getMountedSentences().map((word) => word.props));
      act(() => player.seekTo(positionMs));
      return getMountedSentences().filter((word) => !previousProps.has(word.props)).length;
    }

    expect(countRenderedSentences(LONG_TRANSCRIPT[0]!.tokens[9]!.startMs)).toBe(1);
    expect(countRenderedSentences(LONG_TRANSCRIPT[1]!.startMs)).toBe(2);
    expect(getMountedSentences().length).toBeLessThan(LONG_TRANSCRIPT.length / 5);
  });
});
