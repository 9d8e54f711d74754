import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookTheme } from "@/components/book/BookTheme";
import { ContinueCard } from "@/components/book/ContinueCard";
import { TabScreen } from "@/components/home/TabScreen";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { OfflineState } from "@/components/ui/OfflineState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import type { Audiobook } from "@/data/generated";
import { getLatestResumePoint } from "@/domain/bookProgress";
import { useLibrary, useListeningProgress } from "@/hooks/useAudiobooks";
import { useAppNavigation } from "@/navigation/routes";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { BookCard } from "./BookCard";

export function LibraryScreen() {
  const { t } = useTranslation();

  return (
    <TabScreen title={t("common.tabs.library")} hasLanguagePicker={false}>
      <LibraryContent />
    </TabScreen>
  );
}

function LibraryContent() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { books, isOffline, isFetching, refetch } = useLibrary();

  if (isOffline && !books?.length) {
    return (
      <ScrollBody>
        <OfflineState onRetry={refetch} isRetrying={isFetching} />
      </ScrollBody>
    );
  }
  if (!books) {
    return (
      <ScrollBody scrollEnabled={false}>
        <SkeletonList rowCount={3} rowHeight={150} />
      </ScrollBody>
    );
  }
  if (books.length === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="headset-outline"
          title={t("library.emptyTitle")}
          message={t("library.emptyMessage")}
        >
          <Button
            label={t("common.tabs.stories")}
            icon="play-circle-outline"
            onPress={() => navigation.navigate("Home", { screen: "Stories" })}
          />
          <Button variant="link" label={t("common.retry")} isBusy={isFetching} onPress={refetch} />
        </StateView>
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={books}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {isOffline && <Notice message={t("library.offlineNotice")} />}
          <LatestChapterCard books={books} />
          <SectionHeader title={t("library.books")} />
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.card}>
          <BookCard book={item} />
        </View>
      )}
    />
  );
}

function LatestChapterCard({ books }: { books: Audiobook[] }) {
  const resumePoint = getLatestResumePoint(books, useListeningProgress());
  if (!resumePoint) return null;

  return (
    <BookTheme color={resumePoint.book.color}>
      <ContinueCard resumePoint={resumePoint} showsBookTitle />
    </BookTheme>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 14 },
  header: { gap: 10 },
  card: { paddingBottom: 10 },
});
