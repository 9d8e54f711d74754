import { FakeMediaBackend } from "../playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "../playback/playbackService";
import { RecordingSession } from "../recordingSession";
import { FakeRecorder } from "./fakeRecorder";

const LIMIT_MS = 8000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSession() {
  const recorder = new FakeRecorder();
  const backend = new FakeMediaBackend();
  const session = new RecordingSession(recorder, createPlaybackService(backend), LIMIT_MS);
  return { recorder, backend, session };
}

test("the audio session allows recording", async () => {
  const { backend, session } = createSession();
  await session.start();
  expect(backend.allowsRecording).toBe(true);
});

test("recording stops at the limit", async () => {
  const { recorder, session } = createSession();
  await session.start();
  await jest.advanceTimersByTimeAsync(LIMIT_MS);
  expect(recorder.isRecording).toBe(false);
  expect(session.store.getState().status).toBe("recorded");
});

test("a double tap starts one recording", async () => {
  const { recorder, session } = createSession();
  await Promise.all([session.start(), session.start()]);
  expect(recorder.requestPermission).toHaveBeenCalledTimes(1);
});

test("a new recording deletes the previous one", async () => {
  const { recorder, session } = createSession();
  await session.start();
  await session.stop();
  await session.start();
  expect(recorder.fileUrls).toEqual(["file:///cache/recording-2.m4a"]);
});

test("a busy microphone fails the recording", async () => {
  const { recorder, session } = createSession();
  recorder.isMicrophoneBusy = true;
  await session.start();
  expect(session.store.getState().status).toBe("failed");
});

test.each([0, 1, 2, 3, 4, 5])(
  "a discard after %i microtasks of the start leaves no open microphone and no file",
  async (microtaskCount) => {
    const { recorder, session } = createSession();
    const startPromise = session.start();
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
    await Promise.all([session.discard(), startPromise]);
    expect(recorder).toMatchObject({ isRecording: false, fileUrls: [] });
  },
);
