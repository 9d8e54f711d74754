import type { Clip } from "@/data/generated";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import type { Segment, Token } from "@/domain/transcript";
import { useWordSheet } from "@/hooks/useWordSheet";

/** Returns the handler that opens Word Sheet for a word of a clip, in its speaker's accent. */
export function useClipWordLookup(): (clip: Clip, token: Token, segment: Segment) => void {
  const openWordSheet = useWordSheet();

  return ({ lang, accent }, token, segment) =>
    openWordSheet({
      word: token.text,
      lang,
      accent: getSpeakerAccent(accent),
      context: segment.text,
    });
}
