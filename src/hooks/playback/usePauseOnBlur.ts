import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { Player } from "@/services/playback/player";

/** Pauses `player` when the screen loses focus. */
export function usePauseOnBlur(player: Player): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("blur", () => player.pause()), [navigation, player]);
}
