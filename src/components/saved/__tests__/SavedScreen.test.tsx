import { act, fireEvent, screen } from "@testing-library/react-native";

import { addBookmark } from "@/storage/bookmarkRepository";
import { listPlaylists } from "@/storage/playlistRepository";
import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { buildBookmark } from "@/testing/savedFactories";

import { SavedScreen } from "../SavedScreen";

installFakeTimers();

function renderWithBookmarks() {
  return renderScreen(SavedScreen, {
    async prepare({ database }) {
      await addBookmark(database, buildBookmark("water"));
      await addBookmark(database, buildBookmark("agua", { lang: "es" }));
    },
  });
}

async function openNewPlaylistDialog() {
  const rendered = await renderScreen(SavedScreen);
  fireEvent.press(screen.getByRole("radio", { name: "Playlists" }));
  fireEvent.press(await screen.findByRole("button", { name: "New playlist" }));
  return rendered;
}

it("says how to start when nothing is saved", async () => {
  await renderScreen(SavedScreen);

  expect(await screen.findByText("Bookmark a word or add a clip to start.")).toBeOnTheScreen();
});

it("lists only the target language's bookmarks", async () => {
  await renderWithBookmarks();

  await screen.findByText("water");

  expect(screen.queryByText("agua")).toBeNull();
});

it("opens a bookmark's Lab in the default accent", async () => {
  const { navigations } = await renderScreen(SavedScreen, {
    settings: { accent: "UK" },
    prepare: ({ database }) => addBookmark(database, buildBookmark("water")),
  });

  fireEvent.press(await screen.findByRole("button", { name: "Open water in the Lab" }));

  expect(navigations).toEqual([
    { name: "Lab", params: { word: "water", lang: "en", accent: "UK" } },
  ]);
});

it("brings a removed bookmark back on Undo", async () => {
  await renderWithBookmarks();
  fireEvent.press(await screen.findByRole("button", { name: "Remove water" }));
  await screen.findByText("No bookmarks yet");

  fireEvent.press(await screen.findByRole("button", { name: "Undo" }));

  expect(await screen.findByText("water")).toBeOnTheScreen();
});

it("refuses a playlist with no name", async () => {
  await openNewPlaylistDialog();

  fireEvent.press(screen.getByRole("button", { name: "Create" }));

  expect(await screen.findByText("Give the playlist a name.")).toBeOnTheScreen();
});

it("creates one playlist on a double tap", async () => {
  const { stores } = await openNewPlaylistDialog();
  fireEvent.changeText(screen.getByLabelText("Playlist name"), "Talk");
  const createButton = screen.getByRole("button", { name: "Create" });

  await act(async () => {
    fireEvent.press(createButton);
    fireEvent.press(createButton);
  });
  await screen.findByText("Talk");

  expect(await listPlaylists(stores.database)).toHaveLength(1);
});

it("keeps the typed name when the save fails", async () => {
  const { stores } = await openNewPlaylistDialog();
  await stores.database.runStatement("PRAGMA query_only = ON");
  fireEvent.changeText(screen.getByLabelText("Playlist name"), "Talk");

  fireEvent.press(screen.getByRole("button", { name: "Create" }));
  await screen.findByRole("alert", { name: /wasn't saved/ });

  expect(screen.getByDisplayValue("Talk")).toBeOnTheScreen();
});
