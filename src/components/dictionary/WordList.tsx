import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCell } from "@/components/ui/ListCell";
import { ListRow } from "@/components/ui/ListRow";
import { OfflineState } from "@/components/ui/OfflineState";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SkeletonList } from "@/components/ui/Skeleton";
import { useDictionary } from "@/data/dictionaryQueries";
import type { LetterCount } from "@/data/generated/types.gen";
import type { TargetLanguage } from "@/domain/languages";
import { useAppNavigation } from "@/navigation/routes";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { LetterIndex } from "./LetterIndex";

type Props = { lang: TargetLanguage; letters: LetterCount[]; initialLetter: string };

export const WORD_ROW_HEIGHT = 52;

export function WordList({ lang, letters, initialLetter }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [letter, setLetter] = useState(initialLetter);
  const query = useDictionary(lang, letter);
  const words = query.data?.pages.flatMap((page) => page.results) ?? [];
  const wordCount = letters.find((entry) => entry.letter === letter)?.wordCount ?? 0;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function retryRequest() {
    void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  }

  return (
    <FlashList
      data={words}
      keyExtractor={({ word }) => word}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          <LetterIndex letters={letters} selectedLetter={letter} onSelect={setLetter} />
          <SectionHeader title={t("common.wordCount", { count: wordCount })} />
        </View>
      }
      renderItem={({ item, index }) => (
        <ListCell index={index} rowCount={words.length}>
          <ListRow
            isTargetLanguage
            title={item.word}
            value={t("common.clipCount", { count: item.clipCount })}
            onPress={() => navigation.navigate("ClipPlayer", { term: item.word, lang })}
          />
        </ListCell>
      )}
      ListFooterComponent={
        <View style={words.length > 0 && styles.footer}>
          {query.isError && <OfflineState onRetry={retryRequest} isRetrying={query.isFetching} />}
          {!query.isError && (query.isPending || query.isFetchingNextPage) && (
            <SkeletonList rowCount={4} rowHeight={WORD_ROW_HEIGHT} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: 16 },
  header: { gap: 8, paddingBottom: 4 },
  footer: { paddingTop: 8 },
});
