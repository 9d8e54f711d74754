import { chooseFeaturedStory, getReadingEaseBand, type StoryProgress } from "../stories";

const STORIES = [{ id: "a" }, { id: "b" }, { id: "c" }];
const DONE = { quizScore: { correctCount: 1, questionCount: 1 } };

function chooseStoryId(progress: Record<string, Partial<StoryProgress>>, lockedIds: string[] = []) {
  const defaults = { quizScore: null, knownWordCount: 0, positionMs: 0, playedAtMs: 1 };
  const progressById = new Map(
    Object.entries(progress).map(([id, fields]) => [id, { ...defaults, ...fields }]),
  );
  return chooseFeaturedStory(STORIES, progressById, (id) => lockedIds.includes(id))?.id;
}

test("a new user is offered the first story", () => {
  expect(chooseStoryId({})).toBe("a");
});

test("the story played last is offered until it is done", () => {
  expect(chooseStoryId({ a: {}, b: { playedAtMs: 2 } })).toBe("b");
});

test("the story after a done one is offered, not an easier one", () => {
  expect(chooseStoryId({ b: DONE })).toBe("c");
});

test("a free user is offered the story that is open today, even when it is done", () => {
  expect(chooseStoryId({ b: DONE }, ["a", "c"])).toBe("b");
});

test.each([
  [112, "veryEasy"],
  [89.6, "veryEasy"],
  [60, "standard"],
  [-5, "hard"],
])("a reading ease of %d is in the band of its rounded value", (score, band) => {
  expect(getReadingEaseBand(score)).toBe(band);
});
