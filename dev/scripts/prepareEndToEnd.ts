// Loads the test database and exports the app, so that Playwright finds both current.

import { runScript } from "./lib/runScript";
import { prepareTestDatabase } from "./lib/testApi";
import { updateWebExport } from "./lib/webExport";

runScript(async () => {
  await prepareTestDatabase();
  await updateWebExport();
});
