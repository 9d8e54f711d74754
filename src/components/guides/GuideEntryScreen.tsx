export function GuideEntryScreen() {
  return null;
}
