import { openDatabase } from "@/storage/openDatabase";
import { createAudiobookFixture } from "@/testing/audiobookFactory";

import { createAudiobookServices } from "../audiobookServices";

export type Fixture = ReturnType<typeof createAudiobookFixture>;

export async function advanceTimers(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app's audiobook services. A second launch on one fixture is a restart. */
export async function launchAudiobooks(fixture = createAudiobookFixture(), limitBytes?: number) {
  const { book, chapters, services } = fixture;
  const database = await openDatabase(await services.openSqlConnection());
  const audiobooks = createAudiobookServices(services, database, limitBytes);
  audiobooks.start();
  await advanceTimers();

  const getChapter = (index: number) => chapters[index - 1]!;
  return {
    ...fixture,
    ...audiobooks,
    fixture,
    database,
    player: audiobooks.session.player,
    getChapter,
    getStates: () => chapters.map(({ id }) => audiobooks.cache.getState(id)),
    async play(index: number) {
      fixture.clock.advanceHours(0.001);
      await audiobooks.session.play(book, getChapter(index));
      await advanceTimers();
    },
  };
}
