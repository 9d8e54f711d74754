import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import type { Segment } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";

import { ShadowingSession } from "./shadowingSession";

export type Shadowing = {
  isEnabled: boolean;
  /** The length of the current pause for repeating, or null outside one. */
  gapMs: number | null;
  setEnabled: (isEnabled: boolean) => void;
  cancelGap: () => void;
};

export function useShadowing(player: Player, segments: readonly Segment[]): Shadowing {
  const navigation = useNavigation();
  const [session] = useState(() => new ShadowingSession(player, segments));
  const { isEnabled, gapMs } = useStore(session.store);

  useEffect(() => {
    const disconnect = session.connect();
    // The end of a gap must not start playback while the screen is hidden.
    const removeBlurListener = navigation.addListener("blur", () => session.cancelGap());
    const appStateSubscription = AppState.addEventListener("change", () => session.cancelGap());
    return () => {
      disconnect();
      removeBlurListener();
      appStateSubscription.remove();
    };
  }, [navigation, session]);

  return {
    isEnabled,
    gapMs,
    setEnabled: (isOn) => session.setEnabled(isOn),
    cancelGap: () => session.cancelGap(),
  };
}
