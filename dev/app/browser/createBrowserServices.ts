import type { Services } from "@/services/services";

import type { DevStore } from "../devStore";
import { createBrowserRecorder } from "../fakes/browserRecorder";
import { createBrowserChapterFileStore } from "../fakes/browserChapterFileStore";
import { setSubscription } from "../fakes/fakeBilling";
import { advanceClock } from "../fakes/fakeClock";
import { createFakeNetworkStatus } from "../fakes/fakeNetworkStatus";
import { createFakeSpeech } from "../fakes/fakeSpeech";
import { requestReinstall } from "../reinstall";

/** Returns fakes for what a browser lacks, and publishes their controls as `earshotDev`. */
export function createBrowserServices(store: DevStore): Partial<Services> {
  const spokenTexts: string[] = [];
  const recordingUrls: string[] = [];

  globalThis.earshotDev = {
    setState: (state) => void store.setState(state),
    setSubscription: (subscription) => setSubscription(store, subscription),
    advanceClock: (durationMs) => advanceClock(store, durationMs),
    requestReinstall: () => requestReinstall(store),
    spokenTexts,
    recordingUrls,
  };

  return {
    chapterFileStore: createBrowserChapterFileStore(caches),
    keepAwake: { activate: () => {}, deactivate: () => {} },
    networkStatus: createFakeNetworkStatus(store),
    recorder: createBrowserRecorder(recordingUrls),
    speech: createFakeSpeech(spokenTexts),
    systemAppearance: { setColorScheme: () => {}, setBackgroundColor: () => {} },
  };
}
