import { listSelectedTerms, savePick, selectMostPicks, togglePick } from "../pickSelection";
import type { TermPick } from "../pickTerms";
import { MAX_LOOKUP_TERM_COUNT } from "../scriptLimits";

const PICKS = selectMostPicks([
  { term: "epitome", reason: "rare" },
  { term: "Niamh", reason: "name" },
]);

test("above the lookup limit, names are selected before rare words", () => {
  const rarePicks = Array.from({ length: MAX_LOOKUP_TERM_COUNT }, (_, index): TermPick => ({
    term: `word${index}`,
    reason: "rare",
  }));
  const terms = listSelectedTerms(
    selectMostPicks([...rarePicks, { term: "Niamh", reason: "name" }]),
  );
  expect(terms).toHaveLength(MAX_LOOKUP_TERM_COUNT);
  expect(terms).toContain("Niamh");
});

test("an added term comes first", () => {
  expect(listSelectedTerms(savePick(PICKS, "choir"))).toEqual(["choir", "epitome", "Niamh"]);
});

test("an edited term keeps its index", () => {
  expect(listSelectedTerms(savePick(PICKS, "Neve", "Niamh"))).toEqual(["epitome", "Neve"]);
});

test("adding a deselected term selects it without a duplicate", () => {
  const picks = savePick(togglePick(PICKS, "Niamh"), "niamh");
  expect(picks.map(({ term, isSelected }) => [term, isSelected])).toEqual([
    ["niamh", true],
    ["epitome", true],
  ]);
});
