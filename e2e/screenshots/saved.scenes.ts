import { expect } from "../support/fixtures";
import { buildBookmarkSql, buildPlaylistSql, fetchFirstHits, openSaved } from "../support/saved";
import { defineScene } from "../support/scene";

const BOOKMARKS_SQL = [
  buildBookmarkSql("squirrel", "ˈskwɝ.əl"),
  buildBookmarkSql("Worcestershire", "ˈwʊs.tə.ʃə"),
  buildBookmarkSql("schedule", "ˈʃed.juːl"),
  buildBookmarkSql("thorough", "ˈθʌr.ə"),
];
const PLAYLIST_TERMS = ["schedule", "thorough", "water", "hello"];

defineScene("saved-empty", async ({ app, page, t }) => {
  await app.open();
  await openSaved(page, t, "bookmarks");
  await expect(page.getByText(t("saved.emptyMessage"))).toBeVisible();
});

defineScene("saved-bookmarks", async ({ app, page, t }) => {
  await app.open({ sql: BOOKMARKS_SQL });
  await openSaved(page, t, "bookmarks");
  await page.getByRole("button", { name: t("saved.remove", { term: "squirrel" }) }).click();
  await expect(page.getByRole("button", { name: t("common.undo") })).toBeVisible();
});

defineScene("saved-review", async ({ app, page, t }) => {
  await app.open({ sql: BOOKMARKS_SQL.slice(2) });
  await openSaved(page, t, "bookmarks");
  await page.getByRole("button", { name: t("saved.review") }).click();
  await page.getByRole("button", { name: t("flashcards.reveal") }).click();
});

defineScene("saved-review-result", async ({ app, page, t }) => {
  await app.open({ sql: BOOKMARKS_SQL.slice(2) });
  await openSaved(page, t, "bookmarks");
  await page.getByRole("button", { name: t("saved.review") }).click();
  for (const answer of ["missed", "knew", "knew"] as const) {
    await page.getByRole("button", { name: t("flashcards.reveal") }).click();
    await page.getByRole("button", { name: t(`flashcards.${answer}`), exact: true }).click();
  }
});

defineScene("saved-playlists", async ({ app, page, t }) => {
  const hits = await fetchFirstHits(page.request, PLAYLIST_TERMS);
  await app.open({
    sql: [...buildPlaylistSql("Friday talk", hits), ...buildPlaylistSql("Audition", [], 1)],
  });
  await openSaved(page, t, "playlists");
  await expect(page.getByText("thorough")).toBeVisible();
});

defineScene("saved-new-playlist", async ({ app, page, t }) => {
  await app.open();
  await openSaved(page, t, "playlists");
  await page.getByRole("button", { name: t("saved.newPlaylist") }).click();
  await page.getByRole("button", { name: t("saved.create") }).click();
});

defineScene("playlist", async ({ app, page, t }) => {
  await app.open({
    sql: buildPlaylistSql("Friday talk", await fetchFirstHits(page.request, PLAYLIST_TERMS)),
  });
  await openSaved(page, t, "playlists");
  await page.getByRole("button", { name: "Friday talk" }).click();
});

defineScene("playlist-empty", async ({ app, page, t }) => {
  await app.open({ sql: buildPlaylistSql("Audition", []) });
  await openSaved(page, t, "playlists");
  await page.getByRole("button", { name: "Audition" }).click();
});

defineScene("playlist-delete", async ({ app, page, t }) => {
  await app.open({ sql: buildPlaylistSql("Audition", []) });
  await openSaved(page, t, "playlists");
  await page.getByRole("button", { name: "Audition" }).click();
  await page.getByRole("button", { name: t("saved.deletePlaylist") }).click();
  await expect(page.getByText(t("saved.deleteMessage"))).toBeVisible();
});
