import { act, fireEvent, screen } from "@testing-library/react-native";

import { addRecentSearch } from "@/storage/recentSearchRepository";
import { FakeApi } from "@/testing/fakeApi";
import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";

import { SearchScreen } from "../SearchScreen";

function submitText(text: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
  fireEvent(screen.getByRole("searchbox"), "submitEditing");
}

function createNavigation(term: string, accent?: string, lang = "en") {
  return { name: "ClipPlayer", params: { term, lang, accent, isMetered: true } };
}

installFakeTimers();

test("submitting opens a metered search in the chosen accent", async () => {
  const { navigations } = await renderScreen(SearchScreen);
  fireEvent.press(screen.getByRole("radio", { name: "UK" }));
  submitText("  would  you ");
  expect(navigations).toEqual([createNavigation("would you", "UK")]);
});

test("returning to an earlier default accent does not restore the chosen chip", async () => {
  const { stores } = await renderScreen(SearchScreen, { settings: { accent: "US" } });
  fireEvent.press(screen.getByRole("radio", { name: "UK" }));
  act(() => stores.settings.setState({ accent: "AU" }));
  act(() => stores.settings.setState({ accent: "US" }));
  expect(screen.getByRole("radio", { name: "US" })).toBeChecked();
});

test("another language has no accent", async () => {
  const { navigations } = await renderScreen(SearchScreen, {
    settings: { targetLang: "es", accent: "UK" },
  });
  submitText("año");
  expect(screen.queryByRole("radio")).toBeNull();
  expect(navigations).toEqual([createNavigation("año", undefined, "es")]);
});

test.each([
  ["?!", "Type a word, name or phrase first."],
  ["a".repeat(81), "That's too long. Keep it to 80 characters."],
])("the input %s is refused and kept", async (text, expectedMessage) => {
  const { navigations } = await renderScreen(SearchScreen);
  submitText(text);
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByRole("searchbox")).toHaveDisplayValue(text);
  expect(navigations).toEqual([]);
});

test("a completion searches for its word", async () => {
  const api = new FakeApi({ "/completions": { results: [{ word: "schedule", clipCount: 14 }] } });
  const { navigations } = await renderScreen(SearchScreen, {
    services: { httpAdapter: api.adapter },
  });
  fireEvent.changeText(screen.getByRole("searchbox"), "sch");
  fireEvent.press(await screen.findByRole("button", { name: "schedule, 14 clips" }));
  expect(navigations).toEqual([createNavigation("schedule")]);
});

test("a recent search keeps its accent", async () => {
  const { navigations } = await renderScreen(SearchScreen, {
    prepare: ({ database }) =>
      addRecentSearch(database, { term: "water", lang: "en", accent: "AU" }),
  });
  fireEvent.press(await screen.findByRole("button", { name: "water, AU" }));
  expect(navigations).toEqual([createNavigation("water", "AU")]);
});

test("a deep link searches once", async () => {
  const { navigations } = await renderScreen(SearchScreen, { params: { q: "AC/DC" } });
  expect(navigations).toEqual([createNavigation("AC/DC")]);
});

test("with no searches left Paywall opens and the text is kept", async () => {
  const { getCurrentRoute } = await renderScreen(SearchScreen, {
    async prepare({ usage }) {
      for (let count = 0; count < 10; count += 1) await usage.getState().recordSearch();
    },
  });
  submitText("water");
  expect(getCurrentRoute()?.name).toBe("Paywall");
  expect(screen.getByDisplayValue("water", { includeHiddenElements: true })).toBeTruthy();
});
