export function ClipQueueScreen() {
  return null;
}
