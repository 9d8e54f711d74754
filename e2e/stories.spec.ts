import { getSentenceRange } from "../src/domain/transcript";
import { goBack } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getPlaybackEvents, getPlayingUrls, recordPlaybackEvents } from "./support/search";
import {
  completeQuiz,
  fetchStory,
  getStoryCard,
  getVideoPositionMs,
  openStoriesTab,
  playStory,
  seekToEnd,
  tapSentence,
} from "./support/stories";

test("acceptance check 2: a second story opens Paywall, and the first still plays", async ({
  app,
  page,
  t,
}) => {
  const [firstStory, secondStory] = [await fetchStory(page, 0), await fetchStory(page, 1)];
  await app.open();
  await playStory(page, t, firstStory);
  await goBack(page, t);

  await getStoryCard(page, secondStory).click();

  await expect(page.getByText(t("paywall.reasons.stories.title"))).toBeVisible();
  await page.getByRole("button", { name: t("common.close") }).click();
  await getStoryCard(page, firstStory).click();
  await expect.poll(() => getPlayingUrls(page)).toEqual([firstStory.videoUrl]);
});

test("acceptance check 9: a tapped sentence loops until it is tapped again", async ({
  app,
  page,
  t,
}) => {
  const story = await fetchStory(page, 0);
  const { startMs, endMs } = getSentenceRange(story.transcript, 1);
  const countStarts = async () =>
    (await getPlaybackEvents(page, "seeking")).filter(
      ({ positionMs }) => Math.round(positionMs) === startMs,
    ).length;
  await recordPlaybackEvents(page);
  await app.open();
  await playStory(page, t, story);

  await tapSentence(page, story, 1);
  const initialCount = await countStarts();

  await expect.poll(countStarts, { intervals: [100] }).toBeGreaterThanOrEqual(initialCount + 2);
  await expect(page.getByTestId("active-sentence")).toHaveAccessibleName(story.transcript[1]!.text);
  await tapSentence(page, story, 1);
  await expect.poll(() => getVideoPositionMs(page)).toBeGreaterThan(endMs + 300);
});

test("acceptance check 10: 4 correct answers of 5 are saved and mark the story done", async ({
  app,
  page,
  t,
}) => {
  const story = await fetchStory(page, 0);
  const score = { correctCount: 4, questionCount: 5 };
  await app.open();
  await playStory(page, t, story);
  await seekToEnd(page, t);
  await page
    .getByRole("button", { name: t("stories.takeQuiz") })
    .first()
    .click();

  await completeQuiz(page, t, story);

  await expect(page.getByRole("img", { name: t("quiz.scoreLabel", score) })).toHaveText("4/5");
  await app.restart();
  await openStoriesTab(page, t);
  await expect(getStoryCard(page, story)).toContainText("4/5");
  await expect(getStoryCard(page, story)).toHaveAccessibleName(
    new RegExp(t("stories.doneLabel", score)),
  );
});

test("a tapped key word shows the author's gloss, and the story resumes afterwards", async ({
  app,
  page,
  t,
}) => {
  const story = await fetchStory(page, 0);
  const { word, meaning } = story.vocabulary[0]!;
  await app.open();
  await playStory(page, t, story);

  await page.getByTestId("transcript").getByText(word, { exact: true }).first().click();

  await expect(page.getByRole("dialog").getByText(meaning!)).toBeVisible();
  expect(await getPlayingUrls(page)).toEqual([]);
  await page
    .getByRole("button", { name: t("common.close") })
    .first()
    .click({ position: { x: 20, y: 20 } });
  await expect.poll(() => getPlayingUrls(page)).toEqual([story.videoUrl]);
});
