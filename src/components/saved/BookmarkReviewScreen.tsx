import { useId } from "react";

import { FlashcardDeck } from "@/components/flashcards/FlashcardDeck";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLocalQuery } from "@/hooks/useLocalData";
import { useDefaultAccent } from "@/hooks/useSettings";
import type { ScreenProps } from "@/navigation/routes";
import { sampleBookmarks } from "@/storage/bookmarkRepository";

import { LoadingList } from "./LoadingList";

const REVIEW_CARD_COUNT = 20;

export function BookmarkReviewScreen({ route, navigation }: ScreenProps<"BookmarkReview">) {
  const { lang } = route.params;
  const accent = useDefaultAccent(lang);
  // Each visit draws its own sample, which then stays fixed.
  const reviewId = useId();
  const {
    data: bookmarks,
    isError,
    refetch,
  } = useLocalQuery(["bookmarkReview", reviewId], (database) =>
    sampleBookmarks(database, lang, REVIEW_CARD_COUNT),
  );

  return (
    <Screen hasBottomInset={false}>
      {bookmarks ? (
        <FlashcardDeck
          cards={bookmarks}
          lang={lang}
          accent={accent}
          onDone={() => navigation.goBack()}
        />
      ) : (
        <>
          <ScreenHeader dismissal="close" />
          <LoadingList isError={isError} onRetry={refetch} />
        </>
      )}
    </Screen>
  );
}
