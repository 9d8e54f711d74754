import cors from "cors";
import express, { type Express, type RequestHandler, type Response } from "express";
import path from "node:path";

import type { Clip, LookUpTermsResponse } from "@/data/generated";
import { zLookUpTermsBody } from "@/data/generated/zod.gen";

import { REPOSITORY_ROOT } from "../scripts/lib/environment";
import { getDictionaryPage, listCompletions, searchClips } from "./catalog";
import { findFixture, MEDIA_DIRECTORIES, ORIGIN_PLACEHOLDER, type Fixture } from "./fixtures";
import { MOCK_API_MODES, MODE_PATH, type MockApiMode } from "./modes";

type QueryParameters = Partial<Record<string, string>>;

const DELAY_MS = 3000;

const MODE_HANDLERS: Record<MockApiMode, RequestHandler> = {
  normal: (_request, _response, next) => next(),
  delay: (_request, _response, next) => setTimeout(next, DELAY_MS),
  "500": (_request, response) => response.status(500).json({ detail: "Simulated server error." }),
  offline: (request) => request.socket.destroy(),
};

function sendBody(response: Response, body: unknown): void {
  const origin = `http://${response.req.host}`;
  response.type("json").send(JSON.stringify(body).replaceAll(ORIGIN_PLACEHOLDER, origin));
}

export function createMockApi(fixtures: Fixture[]): Express {
  let mode: MockApiMode = "normal";
  const api = express().use(cors());

  api.get(MODE_PATH, (_request, response) => response.json({ mode }));
  api.put(MODE_PATH, express.json(), (request, response) => {
    if (!MOCK_API_MODES.includes(request.body?.mode)) {
      return response.status(400).json({ mode: [`Use one of: ${MOCK_API_MODES.join(", ")}.`] });
    }
    mode = request.body.mode;
    return response.json({ mode });
  });

  api.use((request, response, next) => MODE_HANDLERS[mode](request, response, next));

  for (const directory of MEDIA_DIRECTORIES) {
    api.use(`/${directory}`, express.static(path.join(REPOSITORY_ROOT, directory)));
  }

  function listClips(lang = "en"): Clip[] {
    return fixtures
      .filter(({ operationId }) => operationId === "getClip")
      .map(({ body }) => body as Clip)
      .filter((clip) => clip.lang === lang);
  }

  api.get("/search", (request, response) => {
    const { q = "", lang, accent } = request.query as QueryParameters;
    sendBody(response, searchClips(listClips(lang), q, accent));
  });

  api.get("/completions", (request, response) => {
    const { q = "", lang, accent } = request.query as QueryParameters;
    sendBody(response, { results: listCompletions(listClips(lang), q, accent) });
  });

  api.get("/dictionary", (request, response) => {
    const { letter = "A", lang } = request.query as QueryParameters;
    sendBody(response, getDictionaryPage(listClips(lang), letter));
  });

  api.post("/pronunciations", express.json(), (request, response) => {
    const { lang, terms } = zLookUpTermsBody.parse(request.body);
    const fixture = findFixture(fixtures, `/pronunciations?lang=${lang}`);
    const { results } = fixture?.body as LookUpTermsResponse;
    sendBody(response, { results: results.filter(({ term }) => terms.includes(term)) });
  });

  api.use((request, response) => {
    const fixture = findFixture(fixtures, request.url);
    if (fixture) {
      sendBody(response, fixture.body);
    } else {
      response.status(404).json({ detail: `No fixture matches ${request.url}.` });
    }
  });

  return api;
}
