import { fireEvent, screen } from "@testing-library/react-native";

import type { Services } from "@/services/services";
import { listPlaylists } from "@/storage/playlistRepository";
import { FakeApi } from "@/testing/fakeApi";
import { installFakeTimers } from "@/testing/fakeTimers";
import { pressControl } from "@/testing/pressControl";
import { renderScreen } from "@/testing/renderScreen";
import { answerTermLookup } from "@/testing/termSummaryFactory";

import { RehearseScreen } from "../RehearseScreen";

const ROUTES = {
  "/common-words": { words: ["the", "is", "in"], guideTerms: [] },
  "/pronunciations": answerTermLookup,
};

installFakeTimers();

async function renderRehearsal(routes: FakeApi["routes"] = ROUTES, services?: Partial<Services>) {
  const api = new FakeApi({ ...routes });
  const rendered = await renderScreen(RehearseScreen, {
    isPro: true,
    services: { ...services, httpAdapter: api.adapter },
  });
  fireEvent.changeText(screen.getByLabelText("Your script"), "The schedule is in Ouagadougou.");
  await pressControl("Find the hard words");
  const countSearches = () => rendered.stores.usage.getState().getTodayUsage().searches;
  return { ...rendered, api, countSearches };
}

test("a double tap makes one lookup and uses one search", async () => {
  const { api, countSearches } = await renderRehearsal();
  fireEvent.press(screen.getByRole("button", { name: "Look up 2 words" }));
  await pressControl("Look up 2 words");
  expect(api.requests.filter(({ path }) => path === "/pronunciations")).toHaveLength(1);
  expect(countSearches()).toBe(1);
});

test("a failed lookup uses no search and keeps the picks", async () => {
  const { api, countSearches } = await renderRehearsal();
  delete api.routes["/pronunciations"];
  await pressControl("Look up 2 words");
  expect(screen.getByText(/no search was used/)).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
  expect(countSearches()).toBe(0);
});

test("a result opens its clip among those of the speaker's accent", async () => {
  const { navigations } = await renderRehearsal();
  await pressControl("Look up 2 words");
  await pressControl("Watch clips of schedule");
  expect(navigations).toMatchObject([
    { name: "ClipPlayer", params: { accent: "UK", clipId: "talk" } },
  ]);
});

test("the playlist holds the terms that have a clip", async () => {
  const { stores } = await renderRehearsal();
  await pressControl("Look up 2 words");
  await pressControl("Make a playlist");
  expect(await listPlaylists(stores.database)).toMatchObject([
    { name: "Rehearsal, Mar 1", itemCount: 1 },
  ]);
});

test("after one download, picking works offline", async () => {
  const { services } = await renderRehearsal();
  screen.unmount();
  await renderRehearsal({}, { keyValueStore: services.keyValueStore });
  expect(screen.getByRole("checkbox", { name: "Ouagadougou" })).toBeChecked();
});

test("an empty word list is an error and is not stored", async () => {
  const { services } = await renderRehearsal({ "/common-words": { words: [], guideTerms: [] } });
  expect(screen.getByText(/needs to download its list/)).toBeOnTheScreen();
  expect(await services.keyValueStore.getItem("commonWords.en")).toBeNull();
});
