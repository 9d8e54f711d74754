import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import type { Audiobook } from "@/data/generated";
import { getResumePoint } from "@/domain/bookProgress";
import { useCachedChapterCount, useListeningProgress } from "@/hooks/useAudiobooks";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import { BookBadges } from "./BookBadges";
import { BookCover } from "./BookCover";
import { ContinueCard } from "./ContinueCard";

type Props = { book: Audiobook };

const COVER_WIDTH = 104;

export function BookHeader({ book }: Props) {
  const { t } = useTranslation();
  const progress = useListeningProgress();
  const cachedCount = useCachedChapterCount(book);

  return (
    <View>
      <View style={styles.summary}>
        <BookCover book={book} width={COVER_WIDTH} />
        <View style={styles.texts}>
          {book.author !== "" && (
            <Text variant="eyebrow" color="textSecondary" isTargetLanguage>
              {book.author}
            </Text>
          )}
          <Text
            role="heading"
            variant="title"
            isTargetLanguage
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {book.title}
          </Text>
          <BookBadges book={book} />
        </View>
      </View>
      <ContinueCard resumePoint={getResumePoint(book, progress)} />
      <View style={styles.sectionHeader}>
        <SectionHeader
          title={t("library.chapters")}
          trailing={
            <Text variant="caption" color="textSecondary">
              {t("library.cachedCount", { cachedCount, total: book.chapters.length })}
            </Text>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "flex-start", gap: 16, marginBottom: 18 },
  texts: { flex: 1, alignSelf: "center", alignItems: "flex-start", gap: 6 },
  sectionHeader: { marginTop: 10 },
});
