import type { Page } from "@playwright/test";

import { getButton } from "../support/controls";
import { API_URL, expect, type AppFixtures } from "../support/fixtures";
import { defineScene } from "../support/scene";
import {
  answerQuestion,
  completeQuiz,
  fetchStory,
  getStoryCard,
  openStoriesTab,
  playStory,
  seekToEnd,
  tapSentence,
} from "../support/stories";

type Fixtures = AppFixtures & { page: Page };

const STORY_INDEX = 2;

async function openList({ app, page, t }: Fixtures) {
  const story = await fetchStory(page, STORY_INDEX);
  await app.open();
  await openStoriesTab(page, t);
  return story;
}

async function openPlayer(fixtures: Fixtures) {
  const story = await openList(fixtures);
  await playStory(fixtures.page, fixtures.t, story);
  return story;
}

async function pressButton(page: Page, name: string) {
  await getButton(page, name).last().click();
}

async function openQuiz(fixtures: Fixtures) {
  const story = await openPlayer(fixtures);
  await pressButton(fixtures.page, fixtures.t("quiz.title"));
  return story;
}

defineScene("stories", async ({ app, page, t }) => {
  await expect(getStoryCard(page, await openList({ app, page, t }))).toBeVisible();
});

defineScene("stories-locked", async ({ app, page, t }) => {
  const [doneStory, story] = [await fetchStory(page, 0), await fetchStory(page, STORY_INDEX)];
  await app.open({
    sql: [
      `INSERT INTO story_progress (story_id, completed, quiz_score, quiz_total, position_ms)
       VALUES ('${doneStory.id}', 1, 4, 5, 0), ('${story.id}', 0, NULL, NULL, 20000)`,
    ],
  });
  await playStory(page, t, story);
  await expect(getButton(page, t("quiz.title"))).toBeEnabled();
  await pressButton(page, t("common.back"));
  await expect(getStoryCard(page, doneStory)).toBeVisible();
});

defineScene("stories-loading", async ({ app, page, t }) => {
  await app.stallRequests("/stories");
  await openList({ app, page, t });
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
});

defineScene("stories-offline", async ({ app, page, t }) => {
  await app.failRequests("/stories");
  await openList({ app, page, t });
  await expect(page.getByText(t("common.offlineTitle"))).toBeVisible();
});

defineScene("stories-empty", async ({ app, page, t }) => {
  await page.route(`${API_URL}/stories?*`, (route) => route.fulfill({ json: [] }));
  await openList({ app, page, t });
  await expect(page.getByText(t("stories.empty"))).toBeVisible();
});

defineScene("story", async ({ app, page, t }) => {
  await tapSentence(page, await openPlayer({ app, page, t }), 1);
});

defineScene("story-loading", async ({ app, page, t }) => {
  await app.stallRequests("/stories/");
  await getStoryCard(page, await openList({ app, page, t })).click();
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
});

defineScene("story-offline", async ({ app, page, t }) => {
  await app.failRequests("/stories/");
  await getStoryCard(page, await openList({ app, page, t })).click();
  await expect(page.getByText(t("common.offlineTitle"))).toBeVisible();
});

defineScene("story-unplayable", async ({ app, page, t }) => {
  await page.route("**/*.mp4", (route) => route.fulfill({ status: 500 }));
  await getStoryCard(page, await openList({ app, page, t })).click();
  await expect(page.getByText(t("stories.unplayable"))).toBeVisible();
});

defineScene("story-shadowing", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await page.getByRole("switch", { name: t("stories.shadowing") }).click();
  await page.getByText(t("player.queue.yourTurn")).waitFor();
});

defineScene("story-insights", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await pressButton(page, t("stories.insights"));
  await expect(page.getByRole("heading", { name: t("stories.insights") })).toBeInViewport();
});

defineScene("story-ended", async ({ app, page, t }) => {
  await openPlayer({ app, page, t });
  await seekToEnd(page, t);
});

defineScene("quiz-question", async ({ app, page, t }) => {
  const story = await openQuiz({ app, page, t });
  await expect(page.getByText(story.quiz[0]!.prompt)).toBeVisible();
});

defineScene("quiz-feedback", async ({ app, page, t }) => {
  await answerQuestion(page, await openQuiz({ app, page, t }), 0, false);
  await expect(page.getByText(t("quiz.hearAnswer"))).toBeInViewport();
});

defineScene("quiz-score", async ({ app, page, t }) => {
  await completeQuiz(page, t, await openQuiz({ app, page, t }));
  await expect(page.getByText(t("quiz.verdict.good"))).toBeVisible();
});

defineScene("story-vocabulary", async ({ app, page, t }) => {
  await completeQuiz(page, t, await openQuiz({ app, page, t }));
  await pressButton(page, t("quiz.practiseWords"));
  await pressButton(page, t("flashcards.reveal"));
  await expect(page.getByText(t("flashcards.knew"), { exact: true })).toBeVisible();
});
