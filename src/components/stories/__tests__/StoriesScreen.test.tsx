import { fireEvent, screen } from "@testing-library/react-native";

import { FakeApi } from "@/testing/fakeApi";
import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { createStory } from "@/testing/storyFactory";

import { StoriesScreen } from "../StoriesScreen";

const STORIES = [createStory("a"), createStory("b", { level: "B1", readingEase: 64 })];

installFakeTimers();

function renderStories(options: Parameters<typeof renderScreen>[1] = {}) {
  const api = new FakeApi({ "/stories": STORIES });
  return renderScreen(StoriesScreen, { services: { httpAdapter: api.adapter }, ...options });
}

test("a card names the level, duration, tempo and reading ease", async () => {
  await renderStories();
  const name = "Story b, B1, 0:05 · 150 WPM, Standard · 64";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("the level filter hides the other levels", async () => {
  await renderStories();
  await screen.findByRole("button", { name: /^Story a,/ });
  fireEvent.press(screen.getByRole("radio", { name: "B1" }));
  expect(await screen.findByRole("button", { name: /^Story b,/ })).toBeOnTheScreen();
  expect(screen.queryByText("Story a")).toBeNull();
});

test("a level without stories offers the other levels", async () => {
  await renderStories();
  fireEvent.press(screen.getByRole("radio", { name: "B2" }));
  fireEvent.press(await screen.findByRole("button", { name: "Show all levels" }));
  expect(await screen.findByRole("button", { name: /^Story a,/ })).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])("with isPro %s, opening one story locks %d other", async (isPro, lockedCount) => {
  await renderStories({ isPro, prepare: ({ usage }) => usage.getState().recordStoryOpened("a") });
  await screen.findByRole("button", { name: /^Story b,/ });
  expect(screen.queryAllByRole("button", { name: /Locked$/ })).toHaveLength(lockedCount);
});
