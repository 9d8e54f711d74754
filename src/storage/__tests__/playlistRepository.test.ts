import fc from "fast-check";

import { buildPlaylistClip, insertPlaylist } from "@/testing/savedFactories";
import { createTestDatabase } from "@/testing/sqlJsConnection";

import {
  addPlaylistItems,
  listPlaylistItems,
  movePlaylistItem,
  removePlaylistItem,
  restorePlaylistItem,
} from "../playlistItemRepository";
import { deletePlaylist, listPlaylists, movePlaylist } from "../playlistRepository";

it("creates one playlist when the same one is submitted twice at once", async () => {
  const database = await createTestDatabase();

  await Promise.all([
    insertPlaylist(database, "Talk", ["a"]),
    insertPlaylist(database, "Talk", ["a"]),
  ]);

  expect(await listPlaylists(database)).toMatchObject([{ name: "Talk", itemCount: 1 }]);
});

it("reorders playlists", async () => {
  const database = await createTestDatabase();
  await Promise.all(["A", "B", "C"].map((name) => insertPlaylist(database, name)));

  await movePlaylist(database, "C", 0);

  expect((await listPlaylists(database)).map(({ name }) => name)).toEqual(["C", "A", "B"]);
});

it("deletes a playlist's items with it", async () => {
  const database = await createTestDatabase();
  await insertPlaylist(database, "Talk", ["a", "b"]);

  await deletePlaylist(database, "Talk");

  expect(await listPlaylistItems(database, "Talk")).toEqual([]);
});

const editArbitrary = fc.record({
  kind: fc.constantFrom("add", "move", "remove", "removeAndUndo"),
  playlistId: fc.constantFrom("A", "B"),
  source: fc.nat(7),
  target: fc.nat(9),
});

it("keeps positions dense and loses no item through any sequence of edits", async () => {
  const property = fc.asyncProperty(
    fc.array(editArbitrary, { minLength: 5, maxLength: 25 }),
    async (edits) => {
      const database = await createTestDatabase();
      const expectedTerms = { A: ["0", "1", "2"], B: ["2", "3"] };
      await insertPlaylist(database, "A", expectedTerms.A);
      await insertPlaylist(database, "B", expectedTerms.B);

      for (const { kind, playlistId, source, target } of edits) {
        const terms = expectedTerms[playlistId];
        const item = (await listPlaylistItems(database, playlistId))[source % terms.length];
        if (kind === "add" || !item) {
          await addPlaylistItems(database, playlistId, [buildPlaylistClip(String(source))]);
          expectedTerms[playlistId] = [...new Set([...terms, String(source)])];
        } else if (kind === "move") {
          await movePlaylistItem(database, item, target);
          terms.splice(target, 0, ...terms.splice(item.position, 1));
        } else if (kind === "remove") {
          await removePlaylistItem(database, item);
          terms.splice(item.position, 1);
        } else {
          await removePlaylistItem(database, item);
          await restorePlaylistItem(database, item);
        }
      }

      for (const [playlistId, terms] of Object.entries(expectedTerms)) {
        expect(await listPlaylistItems(database, playlistId)).toMatchObject(
          terms.map((term, position) => ({ term, position })),
        );
      }
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 40 });
});
