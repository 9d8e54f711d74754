import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Button } from "react-native";

import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import type { MediaSource } from "@/services/playback/mediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";

import { usePreloadingPlayer } from "../usePreloadingPlayer";

installFakeTimers();

function createSource(index: number): MediaSource {
  return { kind: "video", url: `${index}.mp4` };
}

function SequenceScreen() {
  const [index, setIndex] = useState(0);
  usePreloadingPlayer(index, createSource(index), createSource(index + 1));
  return <Button title="Next" onPress={() => setIndex(index + 1)} />;
}

test("the previous video is released while the current one loads", async () => {
  const backend = new FakeMediaBackend();
  await renderScreen(SequenceScreen, { services: { playback: createPlaybackService(backend) } });
  await advanceTime(0);
  fireEvent.press(screen.getByRole("button", { name: "Next" }));
  await advanceTime(0);
  expect(backend.getEngine("0.mp4").isReleased).toBe(true);
});
