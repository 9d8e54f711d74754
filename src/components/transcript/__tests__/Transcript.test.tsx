import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTranscript } from "@/domain/__tests__/transcriptFactory";
import { getSentenceRange, type Segment } from "@/domain/transcript";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";

import { Transcript } from "../Transcript";

const SHORT_TRANSCRIPT = createTranscript(["Nora was late.", '"The gains," she said.', "It rang."]);
const CHAPTER = createTranscript(
  Array.from(
    { length: 1000 },
    (_, index) => `Sentence ${index} has ten words, no more and no fewer.`,
  ),
);

installFakeTimers();

async function renderTranscript(segments: Segment[] = SHORT_TRANSCRIPT) {
  const player = createPlaybackService(new FakeMediaBackend()).createPlayer();
  const onWordPress = jest.fn();
  player.load({ kind: "audio", url: "chapter.m4a" });
  await renderScreen(() => (
    <Transcript segments={segments} player={player} lang="en" onWordPress={onWordPress} />
  ));
  await advanceTime(50);
  return { player, onWordPress };
}

const getSentence = (name: string) => screen.getByRole("button", { name });
const getMountedSentences = () => screen.getAllByHintText("Repeats this sentence");

test("a tap on a word reports it with its sentence", async () => {
  const { onWordPress } = await renderTranscript();
  fireEvent.press(screen.getByText("gains", { includeHiddenElements: true }));
  expect(onWordPress).toHaveBeenCalledWith(SHORT_TRANSCRIPT[1]!.tokens[1], SHORT_TRANSCRIPT[1]);
});

test("a screen reader reaches a word through the sentence's actions", async () => {
  const { onWordPress } = await renderTranscript();
  const sentence = getSentence("Nora was late.");
  const action = sentence.props.accessibilityActions.find(
    ({ label }: any) => label === "Look up late",
  );
  fireEvent(sentence, "accessibilityAction", { nativeEvent: { actionName: action.name } });
  expect(onWordPress.mock.calls[0][0].text).toBe("late");
});

test("a sentence loops until it is tapped again", async () => {
  const { player } = await renderTranscript();
  fireEvent.press(getSentence("It rang."));
  expect(player.state).toMatchObject({
    isPlaying: true,
    loopRange: getSentenceRange(SHORT_TRANSCRIPT, 2),
  });
  fireEvent.press(getSentence("It rang."));
  expect(player.state.loopRange).toBeNull();
});

test("scrolling offers a way back to the spoken line", async () => {
  await renderTranscript();
  fireEvent(getSentence("It rang."), "scrollBeginDrag");
  fireEvent.press(screen.getByRole("button", { name: "Back to the spoken line" }));
  expect(screen.queryByRole("button", { name: "Back to the spoken line" })).toBeNull();
});

test("only the visible part of a 10,000-word chapter is mounted", async () => {
  await renderTranscript(CHAPTER);
  expect(getMountedSentences().length).toBeLessThan(40);
});

test.each([
  ["within a sentence", CHAPTER[0]!.tokens[9]!, 1],
  ["into the next sentence", CHAPTER[1]!.tokens[0]!, 2],
])(
  "a highlight step %s re-renders the affected sentences only",
  async (_, token, expectedCount) => {
    const { player } = await renderTranscript(CHAPTER);
    act(() => player.seekTo(CHAPTER[0]!.tokens[8]!.startMs));
    // A sentence that renders again gives its host view a new props object.
    const previousProps = new Set(getMountedSentences().map((sentence) => sentence.props));

    act(() => player.seekTo(token.startMs));
    const rendered = getMountedSentences().filter((sentence) => !previousProps.has(sentence.props));
    expect(rendered).toHaveLength(expectedCount);
  },
);
