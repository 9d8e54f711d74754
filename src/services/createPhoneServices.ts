import AsyncStorage from "@react-native-async-storage/async-storage";

import { phoneChapterFileStore } from "./audiobooks/chapterFileStore";
import { unavailableBilling } from "./billing";
import { openWebSocket } from "./catalogSocket";
import { systemClock } from "./clock";
import { expoRecorder } from "./expoRecorder";
import { phoneKeepAwake } from "./keepAwake";
import { phoneNetworkStatus } from "./networkStatus";
import { createExpoMediaBackend } from "./playback/expoMediaBackend";
import { createPlaybackService } from "./playback/playbackService";
import type { Services } from "./services";
import { createPhoneSpeech } from "./speech";
import { openPhoneSqlConnection } from "./sqlConnection";
import { phoneSystemAppearance } from "./systemAppearance";

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    billing: unavailableBilling,
    chapterFileStore: phoneChapterFileStore,
    clock: systemClock,
    httpAdapter: "xhr",
    keepAwake: phoneKeepAwake,
    keyValueStore: AsyncStorage,
    networkStatus: phoneNetworkStatus,
    playback: createPlaybackService(createExpoMediaBackend()),
    recorder: expoRecorder,
    speech: createPhoneSpeech(),
    systemAppearance: phoneSystemAppearance,
    openSocket: openWebSocket,
    openSqlConnection: openPhoneSqlConnection,
  };
}
