import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Story, StorySummary } from "../../src/data/generated";
import { API_URL, expect } from "./fixtures";

/** Returns the English story at `index` of the list. */
export async function fetchStory({ request }: Page, index: number): Promise<Story> {
  const summaries: StorySummary[] = await (await request.get(`${API_URL}/stories?lang=en`)).json();
  return (await request.get(`${API_URL}/stories/${summaries[index]!.id}`)).json();
}

export async function openStoriesTab(page: Page, t: TFunction) {
  await page.getByRole("tab", { name: t("common.tabs.stories") }).click();
}

/** The story's card in the list. The featured card's name starts with its heading instead. */
export function getStoryCard(page: Page, story: Story) {
  return page.getByRole("button").and(page.locator(`[aria-label^="${story.title}, "]`));
}

export function getVideoPositionMs(page: Page): Promise<number> {
  return page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime * 1000);
}

/** Opens `story` from any tab and waits until it plays. */
export async function playStory(page: Page, t: TFunction, story: Story) {
  await openStoriesTab(page, t);
  await getStoryCard(page, story).click();
  await expect.poll(() => getVideoPositionMs(page)).toBeGreaterThan(0);
}

/** Taps the padding of a sentence, because a tap on one of its words opens Word Sheet. */
export async function tapSentence(page: Page, story: Story, index: number) {
  await page
    .getByRole("button", { name: story.transcript[index]!.text, exact: true })
    .click({ position: { x: 4, y: 4 } });
}

export async function seekToEnd(page: Page, t: TFunction) {
  const timeline = page.getByRole("slider", { name: t("player.timeline") });
  const { width } = (await timeline.boundingBox())!;
  await timeline.click({ position: { x: width - 3, y: 15 } });
  await expect(page.getByText(t("stories.ended"))).toBeVisible();
}

export async function answerQuestion(page: Page, story: Story, index: number, isCorrect: boolean) {
  const { options, correctIndex } = story.quiz[index]!;
  const option = options[isCorrect ? correctIndex : (correctIndex + 1) % options.length];
  await page.getByRole("button", { name: option, exact: true }).click();
}

/** Answers every question but the second correctly, and opens the score. */
export async function completeQuiz(page: Page, t: TFunction, story: Story) {
  for (const index of story.quiz.keys()) {
    await answerQuestion(page, story, index, index !== 1);
    const isLast = index === story.quiz.length - 1;
    await page.getByRole("button", { name: t(isLast ? "quiz.showScore" : "quiz.next") }).click();
  }
}
