import { once } from "node:events";
import { createServer } from "node:net";

import { requireFreePort, requirePrograms } from "../prerequisites";

test("only the missing programs are named", () => {
  expect(() => requirePrograms(["node", "earshot-missing-program"])).toThrow(
    "Not found on PATH: earshot-missing-program.",
  );
});

test("a port in use is named with the setting that changes it", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();

  await expect(requireFreePort("127.0.0.1", port, "EARSHOT_API_PORT")).rejects.toThrow(
    `Port ${port} is in use. Free it, or set EARSHOT_API_PORT to another.`,
  );
  server.close();
});
