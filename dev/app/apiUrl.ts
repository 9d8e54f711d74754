import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_API_PORT = "8000";

/** By default the API runs on the host that serves the JavaScript bundle. */
export function getApiUrl(): string {
  const configuredUrl = globalThis.earshotApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl;
  }
  const hostname =
    Platform.OS === "web" ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
