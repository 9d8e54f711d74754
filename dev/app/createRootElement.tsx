import type { ReactElement } from "react";
import { Platform } from "react-native";

import { DesktopFrame } from "./browser/DesktopFrame";
import { ignoreInterruptedPlayback } from "./browser/ignoreInterruptedPlayback";
import { syncDevStore } from "./browser/syncDevStore";
import { createDevServices } from "./createDevServices";
import { DevApp } from "./DevApp";
import { devStore } from "./devStore";

/** Wider than a tablet in portrait orientation, so that tablet layouts can be previewed. */
const DESKTOP_MIN_WIDTH = 900;

export async function createRootElement(): Promise<ReactElement> {
  await devStore.persist.rehydrate();
  if (Platform.OS === "web") {
    syncDevStore();
    ignoreInterruptedPlayback();
    if (window.innerWidth >= DESKTOP_MIN_WIDTH) {
      return <DesktopFrame />;
    }
  }
  return <DevApp services={await createDevServices()} />;
}
