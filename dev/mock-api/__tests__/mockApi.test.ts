import { once } from "node:events";

import * as schemas from "@/data/generated/zod.gen";

import { createMockApi } from "../createMockApi";
import { readFixtures } from "../fixtures";
import { MODE_PATH } from "../modes";

const fixtures = readFixtures();
const operationIds = [...new Set(fixtures.map(({ operationId }) => operationId))];

let server;
let origin;

beforeEach(async () => {
  server = createMockApi(fixtures).listen(0, "127.0.0.1");
  await once(server, "listening");
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => server.close().closeAllConnections());

async function fetchJson(url) {
  return (await fetch(origin + url)).json();
}

function setMode(mode) {
  return fetch(origin + MODE_PATH, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ mode }),
  });
}

test.each(operationIds)("%s responses match the generated schema", async (operationId) => {
  const schema = schemas[`z${operationId[0].toUpperCase()}${operationId.slice(1)}Response`];

  for (const { url } of fixtures.filter((fixture) => fixture.operationId === operationId)) {
    expect(schema.safeParse(await fetchJson(url)).error).toBeUndefined();
  }
});

test("every media URL of the fixtures answers a range request", async () => {
  const mediaPaths = new Set(JSON.stringify(fixtures).match(/(?<={origin})[^"?]+\.\w+(?=")/g));

  expect(mediaPaths.size).toBeGreaterThan(0);
  for (const mediaPath of mediaPaths) {
    const { status } = await fetch(origin + mediaPath, { headers: { Range: "bytes=0-9" } });
    expect({ mediaPath, status }).toEqual({ mediaPath, status: 206 });
  }
});

test("no fixture names the server that it was recorded from", () => {
  expect(JSON.stringify(fixtures).match(/127\.0\.0\.1[^"]*/g)).toBeNull();
});

test("the fixture with the most matching parameters answers", async () => {
  const { accent } = await fetchJson("/pronunciation/en/Schedule?context=Late&accent=UK");
  expect(accent).toBe("UK");
});

test.each([
  ["/search?q=schedule&lang=en", schemas.zSearchPage],
  ["/completions?q=sch&lang=en", schemas.zCompletions],
  ["/dictionary?letter=B&lang=de", schemas.zDictionaryPage],
])("%s has results that match the generated schema", async (url, schema) => {
  expect(schema.parse(await fetchJson(url)).results).not.toEqual([]);
});

test("a search keeps only the requested accent", async () => {
  const { results } = await fetchJson("/search?q=Schedule&accent=UK&lang=en&page=1");
  expect(new Set(results.map(({ clip }) => clip.accent))).toEqual(new Set(["UK"]));
});

test("a search for a word that no clip has is empty", async () => {
  expect(await fetchJson("/search?q=xylophone&lang=en")).toMatchObject({ count: 0, results: [] });
});

test("a search finds each clip of a guide entry", async () => {
  const guides = fixtures.filter(({ operationId }) => operationId === "getGuide");
  const hits = guides.flatMap(({ body }) => body.entries).flatMap((entry) => entry.hits);

  expect(hits).not.toEqual([]);
  for (const { term, clipId, clip, startMs, endMs } of hits) {
    const query = new URLSearchParams({ q: term, lang: clip.lang });
    const { results } = await fetchJson(`/search?${query}`);
    expect(results).toContainEqual(expect.objectContaining({ term, clipId, startMs, endMs }));
  }
});

test("the 500 mode fails every request", async () => {
  await setMode("500");

  expect((await fetch(`${origin}/health`)).status).toBe(500);
});

test("the offline mode closes the connection", async () => {
  await setMode("offline");

  await expect(fetch(`${origin}/health`)).rejects.toThrow("fetch failed");
});

test("the delay mode answers after a later request in the normal mode", async () => {
  await setMode("delay");
  const delayedResponse = fetch(`${origin}/health`).then(() => "delayed");
  await once(server, "request");
  await setMode("normal");
  const normalResponse = fetch(`${origin}/health`).then(() => "normal");

  expect(await Promise.race([delayedResponse, normalResponse])).toBe("normal");
  expect(await delayedResponse).toBe("delayed");
});

test("an unknown mode is refused", async () => {
  expect((await setMode("broken")).status).toBe(400);
});
