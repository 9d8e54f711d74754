import { answerFlashcard, countKnownCards, createFlashcardSession } from "../flashcardSession";

function answerCards(cardCount: number, answers: boolean[]) {
  return answers.reduce(answerFlashcard, createFlashcardSession(cardCount));
}

it("shows a missed card again after the others", () => {
  expect(answerCards(3, [false]).queue).toEqual([1, 2, 0]);
});

it("ends when every card has been known", () => {
  expect(answerCards(2, [false, true, true]).queue).toEqual([]);
});

it("counts only the cards known at first sight", () => {
  expect(countKnownCards(answerCards(3, [true, false, true, false, true]))).toBe(2);
});

it("does not count cards that were not shown yet", () => {
  expect(countKnownCards(answerCards(3, [true]))).toBe(1);
});
