import { normalizePhrase } from "./normalization";
import type { Segment, Token } from "./transcript";

export const MAX_QUERY_LENGTH = 80;

/** Returns `input` trimmed and with single spaces, or `null` if it has no word or is too long. */
export function parseSearchTerm(input: string): string | null {
  const term = input.trim().replace(/\s+/g, " ");
  if (Array.from(term).length > MAX_QUERY_LENGTH) return null;
  return normalizePhrase(term).length > 0 ? term : null;
}

/** Returns the tokens of every occurrence of `term`. A phrase may span segments. */
export function findTermTokens(segments: readonly Segment[], term: string): Set<Token> {
  const norms = normalizePhrase(term);
  const tokens = segments.flatMap((segment) => segment.tokens);
  return new Set(
    tokens.flatMap((_, startIndex) =>
      norms.every((norm, offset) => tokens[startIndex + offset]?.norm === norm)
        ? tokens.slice(startIndex, startIndex + norms.length)
        : [],
    ),
  );
}
