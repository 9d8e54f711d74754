import type { Audiobook } from "@/data/generated";

import {
  getHeardFraction,
  getLatestResumePoint,
  getResumePoint,
  NO_PROGRESS,
} from "../bookProgress";

function createBook(id: string) {
  const chapters = [1, 2].map((index) => ({ id: `${id}${index}`, index, durationMs: 1000 }));
  return { id, chapters } as Audiobook;
}

const BOOK = createBook("a");
const STARTED = { ...NO_PROGRESS, positionMs: 500, playedAtMs: 20 };
const FINISHED = { ...NO_PROGRESS, isFinished: true, playedAtMs: 10 };

test.each([
  ["a new book starts at its first chapter", {}, ["a1", 0]],
  ["the chapter played last resumes", { a1: FINISHED, a2: STARTED }, ["a2", 500]],
  ["a finished chapter leads to the next", { a1: FINISHED }, ["a2", 0]],
  ["a finished book starts again", { a2: FINISHED }, ["a1", 0]],
  ["a second hearing resumes", { a1: { ...STARTED, isFinished: true } }, ["a1", 500]],
])("%s", (_, progress, expected) => {
  const { chapter, positionMs } = getResumePoint(BOOK, progress);
  expect([chapter.id, positionMs]).toEqual(expected);
});

test("the library continues the book played last", () => {
  const resumePoint = getLatestResumePoint([BOOK, createBook("b")], { a1: FINISHED, b2: STARTED });
  expect(resumePoint?.chapter.id).toBe("b2");
});

test("the heard fraction counts finished chapters whole", () => {
  expect(getHeardFraction(BOOK, { a1: FINISHED, a2: STARTED })).toBe(0.75);
});
