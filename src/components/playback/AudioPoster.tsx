import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Text } from "@/components/ui/Text";
import type { Clip } from "@/data/generated";
import { createSpeechEnvelope } from "@/domain/speechEnvelope";
import type { TimeRange } from "@/domain/transcript";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";
import { PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

type Props = { clip: Clip; hit: TimeRange; player: Player };

const BAR_COUNT = 44;
const MIN_BAR_HEIGHT = 4;
const UNPLAYED_OPACITY = 0.35;

/** Replaces the video: the clip's words as bars that fill with playback, the term in yellow. */
export function AudioPoster({ clip, hit, player }: Props) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const barDurationMs = clip.durationMs / BAR_COUNT;
  const playedCount = usePlayerState(player, (state) =>
    Math.ceil(state.positionMs / barDurationMs),
  );
  const levels = createSpeechEnvelope(clip.transcript, clip.durationMs, BAR_COUNT);
  // The yellow bars need a dark fill in both schemes.
  const background = scheme === "light" ? colors.onPrimaryContainer : colors.primaryContainer;

  return (
    <View style={[styles.poster, { backgroundColor: background }]}>
      <LeftToRight aria-hidden style={styles.bars}>
        {levels.map((level, index) => {
          const isTerm =
            index * barDurationMs < hit.endMs && (index + 1) * barDurationMs > hit.startMs;
          return (
            <View
              key={index}
              style={[
                styles.bar,
                {
                  height: `${level * 100}%`,
                  backgroundColor: isTerm ? colors.highlight : colors.onMediaOverlay,
                  opacity: isTerm || index < playedCount ? 1 : UNPLAYED_OPACITY,
                },
              ]}
            />
          );
        })}
      </LeftToRight>
      <View style={styles.caption}>
        <Icon name="headset" size={14} color="onMediaOverlay" />
        <Text variant="eyebrow" color="onMediaOverlay" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t("player.audioOnly")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, alignItems: "center", justifyContent: "center" },
  bars: { width: "84%", height: "40%", flexDirection: "row", alignItems: "center", gap: 3 },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: PILL_RADIUS },
  caption: {
    position: "absolute",
    bottom: 19,
    start: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
});
