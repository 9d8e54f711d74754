export function ClipPlayerScreen() {
  return null;
}
