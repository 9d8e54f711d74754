export function StoriesScreen() {
  return null;
}
