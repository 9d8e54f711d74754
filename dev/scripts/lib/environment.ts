import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
export const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, "dev");
export const ARTIFACTS_DIRECTORY = path.join(REPOSITORY_ROOT, "artifacts");
export const SCREENSHOTS_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "screenshots");

export const LOOPBACK_HOST = "127.0.0.1";
export const DATABASE_URL = process.env.DATABASE_URL ?? `postgres://${LOOPBACK_HOST}:5432/earshot`;

/** Without these, Expo's CLI probes the network, reports usage and downloads tools. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export function getPorts(defaultApiPort: number, defaultWebPort: number) {
  return {
    apiPort: Number(process.env.EARSHOT_API_PORT ?? defaultApiPort),
    webPort: Number(process.env.EARSHOT_WEB_PORT ?? defaultWebPort),
  };
}
