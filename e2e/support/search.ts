import type { APIRequestContext, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { SearchPage } from "../../src/data/generated";
import { API_URL } from "./fixtures";

/** A hit starts 150 ms early, and a `playing` event can be late on a busy machine. */
export const MAX_START_ERROR_MS = 250;

export type PlaybackEvent = {
  type: "playing" | "pause" | "seeking";
  url: string;
  positionMs: number;
};

declare global {
  var playbackEvents: PlaybackEvent[];
}

/** Submits `term` on the Search tab. */
export async function submitSearch(page: Page, t: TFunction, term: string) {
  const field = page.getByRole("searchbox", { name: t("search.fieldLabel") });
  await field.fill(term);
  await field.press("Enter");
}

/** Returns the first page of results, as the app receives it. */
export async function fetchSearchPage(
  request: APIRequestContext,
  params: Record<string, string>,
): Promise<SearchPage> {
  const response = await request.get(`${API_URL}/search`, { params });
  return response.json();
}

/** Call before `app.open`. Records the events of every video element for `getPlaybackEvents`. */
export async function recordPlaybackEvents(page: Page) {
  await page.addInitScript(() => {
    globalThis.playbackEvents = [];
    for (const type of ["playing", "pause", "seeking"] as const) {
      // Media events do not bubble, so they are captured.
      document.addEventListener(
        type,
        ({ target }) => {
          const { src, currentTime } = target as HTMLVideoElement;
          playbackEvents.push({ type, url: src, positionMs: currentTime * 1000 });
        },
        true,
      );
    }
  });
}

export async function getPlaybackEvents(page: Page, type: PlaybackEvent["type"]) {
  const events = await page.evaluate(() => playbackEvents);
  return events.filter((event) => event.type === type);
}

/** Waits until the video at `url` has started, and returns its first `playing` event. */
export async function waitForPlayback(page: Page, url: string): Promise<PlaybackEvent> {
  const event = await page.waitForFunction(
    (expectedUrl) =>
      playbackEvents.find((event) => event.type === "playing" && event.url === expectedUrl),
    url,
  );
  return (await event.jsonValue()) as PlaybackEvent;
}

export function getPlayingUrls(page: Page): Promise<string[]> {
  return page
    .locator("video")
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.filter((video) => !video.paused).map((video) => video.src),
    );
}
