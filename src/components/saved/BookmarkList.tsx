import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCell } from "@/components/ui/ListCell";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StateView } from "@/components/ui/StateView";
import { Text } from "@/components/ui/Text";
import type { TargetLanguage } from "@/domain/languages";
import { useBookmarkList } from "@/hooks/useBookmarkList";
import { useAppNavigation } from "@/navigation/routes";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { BookmarkDrillButton } from "./BookmarkDrillButton";
import { BookmarkRow } from "./BookmarkRow";
import { FindWordButton } from "./FindWordButton";
import { LoadingList } from "./LoadingList";

type Props = { lang: TargetLanguage };

export function BookmarkList({ lang }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bookmarks, totalCount, isError, retry, loadMore } = useBookmarkList(lang);

  if (!bookmarks) {
    return <LoadingList isError={isError} onRetry={retry} />;
  }
  if (totalCount === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="bookmark-outline"
          title={t("saved.noBookmarks")}
          message={t("saved.emptyMessage")}
        >
          <FindWordButton />
        </StateView>
      </ScrollBody>
    );
  }

  return (
    <>
      <View style={styles.toolbar}>
        <Text variant="eyebrow" color="textSecondary" style={styles.count}>
          {t("common.wordCount", { count: totalCount })}
        </Text>
        <View style={styles.actions}>
          <BookmarkDrillButton lang={lang} bookmarkCount={totalCount} />
          <Button
            size="small"
            icon="albums-outline"
            label={t("saved.review")}
            onPress={() => navigation.navigate("BookmarkReview", { lang })}
          />
        </View>
      </View>
      <FlashList
        data={bookmarks}
        keyExtractor={(bookmark) => bookmark.id}
        // A new bookmark is inserted first and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={totalCount}>
            <BookmarkRow bookmark={item} />
          </ListCell>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
    paddingBottom: 12,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: 8 },
  count: { flexGrow: 1 },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: 24 },
});
