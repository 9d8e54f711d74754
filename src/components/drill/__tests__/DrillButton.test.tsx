import { screen } from "@testing-library/react-native";

import { BookmarkDrillButton } from "@/components/saved/BookmarkDrillButton";
import { addBookmark } from "@/storage/bookmarkRepository";
import { FakeApi } from "@/testing/fakeApi";
import { installFakeTimers } from "@/testing/fakeTimers";
import { pressControl } from "@/testing/pressControl";
import { renderScreen } from "@/testing/renderScreen";
import { buildBookmark } from "@/testing/savedFactories";
import { answerTermLookup } from "@/testing/termSummaryFactory";

installFakeTimers();

async function openBookmarkDrill(words: string[], routes: FakeApi["routes"]) {
  const api = new FakeApi(routes);
  const rendered = await renderScreen(
    () => <BookmarkDrillButton lang="en" bookmarkCount={words.length} />,
    {
      isPro: true,
      services: { httpAdapter: api.adapter },
      prepare: ({ database }) =>
        Promise.all(words.map((word) => addBookmark(database, buildBookmark(word)))),
    },
  );
  await pressControl("Drill");
  return { ...rendered, api };
}

test("the drill starts with the chosen options and a source for each word", async () => {
  const routes = { "/pronunciations": answerTermLookup };
  const { navigations } = await openBookmarkDrill(["Niamh", "schedule"], routes);
  for (const name of ["Whole sentence", "5", "Long"]) await pressControl(name, "radio");
  await pressControl("Start drill");
  expect(navigations).toMatchObject([
    {
      name: "ClipQueue",
      params: {
        drill: { unit: "sentence", repeatCount: 5, gapRatio: 2.5, isShuffled: false },
        items: [{ clipId: "talk" }, { term: "Niamh", locale: "en-US" }],
      },
    },
  ]);
});

test("many bookmarks need one lookup of the newest 100", async () => {
  const words = Array.from({ length: 300 }, (_, index) => `word${index}`);
  const { api } = await openBookmarkDrill(words, { "/pronunciations": answerTermLookup });
  await pressControl("Start drill");
  expect(api.requests.map(({ params }) => params.terms)).toEqual([words.slice(-100).reverse()]);
});

test("a failed lookup keeps the sheet open with a message", async () => {
  await openBookmarkDrill(["schedule"], {});
  await pressControl("Start drill");
  expect(screen.getByText(/Your words didn't load/)).toBeOnTheScreen();
});
