import type { Request } from "@playwright/test";

import { goBack } from "./support/controls";
import { API_URL, expect, test } from "./support/fixtures";
import { openPaywall } from "./support/saved";
import { submitSearch } from "./support/search";

/** What Chromium itself sends. None of these differs between two installs. */
const STANDARD_HEADER_PATTERN =
  /^(accept.*|cache-control|connection|content-.*|host|if-.*|origin|pragma|range|referer|sec-.*|upgrade-insecure-requests|user-agent)$/;
const CONTENT_PARAMETERS = [
  "q",
  "lang",
  "accent",
  "page",
  "date",
  "context",
  "ids",
  "level",
  "letter",
  "preferGuide",
];

test("a whole visit sends no identifier and contacts only the API", async ({
  app,
  page,
  t,
  baseURL,
}) => {
  const requests: Request[] = [];
  const headerNames = new Set<string>();
  const socketUrls: string[] = [];
  page.on("request", (request) => requests.push(request));
  page.on("response", async (response) => {
    const headers = await response
      .request()
      .allHeaders()
      .catch(() => ({}));
    Object.keys(headers).forEach((name) => headerNames.add(name));
  });
  page.on("websocket", (socket) => socketUrls.push(socket.url()));

  await app.open();
  await openPaywall(page, t);
  await page.getByRole("button", { name: t("paywall.startTrial", { count: 3 }) }).click();
  await expect(page.getByText(t("settings.trialPlan"))).toBeVisible();
  await goBack(page, t);
  await submitSearch(page, t, "water");
  await page.getByRole("switch", { name: t("saved.bookmark") }).click();
  await page.getByRole("button", { name: t("player.nextClip") }).click();
  await goBack(page, t);
  for (const tab of ["stories", "library", "guides", "saved"] as const) {
    await page.getByRole("tab", { name: t(`common.tabs.${tab}`) }).click();
  }

  // baseURL serves the app's own bundle, which a phone has on disk.
  const urls = [...requests.map((request) => request.url()), ...socketUrls]
    .map((url) => new URL(url))
    .filter(({ host }) => host !== "" && host !== new URL(baseURL!).host);
  expect(new Set(urls.map(({ host }) => host))).toEqual(new Set([new URL(API_URL).host]));
  expect(CONTENT_PARAMETERS).toEqual(
    expect.arrayContaining(urls.flatMap((url) => [...url.searchParams.keys()])),
  );
  expect([...headerNames].filter((name) => !STANDARD_HEADER_PATTERN.test(name))).toEqual([]);
  expect(requests.filter((request) => request.postData() !== null)).toEqual([]);
});
