import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";

import type { Player } from "@/services/playback/player";

/** Pauses `player` when the screen loses focus, and a foreground-only video when the app does. */
export function usePauseOnBlur(player: Player): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("blur", () => player.pause()), [navigation, player]);

  // expo-video pauses only what is already playing: a loading video would start in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background" && !player.playsInBackground) player.pause();
    });
    return () => subscription.remove();
  }, [player]);
}
