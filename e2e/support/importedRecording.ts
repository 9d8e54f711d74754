import execa from "execa";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { SERVER_DIRECTORY } from "../../dev/scripts/lib/environment";
import { getTestServerEnvironment } from "../../dev/scripts/lib/testApi";
import { test as appTest } from "./fixtures";

/** No sample has this word. */
export const IMPORTED_WORD = "xylophone";

const RECORDING_ID = "sparse-keyframes";
const DURATION_SECONDS = 12;
const WORD_DURATION_MS = 400;
const FIRST_WORD_START_MS = 400;
/** `IMPORTED_WORD` starts at 9.2 s. */
const WORDS =
  `${"we walk and we talk and we sing and we play ".repeat(2)}${IMPORTED_WORD} all day`.split(" ");

/** Writes a video whose only keyframe is its first frame, and its word-timed transcript. */
async function writeRecording(directory: string): Promise<void> {
  mkdirSync(directory, { recursive: true });
  const tokens = WORDS.map((text, index) => {
    const startMs = FIRST_WORD_START_MS + index * WORD_DURATION_MS;
    return { text, startMs, endMs: startMs + WORD_DURATION_MS };
  });
  const segment = {
    text: WORDS.join(" "),
    startMs: FIRST_WORD_START_MS,
    endMs: tokens.at(-1)!.endMs,
    tokens,
  };
  writeFileSync(
    path.join(directory, `${RECORDING_ID}.json`),
    JSON.stringify({ segments: [segment] }),
  );
  await execa("ffmpeg", [
    ...["-f", "lavfi", "-i", "testsrc=size=160x90:rate=10", "-f", "lavfi", "-i", "sine"],
    ...["-t", String(DURATION_SECONDS), "-g", "9999", "-pix_fmt", "yuv420p"],
    path.join(directory, `${RECORDING_ID}.mp4`),
  ]);
}

/** `importRecording` runs the real import command. Its recording is removed after the test. */
export const test = appTest.extend<{ importRecording: () => Promise<void> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  importRecording: async ({}, use, { outputDir }) => {
    const directory = path.join(outputDir, "recording");
    const options = { cwd: SERVER_DIRECTORY, env: await getTestServerEnvironment() };
    const runServerCommand = (...commandArguments: string[]) =>
      execa("python", ["manage.py", ...commandArguments], options);
    let isImported = false;
    await writeRecording(directory);
    await use(async () => {
      await runServerCommand("import_clips", directory, "--lang", "en", "--license", "CC0 1.0");
      isImported = true;
    });
    if (isImported) await runServerCommand("remove_recording", RECORDING_ID);
  },
});
