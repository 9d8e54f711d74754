import type { LaunchOptions } from "@playwright/test";
import which from "which";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.EARSHOT_CHROMIUM ??
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      "Not found on PATH: chromium. Install it, or set EARSHOT_CHROMIUM to its path.",
    );
  }
  return executablePath;
}

/** Launches the system's Chromium, because Playwright's own build may lack H.264 and AAC. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      // A phone app plays media without a user gesture.
      "--autoplay-policy=no-user-gesture-required",
      "--use-fake-device-for-media-stream",
    ],
  };
}
