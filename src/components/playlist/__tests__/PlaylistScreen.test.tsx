import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { insertPlaylist } from "@/testing/savedFactories";

import { PlaylistScreen } from "../PlaylistScreen";

installFakeTimers();

function renderPlaylist() {
  return renderScreen(PlaylistScreen, {
    params: { playlistId: "Talk" },
    prepare: ({ database }) => insertPlaylist(database, "Talk", ["niche", "epitome"]),
  });
}

it("reorders a clip through a screen reader's action", async () => {
  await renderPlaylist();

  fireEvent(await screen.findByRole("button", { name: "Reorder epitome" }), "accessibilityAction", {
    nativeEvent: { actionName: "moveUp" },
  });

  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Reorder epitome" })).toHaveAccessibilityValue({
      text: "1 of 2",
    }),
  );
});

it("renames the playlist", async () => {
  await renderPlaylist();
  fireEvent.press(await screen.findByRole("button", { name: "Rename playlist" }));
  fireEvent.changeText(screen.getByLabelText("Playlist name"), "  Friday  talk ");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByRole("heading", { name: "Friday talk" })).toBeOnTheScreen();
});

it("plays in a loop once Loop is on", async () => {
  const { navigations } = await renderPlaylist();
  fireEvent.press(await screen.findByRole("switch", { name: "Loop" }));
  await screen.findByRole("switch", { name: "Loop", checked: true });

  fireEvent.press(screen.getByRole("button", { name: "Play all" }));

  expect(navigations).toMatchObject([{ name: "ClipQueue", params: { isLooping: true } }]);
});
