import concurrently, { type CloseEvent, type ConcurrentlyCommandInput } from "concurrently";
import { networkInterfaces } from "node:os";

import { DEV_DIRECTORY, EXPO_ENVIRONMENT, getPorts, LOOPBACK_HOST } from "./environment";
import { requireFreePort } from "./prerequisites";
import { ScriptError } from "./runScript";

type CommandInput = Exclude<ConcurrentlyCommandInput, string>;

const KILL_TIMEOUT_MS = 5000;

export const DEV_PORTS = getPorts(8000, 8081);
export const IS_LAN = process.argv.includes("--lan");
export const BIND_HOST = IS_LAN ? "0.0.0.0" : LOOPBACK_HOST;

export function getLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}

export async function requireDevPorts(): Promise<void> {
  await requireFreePort(BIND_HOST, DEV_PORTS.apiPort, "EARSHOT_API_PORT");
  await requireFreePort(BIND_HOST, DEV_PORTS.webPort, "EARSHOT_WEB_PORT");
}

export function createExpoCommand(env: Record<string, string> = {}): CommandInput {
  const hostFlag = IS_LAN ? "--lan" : "--localhost";
  return {
    name: "Expo",
    command: `expo start --dev-client ${hostFlag} --port ${DEV_PORTS.webPort}`,
    cwd: DEV_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      // Only Expo's interactive mode prints the QR code that a phone scans.
      EXPO_UNSTABLE_HEADLESS: IS_LAN ? "0" : "1",
      EXPO_PUBLIC_API_PORT: String(DEV_PORTS.apiPort),
      ...env,
    },
  };
}

export function printAppAddresses(): void {
  const phoneInstructions = IS_LAN
    ? "scan the QR code below with a phone on this network"
    : "run `npm run dev:lan` and scan its QR code";
  console.log(`
Earshot is starting. The first load bundles the app for about a minute. Ctrl-C stops everything.

  Browser  http://localhost:${DEV_PORTS.webPort}
  API      http://${LOOPBACK_HOST}:${DEV_PORTS.apiPort}
  Phone    Install a development build (\`npx expo run:ios --device\` or \`run:android\`),
           then ${phoneInstructions}.
`);
}

/** Starts a command whose exit stops nothing else. Returns a function that kills its processes. */
export function startBackgroundCommand(commandInput: CommandInput): () => void {
  const { commands, result } = concurrently([commandInput], { raw: true });
  // A failed command has printed its own error.
  result.catch(() => {});
  return () => commands[0]?.kill();
}

/** Runs the commands until one of them exits or a signal arrives, then stops the others. */
export async function runServers(servers: CommandInput[]): Promise<void> {
  // Without `exec` the shell would exit first, and a hung server would escape the kill timeout.
  const commandInputs = servers.map((server) => ({ ...server, command: `exec ${server.command}` }));
  const { result } = concurrently(commandInputs, {
    raw: true,
    killOthersOn: ["success", "failure"],
    killTimeout: KILL_TIMEOUT_MS,
    successCondition: "first",
  });
  await result.catch((closeEvents: CloseEvent[]) => {
    throw new ScriptError(`${closeEvents[0]?.command.name} exited, so all servers were stopped.`);
  });
}
