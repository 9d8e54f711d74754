import AsyncStorage from "@react-native-async-storage/async-storage";

import { unavailableBilling } from "./billing";
import { systemClock } from "./clock";
import { phoneKeepAwake } from "./keepAwake";
import { phoneNetworkStatus } from "./networkStatus";
import type { Services } from "./services";
import { phoneSpeech } from "./speech";
import { openPhoneSqlConnection } from "./sqlConnection";

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    billing: unavailableBilling,
    clock: systemClock,
    keepAwake: phoneKeepAwake,
    keyValueStore: AsyncStorage,
    networkStatus: phoneNetworkStatus,
    speech: phoneSpeech,
    openSqlConnection: openPhoneSqlConnection,
  };
}
