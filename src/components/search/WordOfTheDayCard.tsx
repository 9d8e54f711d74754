import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Headword } from "@/components/ui/Headword";
import { Icon } from "@/components/ui/Icon";
import { IpaText } from "@/components/ui/IpaText";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useWordOfTheDay } from "@/data/pronunciationQueries";
import type { Accent, TargetLanguage } from "@/domain/languages";
import { useToday } from "@/hooks/useClock";
import { useAppNavigation } from "@/navigation/routes";
import { CORNER_RADIUS, PILL_RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { lang: TargetLanguage; accent?: Accent };

const CARD_HEIGHT = 120;
const PADDING_AND_BUTTON_WIDTH = 108;

/** Opens the word's clips without using a search. Hidden offline and with an empty catalog. */
export function WordOfTheDayCard({ lang, accent }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { data: featuredWord, isPending } = useWordOfTheDay(useToday(), lang, accent);

  if (isPending) return <Skeleton height={CARD_HEIGHT} radius={CORNER_RADIUS} />;
  if (!featuredWord) return null;

  const { word, ipa, clipCount } = featuredWord;
  const title = t("wordSheet.wordOfTheDay");
  const clipCountLabel = t("common.clipCount", { count: clipCount });
  return (
    <Touchable
      aria-label={[title, word, clipCountLabel].join(", ")}
      onPress={() => navigation.navigate("ClipPlayer", { term: word, lang })}
    >
      <Card style={[styles.card, { backgroundColor: colors.primary }]}>
        <View style={styles.texts}>
          <Text variant="eyebrow" color="onPrimary">
            {title}
          </Text>
          <Headword text={word} color="onPrimary" reservedWidth={PADDING_AND_BUTTON_WIDTH} />
          <View style={styles.details}>
            <IpaText color="onPrimary">{ipa}</IpaText>
            <Text variant="caption" color="onPrimary">
              {clipCountLabel}
            </Text>
          </View>
        </View>
        <View style={[styles.playDisc, { backgroundColor: colors.onPrimary }]}>
          <Icon name="play" size={24} color="primary" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: CARD_HEIGHT,
    paddingHorizontal: 20,
  },
  texts: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
  playDisc: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
});
