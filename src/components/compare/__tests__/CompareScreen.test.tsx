import { act, screen } from "@testing-library/react-native";

import { FakeRecorder } from "@/services/__tests__/fakeRecorder";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { createClip, createHit } from "@/testing/clipFactory";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { pressControl } from "@/testing/pressControl";
import { renderScreen } from "@/testing/renderScreen";

import { CompareScreen } from "../CompareScreen";

const HIT = createHit(createClip("talk"));
const SPEAKER_DURATION_MS = HIT.endMs - HIT.startMs + 30;
const RECORDING_URL = "file:///cache/recording-1.m4a";

installFakeTimers();

async function renderComparison(isPro = true) {
  const recorder = new FakeRecorder();
  const backend = new FakeMediaBackend();
  const rendered = await renderScreen(CompareScreen, {
    isPro,
    params: { word: "schedule", lang: "en", bestHit: HIT },
    services: { recorder, playback: createPlaybackService(backend) },
  });
  return { ...rendered, recorder, backend };
}

async function recordVoice() {
  await pressControl("Record");
  await advanceTime(200);
  await pressControl("Stop and compare");
}

test("the speaker and then the recording play at the chosen speed", async () => {
  const { backend } = await renderComparison();
  await pressControl(/^Speed/);
  await recordVoice();
  expect(backend.getEngine(HIT.clip.videoUrl)).toMatchObject({ isPlaying: true, rate: 0.75 });
  await advanceTime(SPEAKER_DURATION_MS / 0.75 + 10);
  expect(backend.getEngine(RECORDING_URL)).toMatchObject({ isPlaying: true, rate: 0.75 });
});

test("a retry during the speaker plays nothing into the new recording", async () => {
  const { backend } = await renderComparison();
  await recordVoice();
  await pressControl("Try again");
  await advanceTime(SPEAKER_DURATION_MS);
  expect(backend.playingUrls).toEqual([]);
});

test("a refusal offers the system settings", async () => {
  const { recorder } = await renderComparison();
  recorder.isPermitted = false;
  await pressControl("Record");
  await pressControl("Open Settings");
  expect(recorder.openSettings).toHaveBeenCalled();
});

test("a silent recording is reported", async () => {
  const { recorder } = await renderComparison();
  recorder.levelDb = -160;
  await recordVoice();
  expect(screen.getByText(/We couldn't hear you/)).toBeOnTheScreen();
});

test("leaving while recording releases the microphone and deletes the file", async () => {
  const { recorder } = await renderComparison();
  await pressControl("Record");
  await act(async () => screen.unmount());
  expect(recorder).toMatchObject({ isRecording: false, fileUrls: [] });
});

test("a free user gets Paywall instead of the permission prompt", async () => {
  const { recorder, getCurrentRoute } = await renderComparison(false);
  await pressControl("Record");
  expect(getCurrentRoute()).toMatchObject({ name: "Paywall", params: { reason: "practice" } });
  expect(recorder.requestPermission).not.toHaveBeenCalled();
});
