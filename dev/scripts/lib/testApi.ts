import execa from "execa";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import {
  ARTIFACTS_DIRECTORY,
  DATABASE_URL,
  getPorts,
  LOOPBACK_HOST,
  SERVER_DIRECTORY,
} from "./environment";
import { requireFreePort } from "./prerequisites";
import { getServerEnvironment, prepareDatabase } from "./python";
import { ScriptError } from "./runScript";

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/** Other ports than those of `npm run dev`, so that both can run at once. */
export const TEST_PORTS = getPorts(8100, 8181);
export const TEST_API_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.apiPort}`;
export const TEST_WEB_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.webPort}`;
export const TEST_MEDIA_ROOT = path.join(ARTIFACTS_DIRECTORY, "e2e-media");

function getTestDatabaseUrl(): string {
  const url = new URL(DATABASE_URL);
  url.pathname += "_e2e";
  return url.href;
}

async function waitUntilHealthy(hasExited: () => boolean): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!hasExited() && Date.now() < deadlineMs) {
    const response = await fetch(`${TEST_API_URL}/health`).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new ScriptError(`The API did not start at ${TEST_API_URL}.`);
}

export async function getTestServerEnvironment(): Promise<NodeJS.ProcessEnv> {
  return {
    ...(await getServerEnvironment()),
    DATABASE_URL: getTestDatabaseUrl(),
    DJANGO_ALLOWED_HOSTS: LOOPBACK_HOST,
    MEDIA_ROOT: TEST_MEDIA_ROOT,
    S3_BUCKET: "",
  };
}

/** Loads the sample content into a database of its own, and returns the server's environment. */
export async function prepareTestDatabase(): Promise<NodeJS.ProcessEnv> {
  const env = await getTestServerEnvironment();
  await prepareDatabase(env, ["--disposable"]);
  return env;
}

/** Starts gunicorn on the test database. Returns a function that stops it before Node exits. */
export async function startTestApi(): Promise<() => void> {
  await requireFreePort(LOOPBACK_HOST, TEST_PORTS.apiPort, "EARSHOT_API_PORT");
  const env = await prepareTestDatabase();
  const gunicorn = execa(
    "gunicorn",
    ["--bind", `${LOOPBACK_HOST}:${TEST_PORTS.apiPort}`, "--workers", "1", "--log-level", "error"],
    { cwd: SERVER_DIRECTORY, env, stdio: "inherit", reject: false },
  );
  await waitUntilHealthy(() => gunicorn.exitCode !== null);
  return () => gunicorn.kill();
}
