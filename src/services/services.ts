import type { AxiosRequestConfig } from "axios";

import type { ChapterFileStore } from "./audiobooks/chapterFileStore";
import type { Billing } from "./billing";
import type { OpenSocket } from "./catalogSocket";
import type { Clock } from "./clock";
import type { KeepAwake } from "./keepAwake";
import type { KeyValueStore } from "./keyValueStore";
import type { NetworkStatus } from "./networkStatus";
import type { PlaybackService } from "./playback/playbackService";
import type { Recorder } from "./recorder";
import type { Speech } from "./speech";
import type { SqlConnection } from "./sqlConnection";
import type { SystemAppearance } from "./systemAppearance";

/** Everything outside the app's own code. The entry point passes it to `App`. */
export type Services = {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  chapterFileStore: ChapterFileStore;
  clock: Clock;
  /** The transport of API requests. */
  httpAdapter: AxiosRequestConfig["adapter"];
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  networkStatus: NetworkStatus;
  playback: PlaybackService;
  recorder: Recorder;
  speech: Speech;
  systemAppearance: SystemAppearance;
  openSocket: OpenSocket;
  openSqlConnection(): Promise<SqlConnection>;
};
