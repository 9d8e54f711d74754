/** Cards are identified by their index in the deck. */
export type FlashcardSession = {
  cardCount: number;
  /** The cards still to be known, the current one first. */
  queue: number[];
  missedCards: number[];
  answerCount: number;
};

export function createFlashcardSession(cardCount: number): FlashcardSession {
  const queue = Array.from({ length: cardCount }, (_, index) => index);
  return { cardCount, queue, missedCards: [], answerCount: 0 };
}

/** A missed card goes to the end of the queue. */
export function answerFlashcard(session: FlashcardSession, isKnown: boolean): FlashcardSession {
  const [card, ...remainingCards] = session.queue;
  if (card === undefined) {
    return session;
  }
  const answerCount = session.answerCount + 1;
  if (isKnown) {
    return { ...session, answerCount, queue: remainingCards };
  }
  const missedCards = [...new Set([...session.missedCards, card])];
  return { ...session, answerCount, queue: [...remainingCards, card], missedCards };
}

/** Counts the cards that were known the first time they were shown. */
export function countKnownCards({ cardCount, queue, missedCards }: FlashcardSession): number {
  return cardCount - new Set([...queue, ...missedCards]).size;
}
