import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { CAPTION_HEIGHT } from "@/components/playback/ClipCaption";
import { StageFrame } from "@/components/playback/StageFrame";
import { Skeleton } from "@/components/ui/Skeleton";
import { CORNER_RADIUS, SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

export function ClipPlayerSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <StageFrame>
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.onMediaOverlay}
          style={StyleSheet.absoluteFill}
        />
      </StageFrame>
      <View style={[styles.section, styles.caption, { backgroundColor: colors.surface }]}>
        <Skeleton height={20} width="88%" />
        <Skeleton height={20} width="62%" />
        <Skeleton height={12} width="45%" />
      </View>
      <View style={styles.section}>
        <Skeleton height={64} radius={CORNER_RADIUS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 12 },
  caption: { height: CAPTION_HEIGHT, justifyContent: "space-evenly" },
});
