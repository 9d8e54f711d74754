import { screen } from "@testing-library/react-native";

import { BookScreen } from "@/components/book/BookScreen";
import { MiniPlayer } from "@/components/chapter/MiniPlayer";
import { CacheSection } from "@/components/settings/CacheSection";
import { createAudiobookFixture } from "@/testing/audiobookFactory";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { pressControl } from "@/testing/pressControl";
import { renderScreen } from "@/testing/renderScreen";

import { LibraryScreen } from "../LibraryScreen";

installFakeTimers();

function LibraryWithStorage() {
  return (
    <>
      <LibraryScreen />
      <CacheSection />
      <MiniPlayer />
    </>
  );
}

async function renderLibrary(fixture = createAudiobookFixture()) {
  await renderScreen(LibraryWithStorage, { services: fixture.services });
  await advanceTime(50);
  return fixture;
}

test("a book that was listed once is listed offline after a restart", async () => {
  const fixture = await renderLibrary();
  screen.unmount();
  fixture.goOffline();
  await renderLibrary(fixture);
  expect(screen.getByRole("button", { name: /^Emma, Jane Austen, UK voice/ })).toBeOnTheScreen();
});

test("a first launch offline offers Retry", async () => {
  const fixture = createAudiobookFixture();
  fixture.goOffline();
  await renderLibrary(fixture);
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("the mini player pauses the chapter that the continue card started", async () => {
  const { backend } = await renderLibrary();
  await pressControl("Start listening, Emma, 1. Part 1");
  expect(backend.playingUrls).toHaveLength(1);
  await pressControl("Pause");
  expect(backend.playingUrls).toEqual([]);
});

test("Clear cache empties the storage and keeps the progress", async () => {
  await renderLibrary();
  await pressControl(/^Start listening/);
  await advanceTime(9000);
  await pressControl("Stop and close the player");
  expect(screen.getByText("0.3 of 500 MB")).toBeOnTheScreen();
  await pressControl("Clear cache");
  await pressControl("Remove");
  expect(screen.getByText("0 of 500 MB")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Emma.*heard$/ })).toBeOnTheScreen();
});

test("a chapter's row shows its download's progress, then its cached size", async () => {
  const { chapters, fileStore, services } = createAudiobookFixture();
  fileStore.faults.set(chapters[1]!.audioUrl, "stall");
  await renderScreen(BookScreen, { services, params: { bookId: "emma" } });
  await advanceTime(50);
  await pressControl("Download Part 2, 0.1 MB");
  expect(screen.getByText("50%")).toBeOnTheScreen();
  fileStore.resumeDownload(chapters[1]!.audioUrl);
  await advanceTime(50);
  expect(
    screen.getByRole("button", { name: /^Part 2 is on this phone, 0.1 MB/ }),
  ).toBeOnTheScreen();
});
