import execa from "execa";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { DEV_DIRECTORY, EXPO_ENVIRONMENT } from "./environment";
import { listFiles } from "./files";

export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");
const FINGERPRINT_PATH = path.join(WEB_EXPORT_DIRECTORY, ".fingerprint");

const INPUT_PATHS = [
  "app.json",
  "assets",
  "babel.config.js",
  "dev/app",
  "dev/app.config.js",
  "dev/index.ts",
  "dev/metro.config.js",
  "package-lock.json",
  "src",
];

function computeFingerprint(): string {
  const hash = createHash("sha256");
  for (const file of listFiles(INPUT_PATHS).filter((name) => !name.includes("__tests__"))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Exports the dev entry for the browser, unless the existing export is current. */
export async function updateWebExport(): Promise<void> {
  const fingerprint = computeFingerprint();
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, "utf8") === fingerprint) {
    return;
  }
  console.log("Exporting the app for the browser...");
  // Without minification the export is faster and its stack traces are readable.
  await execa("expo", ["export", "--platform", "web", "--no-minify"], {
    cwd: DEV_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
  });
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}
