import { Platform } from "react-native";

import { createPhoneServices } from "@/services/createPhoneServices";
import type { Services } from "@/services/services";

import { getApiUrl } from "./apiUrl";
import { applySeed } from "./browser/applySeed";
import { createBrowserServices } from "./browser/createBrowserServices";
import { devStore } from "./devStore";
import { createFakeBilling } from "./fakes/fakeBilling";
import { createFakeClock } from "./fakes/fakeClock";
import { completePendingReinstall } from "./reinstall";

/** The release's services, with fakes for billing, the clock and what a browser lacks. */
export async function createDevServices(): Promise<Services> {
  await completePendingReinstall(devStore);

  const services = {
    ...createPhoneServices(getApiUrl()),
    billing: createFakeBilling(devStore),
    clock: createFakeClock(devStore),
    ...(Platform.OS === "web" && createBrowserServices(devStore)),
  };
  if (globalThis.earshotSeed) {
    await applySeed(globalThis.earshotSeed, services, devStore);
  }
  return services;
}
