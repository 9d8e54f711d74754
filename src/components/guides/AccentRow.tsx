import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { IpaText } from "@/components/ui/IpaText";
import { Text } from "@/components/ui/Text";
import type { GuideEntry, GuidePronunciation } from "@/data/generated";
import type { TargetLanguage } from "@/domain/languages";
import { usePauseOnBlur } from "@/hooks/playback/usePauseOnBlur";
import { useWordAudio } from "@/hooks/useWordAudio";

import { createSpokenTerm } from "./entryAudio";

type Props = { entry: GuideEntry; pronunciation: GuidePronunciation; lang: TargetLanguage };

/** One pronunciation of an entry, with its sound. */
export function AccentRow({ entry, pronunciation, lang }: Props) {
  const { t } = useTranslation();
  const audio = useWordAudio(createSpokenTerm(entry, pronunciation, lang));
  usePauseOnBlur(audio.player);
  const { accent, ipa, respelling } = pronunciation;
  const accentName = accent === "none" ? undefined : t(`common.accentNames.${accent}`);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {accentName && (
          <Text variant="eyebrow" color="primary">
            {accentName}
          </Text>
        )}
        <IpaText size={24} color="text">
          {ipa}
        </IpaText>
        <Text isTargetLanguage variant="bodyStrong">
          {respelling}
        </Text>
        <Text variant="caption" color="textSecondary">
          {audio.isSynthetic ? t("common.synthetic") : t("wordSheet.nativeSpeaker")}
        </Text>
      </View>
      <IconButton
        icon={audio.isPlaying ? "volume-high" : "volume-medium"}
        label={[t("wordSheet.playWord", { word: entry.term }), accentName]
          .filter(Boolean)
          .join(", ")}
        variant="filled"
        size={56}
        onPress={() => void audio.playWord()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1, alignItems: "flex-start" },
});
