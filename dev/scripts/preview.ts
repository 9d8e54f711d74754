// Serves a static export of the dev entry and the real API with the sample content.

import express from "express";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";

import { LOOPBACK_HOST } from "./lib/environment";
import { requireFreePort } from "./lib/prerequisites";
import { runScript } from "./lib/runScript";
import { startTestApi, TEST_API_URL, TEST_PORTS, TEST_WEB_URL } from "./lib/testApi";
import { updateWebExport, WEB_EXPORT_DIRECTORY } from "./lib/webExport";

async function serveWebExport(): Promise<void> {
  const html = readFileSync(path.join(WEB_EXPORT_DIRECTORY, "index.html"), "utf8").replace(
    "</head>",
    `<script>globalThis.earshotApiUrl = "${TEST_API_URL}";</script></head>`,
  );
  const server = express()
    .use(express.static(WEB_EXPORT_DIRECTORY, { index: false }))
    .use((_request, response) => response.type("html").send(html))
    .listen(TEST_PORTS.webPort, LOOPBACK_HOST);
  await once(server, "listening");
}

runScript(async () => {
  await requireFreePort(LOOPBACK_HOST, TEST_PORTS.webPort, "EARSHOT_WEB_PORT");
  await Promise.all([startTestApi(), updateWebExport()]);
  await serveWebExport();
  console.log(`App: ${TEST_WEB_URL}  API: ${TEST_API_URL}`);
});
