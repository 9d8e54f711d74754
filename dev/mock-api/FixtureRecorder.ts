import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Hit } from "@/data/generated";

import { REPOSITORY_ROOT } from "../scripts/lib/environment";
import { listFiles } from "../scripts/lib/files";
import { ScriptError } from "../scripts/lib/runScript";
import { TEST_API_URL, TEST_MEDIA_ROOT } from "../scripts/lib/testApi";
import {
  FIXTURES_DIRECTORY,
  MEDIA_DIRECTORIES,
  ORIGIN_PLACEHOLDER,
  PLACEHOLDER_IMAGE_PATH,
} from "./fixtures";

type RecordOptions<Body> = {
  /** The mock API answers each request that has this URL's path and parameters. Default: `url`. */
  fixtureUrl?: string;
  /** Makes the request a POST. */
  requestBody?: unknown;
  /** Changes the body before it is stored. */
  transformBody?: (body: Body) => Body;
  /** Cuts each array of the stored body to this length. */
  maxArrayLength?: number;
};

const MEDIA_URL_PREFIX = `${TEST_API_URL}/media/`;

function computeChecksum(filePath: string): string {
  return createHash("sha256").update(readFileSync(filePath)).digest("hex");
}

/** True for a hit whose clip the import cut from a story or a book, so no committed file has it. */
function isUnservableHit(value: unknown): boolean {
  return (value as Partial<Hit> | null)?.clip?.videoUrl.startsWith(MEDIA_URL_PREFIX) ?? false;
}

/** Collects responses of the real API, with their media URLs pointing at committed files. */
export class FixtureRecorder {
  private readonly bodiesByOperation = new Map<string, Map<string, unknown>>();
  private readonly committedPathsByChecksum = new Map(
    listFiles(MEDIA_DIRECTORIES).map((filePath) => [
      computeChecksum(filePath),
      path.relative(REPOSITORY_ROOT, filePath),
    ]),
  );

  /** An unservable hit is removed from an array, and is `null` elsewhere. */
  async fetchBody<Body>(url: string, options: RecordOptions<Body> = {}): Promise<Body> {
    const response = await fetch(new URL(url, TEST_API_URL), {
      method: options.requestBody ? "POST" : "GET",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(options.requestBody),
    });
    if (!response.ok) {
      throw new ScriptError(`${url} returned ${response.status}.`);
    }
    return JSON.parse(await response.text(), (_key, value) => {
      if (typeof value === "string") return this.rewriteMediaUrl(value);
      if (!Array.isArray(value)) return isUnservableHit(value) ? null : value;
      return value.filter((item) => item !== null).slice(0, options.maxArrayLength);
    });
  }

  async record<Body>(
    operationId: string,
    url: string,
    options: RecordOptions<Body> = {},
  ): Promise<Body> {
    const fetchedBody = await this.fetchBody(url, options);
    const body = options.transformBody?.(fetchedBody) ?? fetchedBody;
    const bodies = this.bodiesByOperation.get(operationId) ?? new Map<string, unknown>();
    this.bodiesByOperation.set(operationId, bodies.set(options.fixtureUrl ?? url, body));
    return body;
  }

  /** Replaces the fixture files. Each response takes one line, which keeps diffs small. */
  writeFixtures(): void {
    rmSync(FIXTURES_DIRECTORY, { recursive: true, force: true });
    mkdirSync(FIXTURES_DIRECTORY);
    for (const [operationId, bodies] of this.bodiesByOperation) {
      const lines = [...bodies].map(
        ([url, body]) => `  ${JSON.stringify(url)}: ${JSON.stringify(body)}`,
      );
      writeFileSync(
        path.join(FIXTURES_DIRECTORY, `${operationId}.json`),
        `{\n${lines.join(",\n")}\n}\n`,
      );
      console.log(`${operationId}: ${bodies.size} responses`);
    }
  }

  /** Returns any other text, and the URL of a recording that is not committed, unchanged. */
  private rewriteMediaUrl(text: string): string {
    if (!text.startsWith(MEDIA_URL_PREFIX)) return text;
    const storageName = decodeURIComponent(text.slice(MEDIA_URL_PREFIX.length));
    // The import draws thumbnails and covers, so none is committed.
    const servedPath = storageName.endsWith(".webp")
      ? PLACEHOLDER_IMAGE_PATH
      : this.committedPathsByChecksum.get(computeChecksum(path.join(TEST_MEDIA_ROOT, storageName)));
    return servedPath ? `${ORIGIN_PLACEHOLDER}/${servedPath}` : text;
  }
}
