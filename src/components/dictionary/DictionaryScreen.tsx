import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { OfflineState } from "@/components/ui/OfflineState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton, SkeletonList } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { useDictionary } from "@/data/dictionaryQueries";
import { useSetting } from "@/hooks/useSettings";
import { useAppNavigation } from "@/navigation/routes";
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from "@/theme/metrics";

import { WORD_ROW_HEIGHT, WordList } from "./WordList";

const FIRST_LETTER = "A";
const LETTER_INDEX_HEIGHT = 4 * MIN_TOUCH_SIZE;

function DictionaryBody() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lang = useSetting("targetLang");
  // Every page carries the whole letter index.
  const query = useDictionary(lang, FIRST_LETTER);
  const letters = query.data?.pages[0]?.letters;

  if (!letters) {
    return query.isError ? (
      <ScrollBody>
        <OfflineState onRetry={() => void query.refetch()} isRetrying={query.isFetching} />
      </ScrollBody>
    ) : (
      <ScrollBody scrollEnabled={false}>
        <Skeleton height={LETTER_INDEX_HEIGHT} radius={CORNER_RADIUS} />
        <SkeletonList rowCount={6} rowHeight={WORD_ROW_HEIGHT} />
      </ScrollBody>
    );
  }

  const initialLetter = letters.find(({ wordCount }) => wordCount > 0)?.letter;
  if (!initialLetter) {
    return (
      <ScrollBody>
        <StateView
          icon="book-outline"
          title={t("dictionary.emptyTitle")}
          message={t("dictionary.emptyMessage")}
        >
          <Button
            label={t("dictionary.search")}
            icon="search"
            onPress={() => navigation.goBack()}
          />
        </StateView>
      </ScrollBody>
    );
  }
  return <WordList key={lang} lang={lang} letters={letters} initialLetter={initialLetter} />;
}

export function DictionaryScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("dictionary.title")} />
      <DictionaryBody />
    </Screen>
  );
}
