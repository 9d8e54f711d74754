import { getButton, goBack } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { buildPlaylistSql, fetchFirstHits, openSaved } from "./support/saved";
import {
  getPlaybackEvents,
  recordPlaybackEvents,
  submitSearch,
  waitForPlayback,
} from "./support/search";

test("acceptance check 5: a word bookmarked in Word Sheet survives a restart", async ({
  app,
  page,
  t,
}) => {
  await app.open();
  await submitSearch(page, t, "thorough");
  await page.getByRole("button", { name: t("player.pause"), exact: true }).click();
  await page.getByTestId("subtitle").getByTestId("highlighted-term").first().click();
  const bookmarkSwitch = page
    .getByRole("dialog")
    .getByRole("switch", { name: t("saved.bookmark") });
  await bookmarkSwitch.click();
  await expect(bookmarkSwitch).toBeChecked();

  await app.restart();
  await openSaved(page, t, "bookmarks");

  await expect(
    page.getByRole("button", { name: t("saved.openClips", { term: "thorough" }) }),
  ).toContainText("θ");
});

test("acceptance check 6: a free user's second playlist opens Paywall", async ({
  app,
  page,
  t,
}) => {
  await app.open();
  await openSaved(page, t, "playlists");
  await page.getByRole("button", { name: t("saved.newPlaylist") }).click();
  await page.getByLabel(t("saved.playlistName")).fill("Audition");
  await page.getByRole("button", { name: t("saved.create") }).click();
  await expect(page.getByText("Audition")).toBeVisible();

  await page.getByRole("button", { name: t("saved.newPlaylist") }).click();

  await expect(page.getByText(t("paywall.reasons.playlists.title"))).toBeVisible();
});

test("acceptance check 7: Play All plays three clips in order with no taps", async ({
  app,
  page,
  t,
  request,
}) => {
  const hits = await fetchFirstHits(request, ["hello", "thorough", "schedule"]);
  const expectedUrls = hits.map((hit) => hit.clip.videoUrl);
  await recordPlaybackEvents(page);
  await app.open({ sql: buildPlaylistSql("Talk", hits) });
  await openSaved(page, t, "playlists");

  await page.getByRole("button", { name: t("saved.playAll") }).click();
  await waitForPlayback(page, expectedUrls[2]!);

  const playedUrls = (await getPlaybackEvents(page, "playing")).map(({ url }) => url);
  expect([...new Set(playedUrls)]).toEqual(expectedUrls);
});

test("a clip added from Clip Player appears in its playlist", async ({ app, page, t }) => {
  await app.open({ sql: buildPlaylistSql("Talk", []) });
  await submitSearch(page, t, "squirrel");
  await page.getByRole("button", { name: t("saved.addToPlaylist") }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Talk" }).click();
  await goBack(page, t);

  await openSaved(page, t, "playlists");

  await expect(
    page.getByRole("button", { name: `Talk, ${t("common.clipCount", { count: 1 })}` }),
  ).toBeVisible();
});

test("a clip dragged offline keeps its new position after a restart", async ({
  app,
  page,
  t,
  request,
}) => {
  const hits = await fetchFirstHits(request, ["hello", "thorough", "schedule"]);
  const handles = page.getByRole("button", { name: t("saved.reorder", { name: "" }) });
  async function openPlaylist() {
    await openSaved(page, t, "playlists");
    await page.getByRole("button", { name: "Talk" }).click();
  }
  await app.open({ sql: buildPlaylistSql("Talk", hits) });
  await app.goOffline();
  await openPlaylist();

  await handles.first().hover();
  const target = (await handles.last().boundingBox())!;
  await page.mouse.down();
  // The list enlarges the row once its drag has started, and then moves the other rows aside.
  await expect
    .poll(async () => (await handles.first().boundingBox())!.width)
    .toBeGreaterThan(target.width);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 12 });
  await expect.poll(async () => (await handles.last().boundingBox())!.y).toBeLessThan(target.y);
  await page.mouse.up();
  await expect(handles.last()).toHaveAccessibleName(/hello/i);
  // The list shows a move before it is saved. Loop shows only once saved, and writes are in order.
  const loopSwitch = page.getByRole("switch", { name: t("saved.loop") });
  await loopSwitch.click();
  await expect(loopSwitch).toBeChecked();
  await app.restart();
  await openPlaylist();

  await expect(handles.last()).toHaveAccessibleName(/hello/i);
});

test("a second playlist still plays after Pro has ended", async ({ app, page, t, request }) => {
  const hits = await fetchFirstHits(request, ["hello"]);
  const sql = [...buildPlaylistSql("Talk", []), ...buildPlaylistSql("Audition", hits, 1)];
  await recordPlaybackEvents(page);
  await app.open({ subscription: "active", sql });
  await expect(page.getByText(t("search.searchesLeft", { count: 1000 }))).toBeVisible();

  await app.setSubscription("expired");
  await expect(page.getByText(t("search.searchesLeft", { count: 10 }))).toBeVisible();
  await openSaved(page, t, "playlists");
  await getButton(page, t("saved.playAll")).click();

  await expect.poll(() => getPlaybackEvents(page, "playing")).not.toEqual([]);
});
