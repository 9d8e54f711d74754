import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { PlayDisc } from "./PlayDisc";
import { SPEED_BUTTON_WIDTH } from "./SpeedButton";

/** Without `onPress` the button is disabled. */
type SkipAction = { label: string; onPress?: () => void };

type Props = {
  isPlaying: boolean;
  onTogglePlayback: () => void;
  previous: SkipAction;
  next: SkipAction;
  /** Controls at the two ends of the row. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export const PLAY_BUTTON_SIZE = 64;

/** Previous, play and next, always from left to right. */
export function TransportControls({
  isPlaying,
  onTogglePlayback,
  previous,
  next,
  leading,
  trailing,
}: Props) {
  const { t } = useTranslation();

  function renderSkipButton(action: SkipAction, icon: "play-skip-back" | "play-skip-forward") {
    return (
      <Touchable
        aria-label={action.label}
        disabled={!action.onPress}
        onPress={action.onPress}
        style={styles.skipButton}
      >
        <Icon name={icon} size={24} />
      </Touchable>
    );
  }

  return (
    <LeftToRight style={styles.row}>
      <View style={styles.side}>
        <View style={styles.leading}>{leading}</View>
        {renderSkipButton(previous, "play-skip-back")}
      </View>
      <Touchable
        aria-label={t(isPlaying ? "player.pause" : "player.play")}
        onPress={onTogglePlayback}
      >
        <PlayDisc icon={isPlaying ? "pause" : "play"} size={PLAY_BUTTON_SIZE} />
      </Touchable>
      <View style={styles.side}>
        {renderSkipButton(next, "play-skip-forward")}
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  side: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  // Equal minimum widths keep the play button centred.
  leading: { minWidth: SPEED_BUTTON_WIDTH, alignItems: "flex-start" },
  trailing: { minWidth: SPEED_BUTTON_WIDTH, alignItems: "flex-end" },
  skipButton: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
