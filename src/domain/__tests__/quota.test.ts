import {
  decidePlaylistCreation,
  decideProTool,
  decideSearch,
  decideStory,
  getSearchesLeft,
} from "../quota";

const FREE = false;
const PRO = true;

function createUsage(searches = 0, storiesOpened: string[] = []) {
  return { searches, storiesOpened };
}

describe("searches", () => {
  it("allows a free user's tenth search", () => {
    expect(decideSearch(FREE, createUsage(9))).toEqual({ outcome: "allowed" });
  });

  it("opens Paywall for a free user's eleventh search", () => {
    expect(decideSearch(FREE, createUsage(10))).toEqual({ outcome: "paywall", reason: "searches" });
  });

  it("allows a subscriber's thousandth search", () => {
    expect(decideSearch(PRO, createUsage(999))).toEqual({ outcome: "allowed" });
  });

  it("shows no Paywall to a subscriber who has used every search", () => {
    expect(decideSearch(PRO, createUsage(1000))).toEqual({ outcome: "exhausted" });
  });

  it("reports zero searches left when Pro ends after heavy use", () => {
    expect(getSearchesLeft(FREE, createUsage(40))).toBe(0);
  });
});

describe("stories", () => {
  it("opens Paywall for a free user's second story", () => {
    expect(decideStory(FREE, createUsage(0, ["a"]), "b")).toEqual({
      outcome: "paywall",
      reason: "stories",
    });
  });

  it("lets a free user reopen the day's story", () => {
    expect(decideStory(FREE, createUsage(0, ["a"]), "a")).toEqual({ outcome: "allowed" });
  });

  it("does not limit a subscriber", () => {
    expect(decideStory(PRO, createUsage(0, ["a", "b"]), "c")).toEqual({ outcome: "allowed" });
  });
});

it.each([
  [FREE, 0, "allowed"],
  [FREE, 1, "paywall"],
  [PRO, 50, "allowed"],
])(
  "decides a new playlist with isPro=%s and %i playlists: %s",
  (isPro, playlistCount, expected) => {
    expect(decidePlaylistCreation(isPro, playlistCount).outcome).toBe(expected);
  },
);

it("names the locked tool as Paywall's reason", () => {
  expect(decideProTool(FREE, "lab")).toEqual({ outcome: "paywall", reason: "lab" });
});
