export function StoryVocabScreen() {
  return null;
}
