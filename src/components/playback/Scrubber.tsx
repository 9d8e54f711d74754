import formatDuration from "format-duration";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import { MS_PER_SECOND } from "@/domain/timeUnits";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";
import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

type Props = {
  player: Player;
  durationMs: number;
};

const ACCESSIBILITY_STEP_MS = 10_000;
const THUMB_SIZE = 14;
const TRACK_HEIGHT = 6;

/** A timeline with the elapsed and total time. It seeks when a tap or a drag ends. */
export function Scrubber({ player, durationMs }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const playedSeconds = usePlayerState(player, (state) =>
    Math.floor(state.positionMs / MS_PER_SECOND),
  );
  const positionMs = draggedMs ?? playedSeconds * MS_PER_SECOND;
  const fillStyle = { backgroundColor: colors.primary };

  const clampPosition = (timeMs: number) => Math.min(Math.max(timeMs, 0), durationMs);
  const getTouchMs = (event: GestureResponderEvent) =>
    clampPosition((event.nativeEvent.locationX / width) * durationMs);

  return (
    <LeftToRight
      accessible
      role="slider"
      aria-label={t("player.timeline")}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationMs / MS_PER_SECOND)}
      aria-valuenow={playedSeconds}
      aria-valuetext={formatDuration(positionMs)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const sign = nativeEvent.actionName === "increment" ? 1 : -1;
        player.seekTo(clampPosition(positionMs + sign * ACCESSIBILITY_STEP_MS));
      }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={(event) => setDraggedMs(getTouchMs(event))}
      onResponderTerminate={() => setDraggedMs(null)}
      onResponderRelease={(event) => {
        player.seekTo(getTouchMs(event));
        setDraggedMs(null);
      }}
      style={styles.scrubber}
    >
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.fill, fillStyle, { width: `${(positionMs / durationMs) * 100}%` }]} />
        <View style={[styles.thumb, fillStyle]} />
      </View>
      <View style={styles.times}>
        {[positionMs, durationMs].map((timeMs, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.time}
          >
            {formatDuration(timeMs)}
          </Text>
        ))}
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so the children must not receive touches.
  scrubber: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "flex-end",
    gap: 6,
    paddingTop: 12,
    pointerEvents: "box-only",
  },
  track: {
    flexDirection: "row",
    alignItems: "center",
    height: TRACK_HEIGHT,
    borderRadius: PILL_RADIUS,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: PILL_RADIUS },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: PILL_RADIUS,
  },
  times: { flexDirection: "row", justifyContent: "space-between" },
  time: { fontVariant: ["tabular-nums"] },
});
