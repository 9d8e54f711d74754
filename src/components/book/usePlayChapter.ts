import type { Audiobook, ChapterSummary } from "@/data/generated";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import { useAppNavigation } from "@/navigation/routes";

/** Returns a function that plays a chapter from its saved position in Chapter Player. */
export function usePlayChapter(): (book: Audiobook, chapter: ChapterSummary) => void {
  const { session } = useAudiobookServices();
  const navigation = useAppNavigation();

  return (book, chapter) => {
    void session.play(book, chapter);
    navigation.navigate("Chapter");
  };
}
