import execa from "execa";
import { readFileSync } from "node:fs";
import path from "node:path";

import { ARTIFACTS_DIRECTORY, EXPO_ENVIRONMENT, REPOSITORY_ROOT } from "./environment";

export const PLATFORMS = ["ios", "android"] as const;
export const BUNDLES_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "bundles");

/** Paths are relative to BUNDLES_DIRECTORY. */
type PlatformFiles = { bundle: string; assets: { path: string; ext: string }[] };
type FilesByPlatform = Record<(typeof PLATFORMS)[number], PlatformFiles>;
export type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(BUNDLES_DIRECTORY, fileName), "utf8"));
}

export function readSourceMap({ bundle }: PlatformFiles): SourceMap {
  return readExportedJson(`${bundle}.map`);
}

export async function exportReleaseBundles(): Promise<FilesByPlatform> {
  // Hermes ships no compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
  await execa(
    "expo",
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...["--output-dir", BUNDLES_DIRECTORY, "--source-maps", "external"],
      ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
    ],
    { cwd: REPOSITORY_ROOT, env: EXPO_ENVIRONMENT, preferLocal: true },
  );

  return readExportedJson<{ fileMetadata: FilesByPlatform }>("metadata.json").fileMetadata;
}
