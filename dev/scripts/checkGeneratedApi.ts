// Checks that server/openapi.yaml and src/data/generated/ are what the server generates now.

import execa from "execa";
import { mkdirSync } from "node:fs";
import path from "node:path";

import { ARTIFACTS_DIRECTORY, REPOSITORY_ROOT } from "./lib/environment";
import { getServerEnvironment } from "./lib/python";
import { runScript, ScriptError } from "./lib/runScript";

const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "generated-api");

async function requireEqualFiles(committedPath: string, generatedPath: string): Promise<void> {
  const { failed, stdout } = await execa("diff", ["-ru", committedPath, generatedPath], {
    cwd: REPOSITORY_ROOT,
    reject: false,
  });
  if (failed) {
    throw new ScriptError(`${stdout}\n${committedPath} is out of date. Run: npm run generate:api`);
  }
}

runScript(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const options = { cwd: REPOSITORY_ROOT, env: await getServerEnvironment(), preferLocal: true };

  const schemaPath = path.join(OUTPUT_DIRECTORY, "openapi.yaml");
  await execa("django-admin", ["spectacular", "--fail-on-warn", "--file", schemaPath], options);
  await requireEqualFiles("server/openapi.yaml", schemaPath);

  const typesDirectory = path.join(OUTPUT_DIRECTORY, "types");
  await execa("openapi-ts", ["--output", typesDirectory], options);
  await requireEqualFiles("src/data/generated", typesDirectory);
});
