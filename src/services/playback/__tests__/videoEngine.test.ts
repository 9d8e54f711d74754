import { Platform } from "react-native";

import { createVideoEngine } from "../videoEngine";

afterEach(() => jest.restoreAllMocks());

function createNativePlayer() {
  createVideoEngine(
    { kind: "video", url: "clip.mp4", startMs: 9050 },
    {
      onReady: jest.fn(),
      onBuffering: jest.fn(),
      onPlayingChange: jest.fn(),
      onProgress: jest.fn(),
      onEnd: jest.fn(),
      onError: jest.fn(),
    },
  );
  return jest.requireMock("expo-video").videoPlayers.at(-1);
}

test("a video seeks before it has loaded", () => {
  expect(createNativePlayer()).toMatchObject({ status: "loading", currentTime: 9.05 });
});

test.each([
  ["android", true],
  ["ios", false],
] as const)("on %s, useCaching is %s", (platform, useCaching) => {
  jest.replaceProperty(Platform, "OS", platform);
  expect(createNativePlayer().source).toEqual({ uri: "clip.mp4", useCaching });
});
