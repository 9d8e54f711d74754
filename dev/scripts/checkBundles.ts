// Compiles the iOS and Android release bundles, and checks that no file of dev/ is in them.

import execa from "execa";
import { readFileSync } from "node:fs";
import path from "node:path";

import { ARTIFACTS_DIRECTORY, EXPO_ENVIRONMENT, REPOSITORY_ROOT } from "./lib/environment";
import { runScript, ScriptError } from "./lib/runScript";

const PLATFORMS = ["ios", "android"] as const;
const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "bundles");
const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|e2e|jest|src\/testing)\/|^\/src\/.*__tests__/;

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));
}

runScript(async () => {
  // Hermes ships no compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
  await execa(
    "expo",
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...["--output-dir", OUTPUT_DIRECTORY, "--source-maps", "external"],
      ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
    ],
    { cwd: REPOSITORY_ROOT, env: EXPO_ENVIRONMENT, preferLocal: true },
  );

  const { fileMetadata } = readExportedJson<ExportMetadata>("metadata.json");
  for (const platform of PLATFORMS) {
    const sourceMapName = `${fileMetadata[platform].bundle}.map`;
    const { sources } = readExportedJson<{ sources: string[] }>(sourceMapName);
    // If the path format changed, the pattern below would match nothing and prove nothing.
    if (!sources.includes("/src/App.tsx")) {
      throw new ScriptError(`The ${platform} source map does not list /src/App.tsx.`);
    }
    const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source));
    if (nonReleaseSources.length > 0) {
      throw new ScriptError(`The ${platform} bundle contains ${nonReleaseSources.join(", ")}.`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
});
