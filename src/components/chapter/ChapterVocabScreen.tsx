export function ChapterVocabScreen() {
  return null;
}
