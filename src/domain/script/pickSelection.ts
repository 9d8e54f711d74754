import { createTermKey } from "../termKey";
import { PICK_REASONS, type TermPick } from "./pickTerms";
import { MAX_LOOKUP_TERM_COUNT } from "./scriptLimits";

export type EditablePick = TermPick & { isSelected: boolean };

/** Selects as many picks as one lookup accepts, those with the strongest reasons first. */
export function selectMostPicks(picks: TermPick[]): EditablePick[] {
  const selectedPicks = new Set(
    PICK_REASONS.flatMap((reason) => picks.filter((pick) => pick.reason === reason)).slice(
      0,
      MAX_LOOKUP_TERM_COUNT,
    ),
  );
  return picks.map((pick) => ({ ...pick, isSelected: selectedPicks.has(pick) }));
}

export function clearSelection(picks: EditablePick[]): EditablePick[] {
  return picks.map((pick) => ({ ...pick, isSelected: false }));
}

export function togglePick(picks: EditablePick[], term: string): EditablePick[] {
  return picks.map((pick) =>
    pick.term === term ? { ...pick, isSelected: !pick.isSelected } : pick,
  );
}

/** Puts `term`, selected, at the index of `replacedTerm` or else first, and drops its duplicate. */
export function savePick(
  picks: EditablePick[],
  term: string,
  replacedTerm?: string,
): EditablePick[] {
  const savedPick: EditablePick = { term, reason: "added", isSelected: true };
  const updatedPicks =
    replacedTerm === undefined
      ? [savedPick, ...picks]
      : picks.map((pick) => (pick.term === replacedTerm ? savedPick : pick));
  return updatedPicks.filter(
    (pick) => pick === savedPick || createTermKey(pick.term) !== createTermKey(term),
  );
}

export function listSelectedTerms(picks: EditablePick[]): string[] {
  return picks.filter((pick) => pick.isSelected).map((pick) => pick.term);
}
