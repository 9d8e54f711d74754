export function ChapterQuizScreen() {
  return null;
}
