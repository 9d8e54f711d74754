import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useBookLabels } from "@/components/book/BookBadges";
import { useChapterTitle } from "@/components/book/useChapterTitle";
import { useChapterCacheStatus } from "@/components/book/useChapterCacheStatus";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { Audiobook, ChapterSummary } from "@/data/generated";
import { useAppNavigation } from "@/navigation/routes";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

type Props = { book: Audiobook; summary: ChapterSummary };

const SIDE_WIDTH = 48;
const TITLE_PROPS = { isCentered: true, maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE };

export function ChapterHeader({ book, summary }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const labels = useBookLabels(book);
  const { status, icon } = useChapterCacheStatus(summary);
  const title = useChapterTitle(summary);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t("library.minimize")}
        size={SIDE_WIDTH}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="bodyStrong"
          isTargetLanguage
          numberOfLines={1}
          {...TITLE_PROPS}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          isTargetLanguage
          numberOfLines={1}
          {...TITLE_PROPS}
        >
          {book.title}
        </Text>
        {(book.isSynthetic || book.isRetold) && (
          <Text variant="caption" color="textSecondary" {...TITLE_PROPS} style={styles.labels}>
            {labels.join(" · ")}
          </Text>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t(`library.cacheStates.${status}`)}
        style={styles.status}
      >
        <Icon name={icon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: 60, paddingHorizontal: 4 },
  titles: { flex: 1, paddingVertical: 6 },
  labels: { fontSize: 12, lineHeight: 16 },
  status: { width: SIDE_WIDTH, alignItems: "center" },
});
