import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { BookBadges, useBookLabels } from "@/components/book/BookBadges";
import { BookCover } from "@/components/book/BookCover";
import { Card } from "@/components/ui/Card";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Audiobook } from "@/data/generated";
import { getBookDurationMs, getHeardFraction } from "@/domain/bookProgress";
import { MS_PER_MINUTE } from "@/domain/timeUnits";
import { useAudiobookServices, useCachedChapterCount } from "@/hooks/useAudiobooks";
import { useAppNavigation } from "@/navigation/routes";

type Props = { book: Audiobook };

const COVER_WIDTH = 100;

export function BookCard({ book }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const labels = useBookLabels(book);
  const cachedCount = useCachedChapterCount(book);
  const fraction = useStore(useAudiobookServices().progress.store, (progress) =>
    getHeardFraction(book, progress),
  );
  const total = book.chapters.length;
  const length = [
    t("library.chapterCount", { count: total }),
    t("library.minutes", { minutes: Math.ceil(getBookDurationMs(book) / MS_PER_MINUTE) }),
  ].join(" · ");
  const cachedText = cachedCount > 0 && t("library.cachedCount", { cachedCount, total });
  const heardText = fraction > 0 && t("library.heard", { fraction });

  return (
    <Touchable
      aria-label={[book.title, book.author, ...labels, length, cachedText, heardText]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("Book", { bookId: book.id })}
    >
      <Card aria-hidden style={styles.card}>
        <BookCover book={book} width={COVER_WIDTH} />
        <View style={styles.texts}>
          <View style={styles.titles}>
            <Text variant="bodyStrong" isTargetLanguage numberOfLines={3}>
              {book.title}
            </Text>
            <Text variant="caption" color="textSecondary" isTargetLanguage numberOfLines={1}>
              {book.author}
            </Text>
          </View>
          <BookBadges book={book} />
          <Text variant="caption" color="textSecondary">
            {cachedText ? `${length}\n${cachedText}` : length}
          </Text>
          {heardText && (
            <LeftToRight>
              <ProgressBar fraction={fraction} label={heardText} />
            </LeftToRight>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", gap: 14, padding: 12 },
  texts: { flex: 1, alignSelf: "center", gap: 7 },
  titles: { alignItems: "flex-start" },
});
