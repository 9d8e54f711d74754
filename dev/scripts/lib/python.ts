import execa from "execa";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import path from "node:path";

import { DATABASE_URL, DEV_DIRECTORY, SERVER_DIRECTORY } from "./environment";
import { requirePrograms } from "./prerequisites";
import { ScriptError } from "./runScript";

/** Returns the environment in which `python` and the server's tools run without `poetry run`. */
export async function getServerEnvironment(): Promise<NodeJS.ProcessEnv> {
  requirePrograms(["poetry", "ffmpeg", "espeak-ng"]);
  const { stdout: virtualEnvironment } = await execa("poetry", ["env", "info", "--path"], {
    cwd: SERVER_DIRECTORY,
    reject: false,
  });
  const binDirectory = path.join(virtualEnvironment, "bin");
  if (!virtualEnvironment || !existsSync(path.join(binDirectory, "gunicorn"))) {
    throw new ScriptError("The server's packages are missing. Run: poetry -C server install");
  }
  return {
    ...process.env,
    PATH: [binDirectory, process.env.PATH].join(path.delimiter),
    PYTHONPATH: [SERVER_DIRECTORY, DEV_DIRECTORY].join(path.delimiter),
    DATABASE_URL,
    DJANGO_SETTINGS_MODULE: "config.settings",
    DJANGO_SECRET_KEY: process.env.DJANGO_SECRET_KEY ?? randomUUID() + randomUUID(),
  };
}

/** Creates, migrates and loads the database. `flags` go to dev/database/__main__.py. */
export async function prepareDatabase(env: NodeJS.ProcessEnv, flags: string[]): Promise<void> {
  await execa("python", ["-m", "database", ...flags], { env, stdio: "inherit" });
}
