import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { FakeApi, HttpFailure } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";

import { GuideEntryScreen } from "../GuideEntryScreen";
import { GuideScreen } from "../GuideScreen";
import { GuidesScreen } from "../GuidesScreen";
import { createEntry, createGuide } from "./guideFactory";

const QUERY_DELAY_MS = 50;
const GUIDE = createGuide([createEntry("cache"), createEntry("schedule", [{ accent: "UK" }])]);

installFakeTimers();

describe("GuidesScreen", () => {
  function renderTopics(topics: { topic: string; topicKey: string }[]) {
    const summaries = topics.map((topic) => ({ ...topic, id: "work", lang: "en", entryCount: 2 }));
    const api = new FakeApi({ "/guides": summaries });
    return renderScreen(GuidesScreen, { services: { httpAdapter: api.adapter } });
  }

  it("translates a known topic", async () => {
    await renderTopics([{ topic: "Authored", topicKey: "food" }]);
    expect(await screen.findByRole("button", { name: "Food, 2 words" })).toBeOnTheScreen();
  });

  it("keeps the authored title of an unknown topic", async () => {
    await renderTopics([{ topic: "At work", topicKey: "constructor" }]);
    expect(await screen.findByRole("button", { name: "At work, 2 words" })).toBeOnTheScreen();
  });

  it("explains a language without guides", async () => {
    await renderTopics([]);
    expect(await screen.findByText("No guides yet")).toBeOnTheScreen();
  });

  it("offers a retry when the server is unreachable", async () => {
    await renderScreen(GuidesScreen, { services: { httpAdapter: new FakeApi().adapter } });
    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });
});

describe("GuideScreen", () => {
  function renderGuide(response: unknown) {
    const api = new FakeApi({ "/guides/work": response });
    const services = { httpAdapter: api.adapter };
    return renderScreen(GuideScreen, { params: { guideId: "work" }, services, isPro: true });
  }

  it("plays every entry in order", async () => {
    const { navigations } = await renderGuide(GUIDE);
    fireEvent.press(await screen.findByRole("button", { name: "Play all" }));
    const items = [{ term: "cache" }, { term: "schedule" }];
    expect(navigations).toMatchObject([{ name: "ClipQueue", params: { title: "At work", items } }]);
  });

  it("drills every entry with the chosen options", async () => {
    const { navigations } = await renderGuide(GUIDE);
    fireEvent.press(await screen.findByRole("button", { name: "Drill" }));
    await advanceTime(QUERY_DELAY_MS);
    fireEvent.press(screen.getByRole("radio", { name: "3" }));
    await advanceTime(QUERY_DELAY_MS);
    fireEvent.press(screen.getByRole("button", { name: "Start drill" }));
    await advanceTime(QUERY_DELAY_MS);

    const params = { items: [{ term: "cache" }, { term: "schedule" }], drill: { repeatCount: 3 } };
    expect(navigations).toMatchObject([{ name: "ClipQueue", params }]);
  });

  it("says when the guide was removed", async () => {
    await renderGuide(() => {
      throw new HttpFailure(404);
    });
    expect(await screen.findByText("This is no longer here")).toBeOnTheScreen();
  });
});

describe("GuideEntryScreen", () => {
  async function renderEntry(term: string) {
    const backend = new FakeMediaBackend();
    const api = new FakeApi({ "/guides/work": GUIDE });
    const services = { httpAdapter: api.adapter, playback: createPlaybackService(backend) };
    const params = { guideId: "work", term };
    const { navigations } = await renderScreen(GuideEntryScreen, { params, services });
    // The guide loads first, and then the entry's bookmark.
    await advanceTime(QUERY_DELAY_MS);
    await advanceTime(QUERY_DELAY_MS);
    return { backend, navigations };
  }

  it("plays the audio of the tapped accent", async () => {
    const { backend } = await renderEntry("cache");
    fireEvent.press(await screen.findByRole("button", { name: "Play cache, British" }));
    const expectedUrl = GUIDE.entries[0]!.pronunciations[1]!.audioUrl;
    await waitFor(() => expect(backend.playingUrls).toEqual([expectedUrl]));
  });

  it("marks only the accent without a real speaker as synthetic", async () => {
    await renderEntry("schedule");
    expect(await screen.findAllByText("Synthetic voice")).toHaveLength(1);
    expect(screen.getByText("Native speaker")).toBeOnTheScreen();
  });

  it("opens a clip without metering a search", async () => {
    const { navigations } = await renderEntry("schedule");
    fireEvent.press(await screen.findByRole("button", { name: /^Talk c0/ }));
    expect(navigations).toEqual([
      { name: "ClipPlayer", params: { term: "schedule", lang: "en", accent: "UK", clipId: "c0" } },
    ]);
  });

  it("opens the Lab on the guide's pronunciation", async () => {
    const { navigations } = await renderEntry("cache");
    fireEvent.press(await screen.findByRole("button", { name: "Open Lab" }));
    expect(navigations).toMatchObject([
      { name: "Lab", params: { word: "cache", preferGuide: true } },
    ]);
  });

  it("steps to the next entry", async () => {
    await renderEntry("cache");
    fireEvent.press(await screen.findByRole("button", { name: "Next word" }));
    await advanceTime(QUERY_DELAY_MS);
    expect(await screen.findByText("A tip for schedule.")).toBeOnTheScreen();
  });

  it("says when the entry was removed", async () => {
    await renderEntry("missing");
    expect(await screen.findByText("This is no longer here")).toBeOnTheScreen();
  });
});
