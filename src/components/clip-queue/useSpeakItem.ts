import type { SpeechQueueItem } from "@/domain/queuePlan";
import { useServices } from "@/services/ServicesContext";

type SpeakItem = (
  item: SpeechQueueItem,
  rate: number,
  signal: AbortSignal,
) => Promise<number | null>;

/** Returns a function that speaks an item and resolves to the duration in ms, or `null` on failure. */
export function useSpeakItem(): SpeakItem {
  const { clock, playback, speech } = useServices();

  return ({ term, locale }, rate, signal) => {
    const startTimeMs = clock.getNowMs();
    playback.suspend();
    signal.addEventListener("abort", () => speech.stop());
    return speech.speak(term, { locale, rate }).then(
      () => clock.getNowMs() - startTimeMs,
      () => null,
    );
  };
}
