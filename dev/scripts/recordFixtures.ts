// Records the mock API's fixtures from the real server, loaded with the sample content.
import { FixtureRecorder } from "../mock-api/FixtureRecorder";
import { recordRequests } from "../mock-api/requests";
import { runScript } from "./lib/runScript";
import { startTestApi } from "./lib/testApi";

runScript(async () => {
  const stopApi = await startTestApi();
  const recorder = new FixtureRecorder();
  await recordRequests(recorder).finally(stopApi);
  recorder.writeFixtures();
});
