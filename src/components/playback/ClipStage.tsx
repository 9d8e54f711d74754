import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import type { Clip } from "@/data/generated";
import type { TimeRange } from "@/domain/transcript";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { PreloadingPlayer } from "@/hooks/playback/usePreloadingPlayer";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useTheme } from "@/theme/ThemeContext";

import { AudioPoster } from "./AudioPoster";
import { ClipTimeline } from "./ClipTimeline";
import { PlayerView } from "./PlayerView";
import { StageFrame } from "./StageFrame";

type Props = PreloadingPlayer & {
  /** Absent while the clip loads, and for an item that has no clip. */
  hit?: TimeRange & { clip: Clip; isVerified?: boolean };
  /** Drawn over the picture. */
  children?: ReactNode;
};

/** Every seek buffers briefly; a spinner for that would flicker on each loop. */
const SPINNER_DELAY_MS = 300;

/** A clip's picture with its marks and progress. The preloading player's view is hidden below it. */
export function ClipStage({ player, players, hit, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWaiting = usePlayerState(
    player,
    ({ status }) => status === "loading" || status === "buffering",
  );
  const isStalled = useDebouncedValue(isWaiting, SPINNER_DELAY_MS) && isWaiting;
  const overlayTint = { background: colors.mediaOverlay, foreground: colors.onMediaOverlay };

  return (
    <StageFrame>
      {players.map((candidate, index) => (
        <PlayerView
          key={index}
          player={candidate}
          isHidden={candidate !== player || !hit?.clip.hasVideo}
        />
      ))}
      {hit && (
        <>
          {!hit.clip.hasVideo && <AudioPoster clip={hit.clip} hit={hit} player={player} />}
          <View testID="clip-marks" style={styles.marks}>
            {hit.clip.accent !== "none" && (
              <Badge label={t(`common.accents.${hit.clip.accent}`)} tint={overlayTint} />
            )}
            {hit.clip.isSynthetic && (
              <Badge
                label={t("common.synthetic")}
                icon="hardware-chip-outline"
                tint={overlayTint}
              />
            )}
            {(!hit.clip.verified || hit.isVerified === false) && (
              <Badge
                label={t("player.unverified")}
                icon="alert-circle-outline"
                tint={overlayTint}
              />
            )}
          </View>
          <ClipTimeline player={player} durationMs={hit.clip.durationMs} hit={hit} />
        </>
      )}
      {isStalled && (
        <ActivityIndicator
          aria-label={t("common.loading")}
          size="large"
          color={colors.onMediaOverlay}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  marks: {
    position: "absolute",
    top: 12,
    start: 12,
    end: 12,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
  },
});
