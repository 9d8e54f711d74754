// `npm test [NAME...]`: runs every check, or the named ones, and lists those that failed.

import concurrently, { type CloseEvent } from "concurrently";
import { availableParallelism } from "node:os";

import { DATABASE_URL, REPOSITORY_ROOT, SERVER_DIRECTORY } from "./lib/environment";
import { getServerEnvironment } from "./lib/python";
import { runScript, ScriptError } from "./lib/runScript";

type Check = { name: string; command: string; cwd?: string; env?: Record<string, string> };
type CheckResult = { name: string; hasPassed: boolean; durationSeconds: number; output: string };

const FAILURE_LINE_COUNT = 40;
const MAX_FAILURE_LINE_LENGTH = 200;

function createServerCheck(name: string, command: string): Check {
  return { name, command, cwd: SERVER_DIRECTORY };
}

/** Longest first, so that no core is idle at the end. */
const PARALLEL_CHECKS: Check[] = [
  { name: "e2e-setup", command: "tsx dev/scripts/prepareEndToEnd.ts" },
  createServerCheck("pytest", "pytest --quiet"),
  { name: "jest", command: "jest --runInBand" },
  { name: "bundles", command: "tsx dev/scripts/checkBundles.ts" },
  { name: "eslint", command: "npm run --silent lint" },
  createServerCheck("mypy", "mypy && mypy ../dev/database ../dev/samples/sample_generator"),
  { name: "tsc", command: "npm run --silent typecheck" },
  { name: "prettier", command: "prettier --check ." },
  { name: "generated-api", command: "tsx dev/scripts/checkGeneratedApi.ts" },
  {
    ...createServerCheck("migrations", "python manage.py makemigrations --check --dry-run"),
    // The command reads a database's history, and warns if `npm run dev` has not created its own.
    env: { DATABASE_URL: Object.assign(new URL(DATABASE_URL), { pathname: "postgres" }).href },
  },
  createServerCheck("samples", "pytest --quiet ../dev/samples"),
  createServerCheck("import-linter", "lint-imports --no-logo"),
  { name: "ruff", command: "ruff format --check server dev && ruff check server dev" },
];

/** These assert on playback timing, so nothing else runs beside them. */
const EXCLUSIVE_CHECKS: Check[] = [{ name: "e2e", command: "playwright test" }];

function selectChecks(checks: Check[], names: string[]): Check[] {
  return checks.filter(({ name }) => names.length === 0 || names.includes(name));
}

async function runChecks(checks: Check[], env: NodeJS.ProcessEnv): Promise<CheckResult[]> {
  if (checks.length === 0) {
    return [];
  }
  const { commands, result } = concurrently(
    checks.map((check) => ({ cwd: REPOSITORY_ROOT, ...check, env: { ...env, ...check.env } })),
    { maxProcesses: availableParallelism(), group: true, prefix: "none" },
  );
  const outputChunks = commands.map(({ stdout, stderr }) => {
    const chunks: Buffer[] = [];
    [stdout, stderr].forEach((stream) => stream.subscribe((chunk) => chunks.push(chunk)));
    return chunks;
  });
  // A failure rejects with the same list of events.
  const closeEvents = await result.catch((events: CloseEvent[]) => events);
  return closeEvents.map(({ command, exitCode, index, timings }) => ({
    name: command.name,
    hasPassed: exitCode === 0,
    durationSeconds: timings.durationSeconds,
    output: Buffer.concat(outputChunks[index] ?? []).toString(),
  }));
}

function printSummary(results: CheckResult[]): void {
  console.log();
  for (const { name, hasPassed, durationSeconds } of results) {
    const status = hasPassed ? "ok" : "FAILED";
    console.log(`${status.padEnd(7)}${name.padEnd(15)}${durationSeconds.toFixed()} s`);
  }
}

/** Repeats the end of the output, which later checks have scrolled out of view. */
function printFailure({ name, output }: CheckResult): void {
  console.log(`\n${name} failed:`);
  for (const line of output.trimEnd().split("\n").slice(-FAILURE_LINE_COUNT)) {
    console.log(line.slice(0, MAX_FAILURE_LINE_LENGTH));
  }
}

runScript(async () => {
  const names = process.argv.slice(2);
  const knownNames = [...PARALLEL_CHECKS, ...EXCLUSIVE_CHECKS].map(({ name }) => name);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName) {
    throw new ScriptError(`Unknown check "${unknownName}". Choose from: ${knownNames.join(", ")}`);
  }

  const env = await getServerEnvironment();
  // concurrently handles Ctrl-C itself and reports the interrupted commands as successful.
  process.on("SIGINT", () => process.exit(130));
  const results = [
    ...(await runChecks(selectChecks(PARALLEL_CHECKS, names), env)),
    ...(await runChecks(selectChecks(EXCLUSIVE_CHECKS, names), env)),
  ];
  printSummary(results);
  const failures = results.filter(({ hasPassed }) => !hasPassed);
  failures.forEach(printFailure);
  if (failures.length > 0) {
    throw new ScriptError("To run one check again: npm test -- NAME");
  }
});
