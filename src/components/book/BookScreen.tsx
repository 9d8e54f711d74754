import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MiniPlayer } from "@/components/chapter/MiniPlayer";
import { SourceSheet } from "@/components/playback/SourceSheet";
import { Button } from "@/components/ui/Button";
import { ListCell } from "@/components/ui/ListCell";
import { OfflineState } from "@/components/ui/OfflineState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import type { Audiobook } from "@/data/generated";
import { useLibrary } from "@/hooks/useAudiobooks";
import type { ScreenProps } from "@/navigation/routes";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { BookHeader } from "./BookHeader";
import { ChapterRow } from "./ChapterRow";
import { SourceButton } from "./SourceButton";

export function BookScreen({ route, navigation }: ScreenProps<"Book">) {
  const { t } = useTranslation();
  const { books, isOffline, isFetching, refetch } = useLibrary();
  const book = books?.find(({ id }) => id === route.params.bookId);

  function renderContent() {
    if (book) return <ChapterList book={book} />;
    if (books) {
      return (
        <ScrollBody>
          <StateView icon="book-outline" title={t("library.bookGone")}>
            <Button
              label={t("common.tabs.library")}
              icon="headset-outline"
              onPress={() => navigation.popTo("Home", { screen: "Library" })}
            />
          </StateView>
        </ScrollBody>
      );
    }
    if (isOffline) {
      return (
        <ScrollBody>
          <OfflineState onRetry={refetch} isRetrying={isFetching} />
        </ScrollBody>
      );
    }
    return (
      <ScrollBody scrollEnabled={false}>
        <SkeletonList rowCount={3} rowHeight={130} />
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <ScreenHeader />
      {renderContent()}
      <MiniPlayer />
    </Screen>
  );
}

function ChapterList({ book }: { book: Audiobook }) {
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const source = { ...book.source, title: book.title };

  return (
    <>
      <FlashList
        data={book.chapters}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<BookHeader book={book} />}
        ListFooterComponent={
          <View style={styles.footer}>
            <SourceButton source={source} onPress={() => setIsSourceOpen(true)} />
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={book.chapters.length}>
            <ChapterRow book={book} chapter={item} />
          </ListCell>
        )}
      />
      {isSourceOpen && <SourceSheet source={source} onClose={() => setIsSourceOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
  footer: { paddingVertical: 8 },
});
