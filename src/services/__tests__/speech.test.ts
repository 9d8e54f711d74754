import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";

import { createPhoneSpeech } from "../speech";

jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: async () =>
    [
      ["en-us-x-sfg-local", "en-US"],
      ["en-gb-x-gba-network", "en-GB"],
      ["en-gb-x-gba-local", "en-GB"],
    ].map(([name, language]) => ({ identifier: name, name, language })),
  speak: jest.fn((_, { onDone }) => onDone()),
  stop: jest.fn(),
}));

const BRITISH = { locale: "en-GB", rate: 1 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "android");
});

test("Android speaks with an offline voice of the requested accent", async () => {
  await createPhoneSpeech().speak("water", BRITISH);
  expect(ExpoSpeech.speak).toHaveBeenCalledWith(
    "water",
    expect.objectContaining({ voice: "en-gb-x-gba-local" }),
  );
});

test("a stop during the voice lookup cancels the utterance", async () => {
  const speech = createPhoneSpeech();
  const utterance = speech.speak("water", BRITISH);
  speech.stop();
  await utterance;
  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});
