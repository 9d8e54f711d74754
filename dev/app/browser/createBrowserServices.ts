import type { Services } from "@/services/services";

import type { DevStore } from "../devStore";
import { createBrowserRecorder } from "../fakes/browserRecorder";
import { createBrowserChapterFileStore } from "../fakes/browserChapterFileStore";
import { setSubscription } from "../fakes/fakeBilling";
import { advanceClock } from "../fakes/fakeClock";
import { createFakeKeepAwake } from "../fakes/fakeKeepAwake";
import { createFakeNetworkStatus } from "../fakes/fakeNetworkStatus";
import { createFakeSpeech } from "../fakes/fakeSpeech";
import { requestReinstall } from "../reinstall";

/** Returns fakes for what a browser lacks, and publishes their controls as `earshotDev`. */
export function createBrowserServices(store: DevStore): Partial<Services> {
  const spokenTexts: string[] = [];
  const recordingUrls: string[] = [];
  const keepAwakeTags = new Set<string>();

  globalThis.earshotDev = {
    setState: (state) => void store.setState(state),
    setSubscription: (subscription) => setSubscription(store, subscription),
    advanceClock: (durationMs) => advanceClock(store, durationMs),
    requestReinstall: () => requestReinstall(store),
    spokenTexts,
    recordingUrls,
    keepAwakeTags,
  };

  return {
    chapterFileStore: createBrowserChapterFileStore(caches),
    keepAwake: createFakeKeepAwake(keepAwakeTags),
    networkStatus: createFakeNetworkStatus(store),
    recorder: createBrowserRecorder(recordingUrls),
    speech: createFakeSpeech(spokenTexts),
    systemAppearance: { setColorScheme: () => {}, setBackgroundColor: () => {} },
  };
}
