import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { FakeApi } from "@/testing/fakeApi";
import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";

import { DictionaryScreen } from "../DictionaryScreen";

installFakeTimers();

const PAGE_SIZE = 2;

function renderDictionary(words: string[]) {
  const filterWords = (letter: string) => words.filter((word) => word[0] === letter.toLowerCase());
  const api = new FakeApi({
    "/dictionary": ({ letter, page }: any) => ({
      count: filterWords(letter).length,
      next: page * PAGE_SIZE < filterWords(letter).length ? "http://127.0.0.1:0/next" : null,
      previous: null,
      letters: [..."ABC"].map((entry) => ({ letter: entry, wordCount: filterWords(entry).length })),
      results: filterWords(letter)
        .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
        .map((word) => ({ word, clipCount: 1 })),
    }),
  });
  return renderScreen(DictionaryScreen, { services: { httpAdapter: api.adapter } });
}

it("starts at the first letter that has words", async () => {
  await renderDictionary(["bread", "cat"]);
  expect(await screen.findByText("bread")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "A" })).toBeDisabled();
});

it("lists the words of a tapped letter", async () => {
  await renderDictionary(["apple", "cat"]);
  fireEvent.press(await screen.findByRole("radio", { name: "C" }));
  expect(await screen.findByText("cat")).toBeOnTheScreen();
  expect(screen.queryByText("apple")).toBeNull();
});

it("loads the next page at the end of the list", async () => {
  await renderDictionary(["able", "act", "apple"]);
  await screen.findByText("able");
  await act(async () => screen.UNSAFE_getByType(FlashList as any).props.onEndReached());
  expect(await screen.findByText("apple")).toBeOnTheScreen();
});

it("opens a word's clips without metering a search", async () => {
  const { navigations } = await renderDictionary(["apple"]);
  fireEvent.press(await screen.findByRole("button", { name: "apple, 1 clip" }));
  expect(navigations).toEqual([{ name: "ClipPlayer", params: { term: "apple", lang: "en" } }]);
});

it("explains an empty catalog", async () => {
  await renderDictionary([]);
  expect(await screen.findByText("No words yet")).toBeOnTheScreen();
});

it("offers a retry when the server is unreachable", async () => {
  await renderScreen(DictionaryScreen, { services: { httpAdapter: new FakeApi().adapter } });
  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
