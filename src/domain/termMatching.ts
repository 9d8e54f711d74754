import { normalizePhrase } from "./normalization";
import type { Segment, Token } from "./transcript";

export const MAX_QUERY_LENGTH = 80;

/** Counts code points, as the server does. */
export function isTermTooLong(input: string): boolean {
  return Array.from(collapseSpaces(input)).length > MAX_QUERY_LENGTH;
}

/** Returns `input` trimmed and with single spaces, or `null` if it has no word or is too long. */
export function parseSearchTerm(input: string): string | null {
  return isTermTooLong(input) || normalizePhrase(input).length === 0 ? null : collapseSpaces(input);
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

/** Control characters, which a paste or a link can contain, count as spaces. */
function collapseSpaces(input: string): string {
  return input.replace(/[\s\p{Cc}]+/gu, " ").trim();
}
