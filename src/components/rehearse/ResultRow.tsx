import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Thumbnail } from "@/components/playlist/Thumbnail";
import { IconButton } from "@/components/ui/IconButton";
import { IpaText } from "@/components/ui/IpaText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { TermSummary } from "@/data/generated";
import type { Accent, TargetLanguage } from "@/domain/languages";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import { useWordAudio } from "@/hooks/useWordAudio";
import { useAppNavigation } from "@/navigation/routes";
import { useIsLargeText } from "@/theme/useFontScale";

type Props = { summary: TermSummary; lang: TargetLanguage; accent: Accent | undefined };

/** Opens the term's best clip, or the Lab if it has none. */
export function ResultRow({ summary, lang, accent }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { term, ipa, isEstimated, bestHit, audioUrl } = summary;
  const audio = useWordAudio({ word: term, lang, accent, bestHit, audioUrl });
  const details = [
    t(audio.isSynthetic ? "common.synthetic" : "wordSheet.nativeSpeaker"),
    ...(isEstimated ? [t("wordSheet.estimated")] : []),
  ];

  function openTerm() {
    audio.stopWord();
    if (!bestHit) return navigation.navigate("Lab", { word: term, lang, accent });
    // Among all accents, the clip might not be on the first page of results.
    const { clipId, clip } = bestHit;
    navigation.navigate("ClipPlayer", {
      term,
      lang,
      accent: getSpeakerAccent(clip.accent),
      clipId,
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t(bestHit ? "saved.openClips" : "saved.openLab", { term })}
        onPress={openTerm}
        style={styles.summary}
      >
        {!isLargeText && (
          <Thumbnail
            url={bestHit?.clip.thumbnailUrl ?? null}
            icon={bestHit ? undefined : "flask-outline"}
          />
        )}
        <View style={styles.texts}>
          <Text isTargetLanguage variant="bodyStrong">
            {term}
          </Text>
          {ipa !== null && <IpaText size={16}>{ipa}</IpaText>}
          <Text variant="caption" color="textSecondary">
            {ipa === null ? t("practice.rehearse.unpronounceable") : details.join(" · ")}
          </Text>
        </View>
      </Touchable>
      {ipa !== null && (
        <IconButton
          variant={audio.isPlaying ? "filled" : "tonal"}
          icon="volume-medium"
          label={t("wordSheet.playWord", { word: term })}
          onPress={() => void audio.playWord()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 12 },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  texts: { flex: 1, alignItems: "flex-start" },
});
