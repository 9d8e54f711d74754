// `npm run dev:mock-api`: runs Expo and the mock API, with no Python and no database.

import { createMockApi } from "../mock-api/createMockApi";
import { readFixtures } from "../mock-api/fixtures";
import {
  BIND_HOST,
  createExpoCommand,
  DEV_PORTS,
  printAppAddresses,
  requireDevPorts,
  runServers,
} from "./lib/devServers";
import { runScript } from "./lib/runScript";

runScript(async () => {
  await requireDevPorts();
  const server = createMockApi(readFixtures()).listen(DEV_PORTS.apiPort, BIND_HOST);
  printAppAddresses();
  console.log('The mock API has the sample content only. Search for "schedule" or "water".\n');

  await runServers([createExpoCommand({ EXPO_PUBLIC_MOCK_API: "1" })]);
  server.close().closeAllConnections();
});
