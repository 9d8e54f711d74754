// Records the mock API's fixtures from the real server, loaded with the sample content.

import { createHash } from "node:crypto";
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  FIXTURES_DIRECTORY,
  ORIGIN_PLACEHOLDER,
  RECORDED_MEDIA_DIRECTORY,
  SAMPLE_DIRECTORIES,
} from "../mock-api/fixtures";
import { recordRequests } from "../mock-api/requests";
import { REPOSITORY_ROOT } from "./lib/environment";
import { listFiles } from "./lib/files";
import { runScript, ScriptError } from "./lib/runScript";
import { startTestApi, TEST_API_URL, TEST_MEDIA_ROOT } from "./lib/testApi";

const MEDIA_URL_PATTERN = new RegExp(`${TEST_API_URL}/media/([^"]+)`, "g");

function computeChecksum(filePath: string): string {
  return createHash("sha256").update(readFileSync(filePath)).digest("hex");
}

/** Points media URLs at the identical sample file, or else at a copy beside the fixtures. */
function rewriteUrls(json: string, samplePathsByChecksum: Map<string, string>): string {
  return json
    .replace(MEDIA_URL_PATTERN, (_url, storageName: string) => {
      const storedPath = path.join(TEST_MEDIA_ROOT, decodeURIComponent(storageName));
      const checksum = computeChecksum(storedPath);
      let servedPath = samplePathsByChecksum.get(checksum);
      if (!servedPath) {
        const fileName = checksum.slice(0, 16) + path.extname(storedPath);
        servedPath = path.join(REPOSITORY_ROOT, RECORDED_MEDIA_DIRECTORY, fileName);
        copyFileSync(storedPath, servedPath);
      }
      return `${ORIGIN_PLACEHOLDER}/${path.relative(REPOSITORY_ROOT, servedPath)}`;
    })
    .replaceAll(TEST_API_URL, ORIGIN_PLACEHOLDER);
}

function truncateArrays(json: string, maxLength: number): string {
  return JSON.stringify(JSON.parse(json), (_key, value) =>
    Array.isArray(value) ? value.slice(0, maxLength) : value,
  );
}

/** Returns, for each operation id, the JSON body of each fixture URL. */
async function fetchBodies(): Promise<Map<string, Map<string, string>>> {
  const bodiesByOperation = new Map<string, Map<string, string>>();
  await recordRequests(async (operationId, url, options = {}) => {
    const { fixtureUrl = url, requestBody, filterBody, maxArrayLength } = options;
    const response = await fetch(new URL(url, TEST_API_URL), {
      method: requestBody ? "POST" : "GET",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(requestBody),
    });
    if (!response.ok) {
      throw new ScriptError(`${url} returned ${response.status}.`);
    }
    const body = JSON.parse(await response.text());
    const filteredJson = JSON.stringify(filterBody?.(body) ?? body);
    const json = maxArrayLength ? truncateArrays(filteredJson, maxArrayLength) : filteredJson;
    const bodies = bodiesByOperation.get(operationId) ?? new Map<string, string>();
    bodiesByOperation.set(operationId, bodies.set(fixtureUrl.replace(TEST_API_URL, ""), json));
    return JSON.parse(json);
  });
  return bodiesByOperation;
}

runScript(async () => {
  const stopApi = await startTestApi();
  const bodiesByOperation = await fetchBodies();
  stopApi();

  const samplePathsByChecksum = new Map(
    listFiles(SAMPLE_DIRECTORIES).map((samplePath) => [computeChecksum(samplePath), samplePath]),
  );
  rmSync(FIXTURES_DIRECTORY, { recursive: true, force: true });
  mkdirSync(path.join(REPOSITORY_ROOT, RECORDED_MEDIA_DIRECTORY), { recursive: true });
  for (const [operationId, bodies] of bodiesByOperation) {
    const lines = [...bodies].map(([url, json]) => `  ${JSON.stringify(url)}: ${json}`);
    writeFileSync(
      path.join(FIXTURES_DIRECTORY, `${operationId}.json`),
      rewriteUrls(`{\n${lines.join(",\n")}\n}\n`, samplePathsByChecksum),
    );
    console.log(`${operationId}: ${bodies.size} responses`);
  }
});
