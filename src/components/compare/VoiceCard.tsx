import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/theme/ThemeContext";

import type { Comparison, Voice } from "./useComparison";

type Props = {
  comparison: Comparison;
  voice: Voice;
  title: string;
  playLabel: string;
  /** Shown at the end of the title's row. */
  badge?: ReactNode;
  children: ReactNode;
};

/** One side of the comparison, outlined while it plays. */
export function VoiceCard({ comparison, voice, title, playLabel, badge, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPlaying = comparison.playingVoice === voice;
  const isPlayable =
    voice === "user" ? comparison.status === "recorded" : !comparison.isMicrophoneActive;

  return (
    <Card
      role="group"
      aria-label={title}
      style={[styles.card, { borderColor: isPlaying ? colors.primary : colors.surface }]}
    >
      <View style={styles.titleRow}>
        <Text role="heading" variant="eyebrow" color={isPlaying ? "primary" : "textSecondary"}>
          {title}
        </Text>
        {badge}
      </View>
      <View style={styles.body}>
        <View style={styles.content}>{children}</View>
        <IconButton
          size={56}
          icon={isPlaying ? "stop" : "play"}
          variant={isPlaying ? "filled" : "tonal"}
          label={isPlaying ? t("practice.compare.stopPlayback") : playLabel}
          isDisabled={!isPlayable}
          onPress={isPlaying ? comparison.stopPlayback : () => comparison.playVoices([voice])}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10, borderWidth: 2 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    minHeight: 26,
  },
  body: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 88,
    paddingBottom: 12,
  },
  content: { flex: 1 },
});
