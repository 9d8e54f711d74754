import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CAPTION_HEIGHT } from "@/components/playback/ClipCaption";
import { StageFrame } from "@/components/playback/StageFrame";
import { StageSpinner } from "@/components/playback/StageSpinner";
import { PLAY_BUTTON_SIZE } from "@/components/playback/TransportControls";
import { BottomBar } from "@/components/ui/BottomBar";
import { Skeleton } from "@/components/ui/Skeleton";
import { CORNER_RADIUS, MIN_TOUCH_SIZE, PILL_RADIUS, SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

const CONTROL_SIZES = [MIN_TOUCH_SIZE, PLAY_BUTTON_SIZE, MIN_TOUCH_SIZE];

export function ClipPlayerSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.screen}>
      <StageFrame>
        <StageSpinner aria-hidden />
      </StageFrame>
      <View style={[styles.section, styles.caption, { backgroundColor: colors.surface }]}>
        <Skeleton height={20} width="88%" />
        <Skeleton height={20} width="62%" />
        <Skeleton height={12} width="45%" />
      </View>
      <View style={[styles.section, styles.details]}>
        <Skeleton height={64} radius={CORNER_RADIUS} />
        <Skeleton height={12} width="28%" />
        <Skeleton height={16} width="90%" />
        <Skeleton height={16} width="72%" />
      </View>
      <BottomBar isRaised style={styles.controls}>
        {CONTROL_SIZES.map((size, index) => (
          <Skeleton key={index} width={size} height={size} radius={PILL_RADIUS} />
        ))}
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  details: { flex: 1, gap: 18, overflow: "hidden" },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 20 },
  section: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 12 },
  caption: { height: CAPTION_HEIGHT, justifyContent: "space-evenly" },
});
