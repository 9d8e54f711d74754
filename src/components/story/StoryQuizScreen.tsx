export function StoryQuizScreen() {
  return null;
}
