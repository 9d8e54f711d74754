import { StyleSheet, View } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import type { TimeRange } from "@/domain/transcript";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";
import { useTheme } from "@/theme/ThemeContext";

type Props = { player: Player; durationMs: number; hit: TimeRange };

/** The progress line at the foot of a clip, with the term's position marked. */
export function ClipTimeline({ player, durationMs, hit }: Props) {
  const { colors } = useTheme();
  const positionMs = usePlayerState(player, (state) => state.positionMs);
  const formatShare = (timeMs: number) => `${Math.min(100, (timeMs / durationMs) * 100)}%` as const;

  return (
    <LeftToRight aria-hidden style={[styles.track, { backgroundColor: colors.scrim }]}>
      <View
        style={[styles.layer, { width: formatShare(positionMs), backgroundColor: colors.primary }]}
      />
      <View style={[styles.layer, styles.markerRow]}>
        <View style={{ width: formatShare(hit.startMs) }} />
        <View
          style={[
            styles.marker,
            { width: formatShare(hit.endMs - hit.startMs), backgroundColor: colors.highlight },
          ]}
        />
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  track: { position: "absolute", bottom: 0, width: "100%", height: 4 },
  layer: { position: "absolute", height: "100%" },
  markerRow: { width: "100%", flexDirection: "row" },
  marker: { minWidth: 6 },
});
