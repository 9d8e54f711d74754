import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IpaText } from "@/components/ui/IpaText";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { usePronunciation } from "@/data/pronunciationQueries";
import type { Accent, TargetLanguage } from "@/domain/languages";
import { useIsLargeText } from "@/theme/useFontScale";

import { LabButton } from "./LabButton";

type Props = { term: string; lang: TargetLanguage; accent?: Accent; onPlayWord: () => void };

/** The searched term's IPA in Clip Player. Its buttons work even if the lookup fails. */
export function PronunciationRow({ term, lang, accent, onPlayWord }: Props) {
  const { t } = useTranslation();
  const request = { word: term, lang, accent };
  const { data: pronunciation, isPending } = usePronunciation(request);
  const isLargeText = useIsLargeText();
  const label = t("wordSheet.wordOnly");

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <View style={[styles.row, styles.pronunciation]}>
        <IconButton icon="volume-high" label={label} variant="tonal" onPress={onPlayWord} />
        <View style={styles.texts}>
          {isPending && <Skeleton width={110} height={21} style={styles.ipaSkeleton} />}
          {pronunciation && (
            <IpaText size={20} color="text" numberOfLines={2}>
              {pronunciation.ipa}
            </IpaText>
          )}
          <Text variant="caption" color="textSecondary">
            {pronunciation?.isEstimated ? t("wordSheet.estimated") : label}
          </Text>
        </View>
      </View>
      <LabButton request={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  pronunciation: { flexGrow: 1, flexShrink: 1 },
  texts: { flex: 1 },
  ipaSkeleton: { marginVertical: 4 },
});
