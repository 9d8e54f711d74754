import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CreditText } from "@/components/playback/CreditText";
import { BottomBar } from "@/components/ui/BottomBar";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import type { LabPlayback } from "./useLabPlayback";

type Props = { playback: LabPlayback };

export function PlaybackBar({ playback }: Props) {
  const { t } = useTranslation();
  const { hit, hasAudio, isSynthetic, isLocked, isPlaying } = playback;
  const isSlow = playback.isSlow && !isLocked;
  const source = hit?.clip.source;

  function getVoiceLabel(): string {
    if (!hasAudio) return t("lab.silentVariant");
    return isSynthetic ? t("common.synthetic") : t("wordSheet.nativeSpeaker");
  }

  function getTimingLabel(): string {
    if (isSlow) return t("lab.slowMotion");
    return t(hit?.phonemes.length ? "lab.speakerTiming" : "lab.typicalTiming");
  }

  return (
    <BottomBar isRaised style={styles.bar}>
      <View accessible style={styles.texts}>
        <Text maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} variant="label">
          {getVoiceLabel()}
        </Text>
        {!isLocked && (
          <Text
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
          >
            {getTimingLabel()}
          </Text>
        )}
        {source && (
          <CreditText
            name={source.speaker || source.title}
            license={source.license}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          />
        )}
      </View>
      <IconButton
        icon={isSlow ? "speedometer" : "speedometer-outline"}
        label={t("lab.slowMotion")}
        variant={isSlow ? "filled" : "tonal"}
        isChecked={isSlow}
        onPress={playback.toggleSlowMotion}
      />
      <IconButton
        icon={isPlaying ? "stop" : "play"}
        label={t(isPlaying ? "lab.stop" : "lab.play")}
        variant="filled"
        size={56}
        onPress={isPlaying ? playback.stopPlayback : playback.playWord}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 10, paddingTop: 8 },
  texts: { flex: 1 },
});
