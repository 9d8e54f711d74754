import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";

import { ScriptError } from "./runScript";

export function requirePrograms(programNames: string[]): void {
  const missingNames = programNames.filter((name) => !which.sync(name, { nothrow: true }));
  if (missingNames.length > 0) {
    throw new ScriptError(`Not found on PATH: ${missingNames.join(", ")}. Install and try again.`);
  }
}

/** `settingName` is the environment variable that selects another port. */
export async function requireFreePort(host: string, port: number, settingName: string) {
  const server = createServer();
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const reason = code === "EADDRINUSE" ? "is in use" : `cannot be opened (${code})`;
    throw new ScriptError(`Port ${port} ${reason}. Free it, or set ${settingName} to another.`);
  }
  await once(server.close(), "close");
}
