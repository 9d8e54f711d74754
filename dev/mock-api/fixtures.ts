import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const FIXTURES_DIRECTORY = path.join(__dirname, "fixtures");

/** Relative to the repository root, which is also their path in the mock API's URLs. */
export const MEDIA_DIRECTORIES = [
  "dev/samples",
  "content/stories",
  "content/guides",
  "dev/mock-api/images",
];
export const PLACEHOLDER_IMAGE_PATH = "dev/mock-api/images/placeholder.svg";

/** Replaces the origin in recorded URLs, because a phone and a browser use different hosts. */
export const ORIGIN_PLACEHOLDER = "{origin}";

/** A recorded response. The file `<operationId>.json` maps request URLs to their bodies. */
export type Fixture = { operationId: string; url: string; body: unknown };

export function readFixtures(): Fixture[] {
  return readdirSync(FIXTURES_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".json"))
    .flatMap((fileName) => {
      const bodies = JSON.parse(readFileSync(path.join(FIXTURES_DIRECTORY, fileName), "utf8"));
      const operationId = path.basename(fileName, ".json");
      return Object.entries(bodies).map(([url, body]) => ({ operationId, url, body }));
    });
}

function parseUrl(url: string): URL {
  return new URL(url, "http://localhost");
}

function isSameText(first: string, second: string | null): boolean {
  return first.toLowerCase() === second?.toLowerCase();
}

/** Of the fixtures whose path and parameters the request has, returns the most specific. */
export function findFixture(fixtures: Fixture[], requestUrl: string): Fixture | undefined {
  const request = parseUrl(requestUrl);
  return fixtures
    .filter(({ url }) => {
      const { pathname, searchParams } = parseUrl(url);
      return (
        isSameText(pathname, request.pathname) &&
        [...searchParams].every(([name, value]) =>
          isSameText(value, request.searchParams.get(name)),
        )
      );
    })
    .sort((a, b) => parseUrl(b.url).searchParams.size - parseUrl(a.url).searchParams.size)[0];
}
