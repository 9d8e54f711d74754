import type { Segment } from "./transcript";

/** Bounds what a list row mounts and lays out; a longer paragraph continues in the next row. */
const MAX_PASSAGE_TOKEN_COUNT = 70;

/** Consecutive sentences of one paragraph, joined. `segmentIndexes` locates them. */
export type Passage = Segment & { segmentIndexes: number[] };

export function groupPassages(segments: readonly Segment[]): Passage[] {
  const passages: Passage[] = [];
  for (const [index, segment] of segments.entries()) {
    const previous = passages.at(-1);
    const tokens = [...(previous?.tokens ?? []), ...segment.tokens];
    if (!previous || segment.startsParagraph || tokens.length > MAX_PASSAGE_TOKEN_COUNT) {
      passages.push({ ...segment, segmentIndexes: [index] });
    } else {
      passages[passages.length - 1] = {
        ...previous,
        text: `${previous.text} ${segment.text}`,
        endMs: segment.endMs,
        tokens,
        segmentIndexes: [...previous.segmentIndexes, index],
      };
    }
  }
  return passages;
}
