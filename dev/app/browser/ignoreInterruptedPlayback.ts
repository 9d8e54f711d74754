/**
 * A browser rejects the promise of `play()` when a pause follows before playback starts. The web
 * builds of expo-video and expo-audio leave that rejection unhandled, although nothing has failed.
 */
export function ignoreInterruptedPlayback(): void {
  window.addEventListener("unhandledrejection", (event) => {
    const { reason } = event;
    if (
      reason instanceof DOMException &&
      reason.name === "AbortError" &&
      reason.message.includes("play()")
    ) {
      event.preventDefault();
    }
  });
}
